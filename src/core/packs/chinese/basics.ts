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
      word-that-one 那個 ㄋㄚˋ ㄍㄜˋ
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
      word-which-one 哪個 ㄋㄚˇ ㄍㄜˋ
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
      sentence-ask-question 我可以問一個問題嗎？ ㄨㄛˇ ㄎㄜˇ ㄧˇ ㄨㄣˋ ㄧ ㄍㄜˋ ㄨㄣˋ ㄊㄧˊ ㄇㄚ˙
    `,
  },
] as const;
