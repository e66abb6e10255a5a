export const MESSAGES_PACKS = [
  {
    id: 'quick-replies',
    itemTable: `
      word-will-do 好的 ㄏㄠˇ ㄉㄜ˙
      word-sure 好啊 ㄏㄠˇ ㄚ˙
      word-received 收到 ㄕㄡ ㄉㄠˋ
      word-understood 了解 ㄌㄧㄠˇ ㄐㄧㄝˇ
      word-no-problem 沒問題 ㄇㄟˊ ㄨㄣˋ ㄊㄧˊ
      word-its-nothing 沒事 ㄇㄟˊ ㄕˋ
      word-exactly 對啊 ㄉㄨㄟˋ ㄚ˙
      word-really 真的 ㄓㄣ ㄉㄜ˙
      word-is-that-so 是喔 ㄕˋ ㄛ
      word-ha-ha 哈哈 ㄏㄚ ㄏㄚ
      word-mm-hm 嗯 ㄣ
      word-no-need 不用 ㄅㄨˋ ㄩㄥˋ
      word-no-way 不行 ㄅㄨˋ ㄒㄧㄥˊ
      word-anything-is-fine 都可以 ㄉㄡ ㄎㄜˇ ㄧˇ
      word-wait-moment 等一下 ㄉㄥˇ ㄧ ㄒㄧㄚˋ
      word-immediately 馬上 ㄇㄚˇ ㄕㄤˋ
      word-apologies 抱歉 ㄅㄠˋ ㄑㄧㄢˋ
      word-many-thanks 感謝 ㄍㄢˇ ㄒㄧㄝˋ
      word-good-night 晚安 ㄨㄢˇ ㄢ
      word-bye-bye 掰掰 ㄅㄞ ㄅㄞ
      sentence-ok-got-it 好的，我知道了。 ㄏㄠˇ ㄉㄜ˙ ㄨㄛˇ ㄓ ㄉㄠˋ ㄌㄜ˙
      sentence-no-need-thanks 不用了，謝謝。 ㄅㄨˋ ㄩㄥˋ ㄌㄜ˙ ㄒㄧㄝˋ ㄒㄧㄝ˙
      sentence-right-over 我馬上過去。 ㄨㄛˇ ㄇㄚˇ ㄕㄤˋ ㄍㄨㄛˋ ㄑㄩˋ
      sentence-received-thanks 收到，謝謝你！ ㄕㄡ ㄉㄠˋ ㄒㄧㄝˋ ㄒㄧㄝ˙ ㄋㄧˇ
    `,
  },
  {
    id: 'reactions',
    itemTable: `
      word-particle-a 啊 ㄚ˙
      word-particle-o 喔 ㄛ
      word-particle-la 啦 ㄌㄚ˙
      word-particle-ye 耶 ㄧㄝ
      word-wow 哇 ㄨㄚ
      word-thumbs-up 讚 ㄗㄢˋ
      word-great 棒 ㄅㄤˋ
      word-impressive 厲害 ㄌㄧˋ ㄏㄞˋ
      word-you-can-do-it 加油 ㄐㄧㄚ ㄧㄡˊ
      word-congratulations 恭喜 ㄍㄨㄥ ㄒㄧˇ
      word-hard-work 辛苦了 ㄒㄧㄣ ㄎㄨˇ ㄌㄜ˙
      word-funny 好笑 ㄏㄠˇ ㄒㄧㄠˋ
      word-over-top 誇張 ㄎㄨㄚ ㄓㄤ
      word-stunned 傻眼 ㄕㄚˇ ㄧㄢˇ
      word-what-pity 可惜 ㄎㄜˇ ㄒㄧˊ
      word-oh-no 糟糕 ㄗㄠ ㄍㄠ
      word-forget-it 算了 ㄙㄨㄢˋ ㄌㄜ˙
      word-whatever-you-like 隨便 ㄙㄨㄟˊ ㄅㄧㄢˋ
      word-begging 拜託 ㄅㄞˋ ㄊㄨㄛ
      word-no-kidding 真的假的 ㄓㄣ ㄉㄜ˙ ㄐㄧㄚˇ ㄉㄜ˙
      sentence-wonderful-congratulations 太好了，恭喜你！ ㄊㄞˋ ㄏㄠˇ ㄌㄜ˙ ㄍㄨㄥ ㄒㄧˇ ㄋㄧˇ
      sentence-wow-good 哇，你好厲害喔！ ㄨㄚ ㄋㄧˇ ㄏㄠˇ ㄌㄧˋ ㄏㄞˋ ㄛ
      sentence-cracks-up 笑死我了！ ㄒㄧㄠˋ ㄙˇ ㄨㄛˇ ㄌㄜ˙
      sentence-good-luck-exam 明天考試加油！ ㄇㄧㄥˊ ㄊㄧㄢ ㄎㄠˇ ㄕˋ ㄐㄧㄚ ㄧㄡˊ
    `,
  },
  {
    id: 'making-plans',
    itemTable: `
      word-arrange 約 ㄩㄝ
      word-meet-up 見面 ㄐㄧㄢˋ ㄇㄧㄢˋ
      word-have-free-time 有空 ㄧㄡˇ ㄎㄨㄥˋ
      word-have-no-time 沒空 ㄇㄟˊ ㄎㄨㄥˋ
      word-have-something-on 有事 ㄧㄡˇ ㄕˋ
      word-convenient 方便 ㄈㄤ ㄅㄧㄢˋ
      word-leave-house 出門 ㄔㄨ ㄇㄣˊ
      word-set-off 出發 ㄔㄨ ㄈㄚ
      word-on-way 路上 ㄌㄨˋ ㄕㄤˋ
      word-arrive-late 遲到 ㄔˊ ㄉㄠˋ
      word-too-late 來不及 ㄌㄞˊ ㄅㄨˋ ㄐㄧˊ
      word-cancel 取消 ㄑㄩˇ ㄒㄧㄠ
      word-some-other-day 改天 ㄍㄞˇ ㄊㄧㄢ
      word-next-time 下次 ㄒㄧㄚˋ ㄘˋ
      word-decide 決定 ㄐㄩㄝˊ ㄉㄧㄥˋ
      word-certain 確定 ㄑㄩㄝˋ ㄉㄧㄥˋ
      word-take-part 參加 ㄘㄢ ㄐㄧㄚ
      word-treat-someone 請客 ㄑㄧㄥˇ ㄎㄜˋ
      word-doorway 門口 ㄇㄣˊ ㄎㄡˇ
      word-pick-someone-up 接 ㄐㄧㄝ
      sentence-what-time-meet 我們約幾點？ ㄨㄛˇ ㄇㄣ˙ ㄩㄝ ㄐㄧˇ ㄉㄧㄢˇ
      sentence-on-my-way 我在路上了。 ㄨㄛˇ ㄗㄞˋ ㄌㄨˋ ㄕㄤˋ ㄌㄜ˙
      sentence-another-day 我今天有事，改天好嗎？ ㄨㄛˇ ㄐㄧㄣ ㄊㄧㄢ ㄧㄡˇ ㄕˋ ㄍㄞˇ ㄊㄧㄢ ㄏㄠˇ ㄇㄚ˙
      sentence-wait-door 我在門口等你。 ㄨㄛˇ ㄗㄞˋ ㄇㄣˊ ㄎㄡˇ ㄉㄥˇ ㄋㄧˇ
    `,
  },
  {
    id: 'phones',
    itemTable: `
      word-message 訊息 ㄒㄩㄣˋ ㄒㄧˊ
      word-send 傳 ㄔㄨㄢˊ
      word-chat-sticker 貼圖 ㄊㄧㄝ ㄊㄨˊ
      word-marked-as-read 已讀 ㄧˇ ㄉㄨˊ
      word-group-chat 群組 ㄑㄩㄣˊ ㄗㄨˇ
      word-add-as-friend 加好友 ㄐㄧㄚ ㄏㄠˇ ㄧㄡˇ
      word-reply 回覆 ㄏㄨㄟˊ ㄈㄨˋ
      word-chat 聊天 ㄌㄧㄠˊ ㄊㄧㄢ
      word-type 打字 ㄉㄚˇ ㄗˋ
      word-zhuyin 注音 ㄓㄨˋ ㄧㄣ
      word-keyboard 鍵盤 ㄐㄧㄢˋ ㄆㄢˊ
      word-telephone 電話 ㄉㄧㄢˋ ㄏㄨㄚˋ
      word-make-phone-call 打電話 ㄉㄚˇ ㄉㄧㄢˋ ㄏㄨㄚˋ
      word-number 號碼 ㄏㄠˋ ㄇㄚˇ
      word-photo 照片 ㄓㄠˋ ㄆㄧㄢˋ
      word-video 影片 ㄧㄥˇ ㄆㄧㄢˋ
      word-go-online 上網 ㄕㄤˋ ㄨㄤˇ
      word-password 密碼 ㄇㄧˋ ㄇㄚˇ
      word-charge-battery 充電 ㄔㄨㄥ ㄉㄧㄢˋ
      word-tell 告訴 ㄍㄠˋ ㄙㄨˋ
      sentence-add-friend 可以加你好友嗎？ ㄎㄜˇ ㄧˇ ㄐㄧㄚ ㄋㄧˇ ㄏㄠˇ ㄧㄡˇ ㄇㄚ˙
      sentence-send-photo 我把照片傳給你。 ㄨㄛˇ ㄅㄚˇ ㄓㄠˋ ㄆㄧㄢˋ ㄔㄨㄢˊ ㄍㄟˇ ㄋㄧˇ
      sentence-phone-dying 我的手機快沒電了。 ㄨㄛˇ ㄉㄜ˙ ㄕㄡˇ ㄐㄧ ㄎㄨㄞˋ ㄇㄟˊ ㄉㄧㄢˋ ㄌㄜ˙
      sentence-learning-type-zhuyin 我正在學用注音打字。 ㄨㄛˇ ㄓㄥˋ ㄗㄞˋ ㄒㄩㄝˊ ㄩㄥˋ ㄓㄨˋ ㄧㄣ ㄉㄚˇ ㄗˋ
    `,
  },
] as const;
