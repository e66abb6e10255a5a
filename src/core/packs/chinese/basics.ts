export const BASICS_PACKS = [
  {
    id: 'pronouns',
    itemTable: `
      word-she 她 ㄊㄚ
      word-you-polite 您 ㄋㄧㄣˊ
      word-you-plural 你們 ㄋㄧˇ ㄇㄣ˙
      word-they 他們 ㄊㄚ ㄇㄣ˙
      word-everyone 大家 ㄉㄚˋ ㄐㄧㄚ
      word-oneself 自己 ㄗˋ ㄐㄧˇ
      word-other-people 別人 ㄅㄧㄝˊ ㄖㄣˊ
      word-this 這 ㄓㄜˋ
      word-that 那 ㄋㄚˋ
      word-that-one 那個 ㄋㄚˋ ㄍㄜ˙
      word-these 這些 ㄓㄜˋ ㄒㄧㄝ
      word-those 那些 ㄋㄚˋ ㄒㄧㄝ
      word-here 這裡 ㄓㄜˋ ㄌㄧˇ
      word-there 那裡 ㄋㄚˋ ㄌㄧˇ
      word-like-this 這樣 ㄓㄜˋ ㄧㄤˋ
      word-name 名字 ㄇㄧㄥˊ ㄗˋ
      word-called 叫 ㄐㄧㄠˋ
      word-surname 姓 ㄒㄧㄥˋ
      word-have 有 ㄧㄡˇ
      word-not 不 ㄅㄨˋ
      sentence-your-name 你叫什麼名字？ ㄋㄧˇ ㄐㄧㄠˋ ㄕㄣˊ ㄇㄜ˙ ㄇㄧㄥˊ ㄗˋ
      sentence-my-friends 他們是我的朋友。 ㄊㄚ ㄇㄣ˙ ㄕˋ ㄨㄛˇ ㄉㄜ˙ ㄆㄥˊ ㄧㄡˇ
      sentence-what-is-this 這是什麼？ ㄓㄜˋ ㄕˋ ㄕㄣˊ ㄇㄜ˙
      sentence-seat-taken 這裡有人嗎？ ㄓㄜˋ ㄌㄧˇ ㄧㄡˇ ㄖㄣˊ ㄇㄚ˙
    `,
  },
  {
    id: 'first-verbs',
    itemTable: `
      word-look 看 ㄎㄢˋ
      word-listen 聽 ㄊㄧㄥ
      word-say 說 ㄕㄨㄛ
      word-do 做 ㄗㄨㄛˋ
      word-buy 買 ㄇㄞˇ
      word-sell 賣 ㄇㄞˋ
      word-use 用 ㄩㄥˋ
      word-look-for 找 ㄓㄠˇ
      word-wait 等 ㄉㄥˇ
      word-sit 坐 ㄗㄨㄛˋ
      word-arrive 到 ㄉㄠˋ
      word-know-how 會 ㄏㄨㄟˋ
      word-able 能 ㄋㄥˊ
      word-understand 懂 ㄉㄨㄥˇ
      word-love 愛 ㄞˋ
      word-play 玩 ㄨㄢˊ
      word-learn 學 ㄒㄩㄝˊ
      word-lend-hand 幫忙 ㄅㄤ ㄇㄤˊ
      word-need 需要 ㄒㄩ ㄧㄠˋ
      word-know-person 認識 ㄖㄣˋ ㄕˋ
      sentence-speak-little-chinese 我會說一點中文。 ㄨㄛˇ ㄏㄨㄟˋ ㄕㄨㄛ ㄧ ㄉㄧㄢˇ ㄓㄨㄥ ㄨㄣˊ
      sentence-what-doing 你在做什麼？ ㄋㄧˇ ㄗㄞˋ ㄗㄨㄛˋ ㄕㄣˊ ㄇㄜ˙
      sentence-need-hand 需要幫忙嗎？ ㄒㄩ ㄧㄠˋ ㄅㄤ ㄇㄤˊ ㄇㄚ˙
      sentence-nice-to-meet 很高興認識你。 ㄏㄣˇ ㄍㄠ ㄒㄧㄥˋ ㄖㄣˋ ㄕˋ ㄋㄧˇ
    `,
  },
  {
    id: 'questions',
    itemTable: `
      word-which 哪 ㄋㄚˇ
      word-which-one 哪個 ㄋㄚˇ ㄍㄜ˙
      word-how-many 幾 ㄐㄧˇ
      word-what-amount 多少 ㄉㄨㄛ ㄕㄠˇ
      word-how-long 多久 ㄉㄨㄛ ㄐㄧㄡˇ
      word-when 什麼時候 ㄕㄣˊ ㄇㄜ˙ ㄕˊ ㄏㄡˋ
      word-how-about-it 怎麼樣 ㄗㄣˇ ㄇㄜ˙ ㄧㄤˋ
      word-whats-matter 怎麼了 ㄗㄣˇ ㄇㄜ˙ ㄌㄜ˙
      word-what-should-i-do 怎麼辦 ㄗㄣˇ ㄇㄜ˙ ㄅㄢˋ
      word-is-it-or-not 是不是 ㄕˋ ㄅㄨˋ ㄕˋ
      word-is-there-any 有沒有 ㄧㄡˇ ㄇㄟˊ ㄧㄡˇ
      word-is-that-ok 好不好 ㄏㄠˇ ㄅㄨˋ ㄏㄠˇ
      word-particle-ne 呢 ㄋㄜ˙
      word-question 問題 ㄨㄣˋ ㄊㄧˊ
      word-answer 回答 ㄏㄨㄟˊ ㄉㄚˊ
      word-meaning 意思 ㄧˋ ㄙ
      word-or-question 還是 ㄏㄞˊ ㄕˋ
      word-correct 對 ㄉㄨㄟˋ
      word-wrong 錯 ㄘㄨㄛˋ
      word-matter 事情 ㄕˋ ㄑㄧㄥˊ
      sentence-what-does-it-mean 這是什麼意思？ ㄓㄜˋ ㄕˋ ㄕㄣˊ ㄇㄜ˙ ㄧˋ ㄙ
      sentence-when-free 你什麼時候有空？ ㄋㄧˇ ㄕㄣˊ ㄇㄜ˙ ㄕˊ ㄏㄡˋ ㄧㄡˇ ㄎㄨㄥˋ
      sentence-tea-coffee 你要茶還是咖啡？ ㄋㄧˇ ㄧㄠˋ ㄔㄚˊ ㄏㄞˊ ㄕˋ ㄎㄚ ㄈㄟ
      sentence-ask-question 我可以問一個問題嗎？ ㄨㄛˇ ㄎㄜˇ ㄧˇ ㄨㄣˋ ㄧ ㄍㄜ˙ ㄨㄣˋ ㄊㄧˊ ㄇㄚ˙
    `,
  },
  {
    id: 'small-words',
    itemTable: `
      word-particle-le 了 ㄌㄜ˙
      word-measure-general 個 ㄍㄜ˙
      word-all 都 ㄉㄡ
      word-still 還 ㄏㄞˊ
      word-then 就 ㄐㄧㄡˋ
      word-only-then 才 ㄘㄞˊ
      word-once-more 再 ㄗㄞˋ
      word-yet-again 又 ㄧㄡˋ
      word-only 只 ㄓˇ
      word-too 太 ㄊㄞˋ
      word-truly 真 ㄓㄣ
      word-most 最 ㄗㄨㄟˋ
      word-and 和 ㄏㄢˋ
      word-with 跟 ㄍㄣ
      word-together 一起 ㄧ ㄑㄧˇ
      word-little 一點 ㄧ ㄉㄧㄢˇ
      word-some 一些 ㄧ ㄒㄧㄝ
      word-briefly 一下 ㄧ ㄒㄧㄚˋ
      word-did-not 沒 ㄇㄟˊ
      word-do-not 不要 ㄅㄨˋ ㄧㄠˋ
      sentence-go-together 我們一起去吧！ ㄨㄛˇ ㄇㄣ˙ ㄧ ㄑㄧˇ ㄑㄩˋ ㄅㄚ˙
      sentence-say-again 請再說一次。 ㄑㄧㄥˇ ㄗㄞˋ ㄕㄨㄛ ㄧ ㄘˋ
      sentence-only-want-one 我只要一個。 ㄨㄛˇ ㄓˇ ㄧㄠˋ ㄧ ㄍㄜ˙
      sentence-same-here 我跟你一樣。 ㄨㄛˇ ㄍㄣ ㄋㄧˇ ㄧ ㄧㄤˋ
    `,
  },
  {
    id: 'describing',
    itemTable: `
      word-small 小 ㄒㄧㄠˇ
      word-few 少 ㄕㄠˇ
      word-tall 高 ㄍㄠ
      word-short-height 矮 ㄞˇ
      word-long 長 ㄔㄤˊ
      word-short-length 短 ㄉㄨㄢˇ
      word-new 新 ㄒㄧㄣ
      word-old-thing 舊 ㄐㄧㄡˋ
      word-slow 慢 ㄇㄢˋ
      word-early 早 ㄗㄠˇ
      word-late 晚 ㄨㄢˇ
      word-far 遠 ㄩㄢˇ
      word-difficult 難 ㄋㄢˊ
      word-easy 容易 ㄖㄨㄥˊ ㄧˋ
      word-pretty 漂亮 ㄆㄧㄠˋ ㄌㄧㄤˋ
      word-cute 可愛 ㄎㄜˇ ㄞˋ
      word-good-looking 好看 ㄏㄠˇ ㄎㄢˋ
      word-same 一樣 ㄧ ㄧㄤˋ
      word-somewhat 有一點 ㄧㄡˇ ㄧ ㄉㄧㄢˇ
      word-glad 高興 ㄍㄠ ㄒㄧㄥˋ
      sentence-chinese-difficult 中文有一點難。 ㄓㄨㄥ ㄨㄣˊ ㄧㄡˇ ㄧ ㄉㄧㄢˇ ㄋㄢˊ
      sentence-cat-cute 你的貓好可愛！ ㄋㄧˇ ㄉㄜ˙ ㄇㄠ ㄏㄠˇ ㄎㄜˇ ㄞˋ
      sentence-one-too-small 這個太小了。 ㄓㄜˋ ㄍㄜ˙ ㄊㄞˋ ㄒㄧㄠˇ ㄌㄜ˙
      sentence-not-far 我家離這裡不遠。 ㄨㄛˇ ㄐㄧㄚ ㄌㄧˊ ㄓㄜˋ ㄌㄧˇ ㄅㄨˋ ㄩㄢˇ
    `,
  },
  {
    id: 'linking',
    itemTable: `
      word-because 因為 ㄧㄣ ㄨㄟˋ
      word-therefore 所以 ㄙㄨㄛˇ ㄧˇ
      word-but 可是 ㄎㄜˇ ㄕˋ
      word-but-yet 但是 ㄉㄢˋ ㄕˋ
      word-however 不過 ㄅㄨˋ ㄍㄨㄛˋ
      word-if 如果 ㄖㄨˊ ㄍㄨㄛˇ
      word-supposing 要是 ㄧㄠˋ ㄕˋ
      word-although 雖然 ㄙㄨㄟ ㄖㄢˊ
      word-or-statement 或是 ㄏㄨㄛˋ ㄕˋ
      word-moreover 而且 ㄦˊ ㄑㄧㄝˇ
      word-in-addition 還有 ㄏㄞˊ ㄧㄡˇ
      word-and-then 然後 ㄖㄢˊ ㄏㄡˋ
      word-first 先 ㄒㄧㄢ
      word-already 已經 ㄧˇ ㄐㄧㄥ
      word-not-yet 還沒 ㄏㄞˊ ㄇㄟˊ
      word-should 應該 ㄧㄥ ㄍㄞ
      word-possibly 可能 ㄎㄜˇ ㄋㄥˊ
      word-definitely 一定 ㄧ ㄉㄧㄥˋ
      word-of-course 當然 ㄉㄤ ㄖㄢˊ
      word-compared-with 比 ㄅㄧˇ
      sentence-because-raining 因為下雨，所以我沒去。 ㄧㄣ ㄨㄟˋ ㄒㄧㄚˋ ㄩˇ ㄙㄨㄛˇ ㄧˇ ㄨㄛˇ ㄇㄟˊ ㄑㄩˋ
      sentence-already-here 我已經到了。 ㄨㄛˇ ㄧˇ ㄐㄧㄥ ㄉㄠˋ ㄌㄜ˙
      sentence-if-questions-ask 如果有問題，可以問我。 ㄖㄨˊ ㄍㄨㄛˇ ㄧㄡˇ ㄨㄣˋ ㄊㄧˊ ㄎㄜˇ ㄧˇ ㄨㄣˋ ㄨㄛˇ
      sentence-hotter-today 今天比昨天熱。 ㄐㄧㄣ ㄊㄧㄢ ㄅㄧˇ ㄗㄨㄛˊ ㄊㄧㄢ ㄖㄜˋ
    `,
  },
] as const;
