export const SOUND_PAIRS_PACKS = [
  {
    id: 'en-eng',
    itemTable: `
      word-chen 陳 ㄔㄣˊ
      word-multiply 乘 ㄔㄥˊ
      word-basin 盆子 ㄆㄣˊ ㄗ˙
      word-awning 棚子 ㄆㄥˊ ㄗ˙
      word-ginseng 人參 ㄖㄣˊ ㄕㄣ
      word-human-life 人生 ㄖㄣˊ ㄕㄥ
      word-goldfish 金魚 ㄐㄧㄣ ㄩˊ
      word-whale 鯨魚 ㄐㄧㄥ ㄩˊ
      word-lin 林 ㄌㄧㄣˊ
      word-bell 鈴 ㄌㄧㄥˊ
      word-close-to 親近 ㄑㄧㄣ ㄐㄧㄣˋ
      word-peaceful 清靜 ㄑㄧㄥ ㄐㄧㄥˋ
      word-citizens 人民 ㄖㄣˊ ㄇㄧㄣˊ
      word-personal-name 人名 ㄖㄣˊ ㄇㄧㄥˊ
      word-confidence 信心 ㄒㄧㄣˋ ㄒㄧㄣ
      word-blessed 幸福 ㄒㄧㄥˋ ㄈㄨˊ
      word-forest 森林 ㄙㄣ ㄌㄧㄣˊ
      word-at-one-time 曾經 ㄘㄥˊ ㄐㄧㄥ
      word-genuine 真正 ㄓㄣ ㄓㄥˋ
      word-at-all 根本 ㄍㄣ ㄅㄣˇ
      sentence-mr-chen-conscientious 陳先生很認真。 ㄔㄣˊ ㄒㄧㄢ ㄕㄥ ㄏㄣˇ ㄖㄣˋ ㄓㄣ
      sentence-always-happy-together 祝你們永遠幸福！ ㄓㄨˋ ㄋㄧˇ ㄇㄣ˙ ㄩㄥˇ ㄩㄢˇ ㄒㄧㄥˋ ㄈㄨˊ
      sentence-lovely-voice 林小姐的聲音很好聽。 ㄌㄧㄣˊ ㄒㄧㄠˇ ㄐㄧㄝˇ ㄉㄜ˙ ㄕㄥ ㄧㄣ ㄏㄣˇ ㄏㄠˇ ㄊㄧㄥ
      sentence-wait-little 請您稍等一下。 ㄑㄧㄥˇ ㄋㄧㄣˊ ㄕㄠ ㄉㄥˇ ㄧ ㄒㄧㄚˋ
    `,
  },
  {
    id: 'an-ang',
    itemTable: `
      word-ask-in-return 反問 ㄈㄢˇ ㄨㄣˋ
      word-interview-someone 訪問 ㄈㄤˇ ㄨㄣˋ
      word-serve-meal 開飯 ㄎㄞ ㄈㄢˋ
      word-open-to-public 開放 ㄎㄞ ㄈㄤˋ
      word-rotten 爛 ㄌㄢˋ
      word-wave 浪 ㄌㄤˋ
      word-talk-over 談 ㄊㄢˊ
      word-measure-lessons 堂 ㄊㄤˊ
      word-official 官 ㄍㄨㄢ
      word-light 光 ㄍㄨㄤ
      word-filled-up 滿 ㄇㄢˇ
      word-wang 王 ㄨㄤˊ
      word-new-year-rice-cake 年糕 ㄋㄧㄢˊ ㄍㄠ
      word-bride 新娘 ㄒㄧㄣ ㄋㄧㄤˊ
      word-strong 強 ㄑㄧㄤˊ
      word-sightseeing 觀光 ㄍㄨㄢ ㄍㄨㄤ
      word-direction 方向 ㄈㄤ ㄒㄧㄤˋ
      word-evening-meal 晚飯 ㄨㄢˇ ㄈㄢˋ
      word-miserable 慘 ㄘㄢˇ
      word-hide 藏 ㄘㄤˊ
      sentence-sightseeing-tainan 王先生想去台南觀光。 ㄨㄤˊ ㄒㄧㄢ ㄕㄥ ㄒㄧㄤˇ ㄑㄩˋ ㄊㄞˊ ㄋㄢˊ ㄍㄨㄢ ㄍㄨㄤ
      sentence-three-lessons-today 我今天有三堂課。 ㄨㄛˇ ㄐㄧㄣ ㄊㄧㄢ ㄧㄡˇ ㄙㄢ ㄊㄤˊ ㄎㄜˋ
      sentence-room-bright 這個房間很亮。 ㄓㄜˋ ㄍㄜ˙ ㄈㄤˊ ㄐㄧㄢ ㄏㄣˇ ㄌㄧㄤˋ
      sentence-wrong-direction 我們坐錯方向了。 ㄨㄛˇ ㄇㄣ˙ ㄗㄨㄛˋ ㄘㄨㄛˋ ㄈㄤ ㄒㄧㄤˋ ㄌㄜ˙
    `,
  },
  {
    id: 'zh-z',
    itemTable: `
      word-back-up 支援 ㄓ ㄩㄢˊ
      word-resources 資源 ㄗ ㄩㄢˊ
      word-main-force 主力 ㄓㄨˇ ㄌㄧˋ
      word-resistance 阻力 ㄗㄨˇ ㄌㄧˋ
      word-pluck 摘 ㄓㄞ
      word-disaster 災 ㄗㄞ
      word-beginning 初 ㄔㄨ
      word-coarse 粗 ㄘㄨ
      word-blow 吹 ㄔㄨㄟ
      word-hurry-someone 催 ㄘㄨㄟ
      word-take-apart 拆 ㄔㄞ
      word-guess 猜 ㄘㄞ
      word-poet 詩人 ㄕ ㄖㄣˊ
      word-private 私人 ㄙ ㄖㄣˊ
      word-collect 收集 ㄕㄡ ㄐㄧˊ
      word-search 搜尋 ㄙㄡ ㄒㄩㄣˊ
      word-fourteen 十四 ㄕˊ ㄙˋ
      word-forty 四十 ㄙˋ ㄕˊ
      word-sun-dry 曬 ㄕㄞˋ
      word-magazine 雜誌 ㄗㄚˊ ㄓˋ
      sentence-fourteen-not-forty 是十四，不是四十。 ㄕˋ ㄕˊ ㄙˋ ㄅㄨˋ ㄕˋ ㄙˋ ㄕˊ
      sentence-guess-who 你猜我是誰？ ㄋㄧˇ ㄘㄞ ㄨㄛˇ ㄕˋ ㄕㄟˊ
      sentence-made-myself 這是我自己做的。 ㄓㄜˋ ㄕˋ ㄨㄛˇ ㄗˋ ㄐㄧˇ ㄗㄨㄛˋ ㄉㄜ˙
      sentence-hang-washing 宿舍可以曬衣服嗎？ ㄙㄨˋ ㄕㄜˋ ㄎㄜˇ ㄧˇ ㄕㄞˋ ㄧ ㄈㄨˊ ㄇㄚ˙
    `,
  },
  {
    id: 'n-l-r',
    itemTable: `
      word-male 男 ㄋㄢˊ
      word-basket 籃子 ㄌㄢˊ ㄗ˙
      word-brain 腦 ㄋㄠˇ
      word-scoop-up 撈 ㄌㄠ
      word-concentrated 濃 ㄋㄨㄥˊ
      word-dragon 龍 ㄌㄨㄥˊ
      word-stay 留 ㄌㄧㄡˊ
      word-twist 扭 ㄋㄧㄡˇ
      word-sticky 黏 ㄋㄧㄢˊ
      word-link 連 ㄌㄧㄢˊ
      word-weak 弱 ㄖㄨㄛˋ
      word-fall 落 ㄌㄨㄛˋ
      word-days 日子 ㄖˋ ㄗ˙
      word-example 例子 ㄌㄧˋ ㄗ˙
      word-happen 發生 ㄈㄚ ㄕㄥ
      word-develop 開發 ㄎㄞ ㄈㄚ
      word-blossom 開花 ㄎㄞ ㄏㄨㄚ
      word-government-funded 公費 ㄍㄨㄥ ㄈㄟˋ
      word-trade-union 工會 ㄍㄨㄥ ㄏㄨㄟˋ
      word-each-other 互相 ㄏㄨˋ ㄒㄧㄤ
      sentence-twisted-ankle 我的腳扭到了。 ㄨㄛˇ ㄉㄜ˙ ㄐㄧㄠˇ ㄋㄧㄡˇ ㄉㄠˋ ㄌㄜ˙
      sentence-give-example 可以舉一個例子嗎？ ㄎㄜˇ ㄧˇ ㄐㄩˇ ㄧ ㄍㄜ˙ ㄌㄧˋ ㄗ˙ ㄇㄚ˙
      sentence-what-happened 發生什麼事了？ ㄈㄚ ㄕㄥ ㄕㄣˊ ㄇㄜ˙ ㄕˋ ㄌㄜ˙
      sentence-friends-should-help 朋友應該互相幫忙。 ㄆㄥˊ ㄧㄡˇ ㄧㄥ ㄍㄞ ㄏㄨˋ ㄒㄧㄤ ㄅㄤ ㄇㄤˊ
    `,
  },
  {
    id: 'i-u-yu',
    itemTable: `
      word-dive 潛水 ㄑㄧㄢˊ ㄕㄨㄟˇ
      word-spring-water 泉水 ㄑㄩㄢˊ ㄕㄨㄟˇ
      word-salt-content 鹽分 ㄧㄢˊ ㄈㄣˋ
      word-fate 緣分 ㄩㄢˊ ㄈㄣˋ
      word-silver 白銀 ㄅㄞˊ ㄧㄣˊ
      word-white-clouds 白雲 ㄅㄞˊ ㄩㄣˊ
      word-in-instalments 分期 ㄈㄣ ㄑㄧˊ
      word-district 區 ㄑㄩ
      word-record 紀錄 ㄐㄧˋ ㄌㄨˋ
      word-discipline 紀律 ㄐㄧˋ ㄌㄩˋ
      word-run-into-someone 遇見 ㄩˋ ㄐㄧㄢˋ
      word-refuse 拒絕 ㄐㄩˋ ㄐㄩㄝˊ
      word-luck 運氣 ㄩㄣˋ ㄑㄧˋ
      word-whole-lot 全部 ㄑㄩㄢˊ ㄅㄨˋ
      word-lack 缺 ㄑㄩㄝ
      word-announce 宣布 ㄒㄩㄢ ㄅㄨˋ
      word-donate 捐 ㄐㄩㄢ
      word-average 平均 ㄆㄧㄥˊ ㄐㄩㄣ
      word-poor 窮 ㄑㄩㄥˊ
      word-go-smoothly 順利 ㄕㄨㄣˋ ㄌㄧˋ
      sentence-all-the-best 祝你一切順利！ ㄓㄨˋ ㄋㄧˇ ㄧ ㄑㄧㄝˋ ㄕㄨㄣˋ ㄌㄧˋ
      sentence-lucky-today 我今天運氣真好。 ㄨㄛˇ ㄐㄧㄣ ㄊㄧㄢ ㄩㄣˋ ㄑㄧˋ ㄓㄣ ㄏㄠˇ
      sentence-ran-into-teacher 我在路上遇見老師。 ㄨㄛˇ ㄗㄞˋ ㄌㄨˋ ㄕㄤˋ ㄩˋ ㄐㄧㄢˋ ㄌㄠˇ ㄕ
      sentence-one-bill 全部一起算。 ㄑㄩㄢˊ ㄅㄨˋ ㄧ ㄑㄧˇ ㄙㄨㄢˋ
    `,
  },
  {
    id: 'tones',
    itemTable: `
      word-knowledge 知識 ㄓ ㄕˋ
      word-instructions 指示 ㄓˇ ㄕˋ
      word-timing 時機 ㄕˊ ㄐㄧ
      word-practical 實際 ㄕˊ ㄐㄧˋ
      word-go-through 經歷 ㄐㄧㄥ ㄌㄧˋ
      word-salute 敬禮 ㄐㄧㄥˋ ㄌㄧˇ
      word-encourage 鼓勵 ㄍㄨˇ ㄌㄧˋ
      word-isolated 孤立 ㄍㄨ ㄌㄧˋ
      word-sweat 汗 ㄏㄢˋ
      word-shout 喊 ㄏㄢˇ
      word-idea 主意 ㄓㄨˇ ㄧˋ
      word-bamboo-chair 竹椅 ㄓㄨˊ ㄧˇ
      word-chemistry 化學 ㄏㄨㄚˋ ㄒㄩㄝˊ
      word-ski 滑雪 ㄏㄨㄚˊ ㄒㄩㄝˇ
      word-major-event 大事 ㄉㄚˋ ㄕˋ
      word-master 大師 ㄉㄚˋ ㄕ
      word-comprehend 理解 ㄌㄧˇ ㄐㄧㄝˇ
      word-etiquette 禮節 ㄌㄧˇ ㄐㄧㄝˊ
      word-piece-of-news 消息 ㄒㄧㄠ ㄒㄧˊ
      word-stream 小溪 ㄒㄧㄠˇ ㄒㄧ
      sentence-dumplings-not-sleep 我想吃水餃，不想睡覺。 ㄨㄛˇ ㄒㄧㄤˇ ㄔ ㄕㄨㄟˇ ㄐㄧㄠˇ ㄅㄨˋ ㄒㄧㄤˇ ㄕㄨㄟˋ ㄐㄧㄠˋ
      sentence-buying-selling 你要買還是要賣？ ㄋㄧˇ ㄧㄠˋ ㄇㄞˇ ㄏㄞˊ ㄕˋ ㄧㄠˋ ㄇㄞˋ
      sentence-eight-buns 爸爸把八個包子吃了。 ㄅㄚˋ ㄅㄚ˙ ㄅㄚˇ ㄅㄚ ㄍㄜ˙ ㄅㄠ ㄗ˙ ㄔ ㄌㄜ˙
      sentence-good-idea 這個主意不錯！ ㄓㄜˋ ㄍㄜ˙ ㄓㄨˇ ㄧˋ ㄅㄨˋ ㄘㄨㄛˋ
    `,
  },
] as const;
