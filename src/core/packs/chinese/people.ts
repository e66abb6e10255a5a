export const PEOPLE_PACKS = [
  {
    id: 'family',
    itemTable: `
      word-father 爸爸 ㄅㄚˋ ㄅㄚ˙
      word-mum 媽媽 ㄇㄚ ㄇㄚ˙
      word-parents 父母 ㄈㄨˋ ㄇㄨˇ
      word-older-brother 哥哥 ㄍㄜ ㄍㄜ˙
      word-older-sister 姊姊 ㄐㄧㄝˇ ㄐㄧㄝ˙
      word-younger-brother 弟弟 ㄉㄧˋ ㄉㄧ˙
      word-younger-sister 妹妹 ㄇㄟˋ ㄇㄟ˙
      word-grandfather 爺爺 ㄧㄝˊ ㄧㄝˊ
      word-grandmother 奶奶 ㄋㄞˇ ㄋㄞˇ
      word-grandpa 阿公 ㄚ ㄍㄨㄥ
      word-maternal-grandmother 外婆 ㄨㄞˋ ㄆㄛˊ
      word-uncle 叔叔 ㄕㄨˊ ㄕㄨ˙
      word-auntie 阿姨 ㄚ ㄧˊ
      word-mr 先生 ㄒㄧㄢ ㄕㄥ
      word-mrs 太太 ㄊㄞˋ ㄊㄞˋ
      word-son 兒子 ㄦˊ ㄗ˙
      word-child 孩子 ㄏㄞˊ ㄗ˙
      word-kid 小孩 ㄒㄧㄠˇ ㄏㄞˊ
      word-grandson 孫子 ㄙㄨㄣ ㄗ˙
      word-look-after 照顧 ㄓㄠˋ ㄍㄨˋ
      sentence-brothers-sisters 你有兄弟姊妹嗎？ ㄋㄧˇ ㄧㄡˇ ㄒㄩㄥ ㄉㄧˋ ㄐㄧㄝˇ ㄇㄟˋ ㄇㄚ˙
      sentence-brother-and-sister 我有一個哥哥，一個妹妹。 ㄨㄛˇ ㄧㄡˇ ㄧ ㄍㄜ˙ ㄍㄜ ㄍㄜ˙ ㄧ ㄍㄜ˙ ㄇㄟˋ ㄇㄟ˙
      sentence-miss-family 我很想我的家人。 ㄨㄛˇ ㄏㄣˇ ㄒㄧㄤˇ ㄨㄛˇ ㄉㄜ˙ ㄐㄧㄚ ㄖㄣˊ
      sentence-parents-live-abroad 我的父母住在國外。 ㄨㄛˇ ㄉㄜ˙ ㄈㄨˋ ㄇㄨˇ ㄓㄨˋ ㄗㄞˋ ㄍㄨㄛˊ ㄨㄞˋ
    `,
  },
  {
    id: 'meeting-people',
    itemTable: `
      word-introduce 介紹 ㄐㄧㄝˋ ㄕㄠˋ
      word-miss 小姐 ㄒㄧㄠˇ ㄐㄧㄝˇ
      word-boy 男生 ㄋㄢˊ ㄕㄥ
      word-girl 女生 ㄋㄩˇ ㄕㄥ
      word-boyfriend 男朋友 ㄋㄢˊ ㄆㄥˊ ㄧㄡˇ
      word-girlfriend 女朋友 ㄋㄩˇ ㄆㄥˊ ㄧㄡˇ
      word-adult 大人 ㄉㄚˋ ㄖㄣˊ
      word-elderly-person 老人 ㄌㄠˇ ㄖㄣˊ
      word-guest 客人 ㄎㄜˋ ㄖㄣˊ
      word-welcome-someone 歡迎 ㄏㄨㄢ ㄧㄥˊ
      word-your-surname 貴姓 ㄍㄨㄟˋ ㄒㄧㄥˋ
      word-get-married 結婚 ㄐㄧㄝˊ ㄏㄨㄣ
      word-young 年輕 ㄋㄧㄢˊ ㄑㄧㄥ
      word-old-person 老 ㄌㄠˇ
      word-handsome 帥 ㄕㄨㄞˋ
      word-beautiful 美 ㄇㄟˇ
      word-fat 胖 ㄆㄤˋ
      word-slim 瘦 ㄕㄡˋ
      word-clever 聰明 ㄘㄨㄥ ㄇㄧㄥˊ
      word-polite 客氣 ㄎㄜˋ ㄑㄧˋ
      sentence-ask-surname 請問您貴姓？ ㄑㄧㄥˇ ㄨㄣˋ ㄋㄧㄣˊ ㄍㄨㄟˋ ㄒㄧㄥˋ
      sentence-introduce 我來介紹一下。 ㄨㄛˇ ㄌㄞˊ ㄐㄧㄝˋ ㄕㄠˋ ㄧ ㄒㄧㄚˋ
      sentence-welcome-come-over 歡迎來我家玩。 ㄏㄨㄢ ㄧㄥˊ ㄌㄞˊ ㄨㄛˇ ㄐㄧㄚ ㄨㄢˊ
      sentence-look-young 你看起來很年輕。 ㄋㄧˇ ㄎㄢˋ ㄑㄧˇ ㄌㄞˊ ㄏㄣˇ ㄋㄧㄢˊ ㄑㄧㄥ
    `,
  },
  {
    id: 'countries',
    itemTable: `
      word-country 國家 ㄍㄨㄛˊ ㄐㄧㄚ
      word-world 世界 ㄕˋ ㄐㄧㄝˋ
      word-foreign 外國 ㄨㄞˋ ㄍㄨㄛˊ
      word-foreigner 外國人 ㄨㄞˋ ㄍㄨㄛˊ ㄖㄣˊ
      word-taiwanese-person 台灣人 ㄊㄞˊ ㄨㄢ ㄖㄣˊ
      word-japan 日本 ㄖˋ ㄅㄣˇ
      word-korea 韓國 ㄏㄢˊ ㄍㄨㄛˊ
      word-china 中國 ㄓㄨㄥ ㄍㄨㄛˊ
      word-vietnam 越南 ㄩㄝˋ ㄋㄢˊ
      word-indonesia 印尼 ㄧㄣˋ ㄋㄧˊ
      word-thailand 泰國 ㄊㄞˋ ㄍㄨㄛˊ
      word-philippines 菲律賓 ㄈㄟ ㄌㄩˋ ㄅㄧㄣ
      word-united-states 美國 ㄇㄟˇ ㄍㄨㄛˊ
      word-united-kingdom 英國 ㄧㄥ ㄍㄨㄛˊ
      word-france 法國 ㄈㄚˇ ㄍㄨㄛˊ
      word-germany 德國 ㄉㄜˊ ㄍㄨㄛˊ
      word-europe 歐洲 ㄡ ㄓㄡ
      word-city 城市 ㄔㄥˊ ㄕˋ
      word-countryside 鄉下 ㄒㄧㄤ ㄒㄧㄚˋ
      word-culture 文化 ㄨㄣˊ ㄏㄨㄚˋ
      sentence-which-country-from 你是哪國人？ ㄋㄧˇ ㄕˋ ㄋㄚˇ ㄍㄨㄛˊ ㄖㄣˊ
      sentence-from-vietnam 我是從越南來的。 ㄨㄛˇ ㄕˋ ㄘㄨㄥˊ ㄩㄝˋ ㄋㄢˊ ㄌㄞˊ ㄉㄜ˙
      sentence-how-long-taiwan 你來台灣多久了？ ㄋㄧˇ ㄌㄞˊ ㄊㄞˊ ㄨㄢ ㄉㄨㄛ ㄐㄧㄡˇ ㄌㄜ˙
      sentence-taiwanese-people-warm 台灣人很熱情。 ㄊㄞˊ ㄨㄢ ㄖㄣˊ ㄏㄣˇ ㄖㄜˋ ㄑㄧㄥˊ
    `,
  },
  {
    id: 'feelings',
    itemTable: `
      word-cheerful 開心 ㄎㄞ ㄒㄧㄣ
      word-happy 快樂 ㄎㄨㄞˋ ㄌㄜˋ
      word-sad 難過 ㄋㄢˊ ㄍㄨㄛˋ
      word-angry 生氣 ㄕㄥ ㄑㄧˋ
      word-nervous 緊張 ㄐㄧㄣˇ ㄓㄤ
      word-worry 擔心 ㄉㄢ ㄒㄧㄣ
      word-feel-reassured 放心 ㄈㄤˋ ㄒㄧㄣ
      word-frightened 害怕 ㄏㄞˋ ㄆㄚˋ
      word-bored 無聊 ㄨˊ ㄌㄧㄠˊ
      word-interesting 有趣 ㄧㄡˇ ㄑㄩˋ
      word-strange 奇怪 ㄑㄧˊ ㄍㄨㄞˋ
      word-dislike 討厭 ㄊㄠˇ ㄧㄢˋ
      word-relaxed 輕鬆 ㄑㄧㄥ ㄙㄨㄥ
      word-awkward 尷尬 ㄍㄢ ㄍㄚˋ
      word-mood 心情 ㄒㄧㄣ ㄑㄧㄥˊ
      word-feeling 感覺 ㄍㄢˇ ㄐㄩㄝˊ
      word-laugh 笑 ㄒㄧㄠˋ
      word-hope 希望 ㄒㄧ ㄨㄤˋ
      word-believe 相信 ㄒㄧㄤ ㄒㄧㄣˋ
      word-care-about 關心 ㄍㄨㄢ ㄒㄧㄣ
      sentence-good-mood-today 我今天心情很好。 ㄨㄛˇ ㄐㄧㄣ ㄊㄧㄢ ㄒㄧㄣ ㄑㄧㄥˊ ㄏㄣˇ ㄏㄠˇ
      sentence-dont-worry 別擔心，沒事的。 ㄅㄧㄝˊ ㄉㄢ ㄒㄧㄣ ㄇㄟˊ ㄕˋ ㄉㄜ˙
      sentence-still-angry 你還在生氣嗎？ ㄋㄧˇ ㄏㄞˊ ㄗㄞˋ ㄕㄥ ㄑㄧˋ ㄇㄚ˙
      sentence-hope-you-like-it 希望你會喜歡。 ㄒㄧ ㄨㄤˋ ㄋㄧˇ ㄏㄨㄟˋ ㄒㄧˇ ㄏㄨㄢ
    `,
  },
] as const;
