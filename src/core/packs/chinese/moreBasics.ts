export const MORE_BASICS_PACKS = [
  {
    id: 'actions',
    itemTable: `
      word-put 放 ㄈㄤˋ
      word-hit 打 ㄉㄚˇ
      word-run 跑 ㄆㄠˇ
      word-jump 跳 ㄊㄧㄠˋ
      word-push 推 ㄊㄨㄟ
      word-pull 拉 ㄌㄚ
      word-press 按 ㄢˋ
      word-hug 抱 ㄅㄠˋ
      word-lie-down 躺 ㄊㄤˇ
      word-move-something 搬 ㄅㄢ
      word-hang 掛 ㄍㄨㄚˋ
      word-drop 掉 ㄉㄧㄠˋ
      word-grab 抓 ㄓㄨㄚ
      word-cut-with-knife 切 ㄑㄧㄝ
      word-cut-with-scissors 剪 ㄐㄧㄢˇ
      word-try 試 ㄕˋ
      word-see 看見 ㄎㄢˋ ㄐㄧㄢˋ
      word-hear 聽見 ㄊㄧㄥ ㄐㄧㄢˋ
      word-find 找到 ㄓㄠˇ ㄉㄠˋ
      word-smoke 抽菸 ㄔㄡ ㄧㄢ
      sentence-just-put-table 放在桌子上就好。 ㄈㄤˋ ㄗㄞˋ ㄓㄨㄛ ㄗ˙ ㄕㄤˋ ㄐㄧㄡˋ ㄏㄠˇ
      sentence-found-phone 你找到手機了嗎？ ㄋㄧˇ ㄓㄠˇ ㄉㄠˋ ㄕㄡˇ ㄐㄧ ㄌㄜ˙ ㄇㄚ˙
      sentence-haircut 我想剪頭髮。 ㄨㄛˇ ㄒㄧㄤˇ ㄐㄧㄢˇ ㄊㄡˊ ㄈㄚˇ
      sentence-cant-smoke-here 這裡不能抽菸。 ㄓㄜˋ ㄌㄧˇ ㄅㄨˋ ㄋㄥˊ ㄔㄡ ㄧㄢ
    `,
  },
  {
    id: 'measure-words',
    itemTable: `
      word-one-dog 一隻狗 ㄧ ㄓ ㄍㄡˇ
      word-one-fish 一條魚 ㄧ ㄊㄧㄠˊ ㄩˊ
      word-one-shop 一間店 ㄧ ㄐㄧㄢ ㄉㄧㄢˋ
      word-one-computer 一台電腦 ㄧ ㄊㄞˊ ㄉㄧㄢˋ ㄋㄠˇ
      word-one-pen 一支筆 ㄧ ㄓ ㄅㄧˇ
      word-one-egg 一顆蛋 ㄧ ㄎㄜ ㄉㄢˋ
      word-one-umbrella 一把傘 ㄧ ㄅㄚˇ ㄙㄢˇ
      word-one-song 一首歌 ㄧ ㄕㄡˇ ㄍㄜ
      word-one-tree 一棵樹 ㄧ ㄎㄜ ㄕㄨˋ
      word-one-flower 一朵花 ㄧ ㄉㄨㄛˇ ㄏㄨㄚ
      word-one-letter 一封信 ㄧ ㄈㄥ ㄒㄧㄣˋ
      word-one-meal 一頓飯 ㄧ ㄉㄨㄣˋ ㄈㄢˋ
      word-one-film 一部電影 ㄧ ㄅㄨˋ ㄉㄧㄢˋ ㄧㄥˇ
      word-slice 片 ㄆㄧㄢˋ
      word-packet 包 ㄅㄠ
      word-box 盒 ㄏㄜˊ
      word-tin 罐 ㄍㄨㄢˋ
      word-set 套 ㄊㄠˋ
      word-kilogram 公斤 ㄍㄨㄥ ㄐㄧㄣ
      word-one-half 一半 ㄧ ㄅㄢˋ
      sentence-two-dogs 我家養了兩隻狗。 ㄨㄛˇ ㄐㄧㄚ ㄧㄤˇ ㄌㄜ˙ ㄌㄧㄤˇ ㄓ ㄍㄡˇ
      sentence-add-egg 幫我加一顆蛋。 ㄅㄤ ㄨㄛˇ ㄐㄧㄚ ㄧ ㄎㄜ ㄉㄢˋ
      sentence-toilet-paper 我要買一包衛生紙。 ㄨㄛˇ ㄧㄠˋ ㄇㄞˇ ㄧ ㄅㄠ ㄨㄟˋ ㄕㄥ ㄓˇ
      sentence-half-each 我們一人一半。 ㄨㄛˇ ㄇㄣ˙ ㄧ ㄖㄣˊ ㄧ ㄅㄢˋ
    `,
  },
  {
    id: 'grammar',
    itemTable: `
      word-particle-ba 把 ㄅㄚˇ
      word-particle-bei 被 ㄅㄟˋ
      word-particle-de 得 ㄉㄜ˙
      word-particle-zhe 著 ㄓㄜ˙
      word-particle-guo 過 ㄍㄨㄛˋ
      word-let 讓 ㄖㄤˋ
      word-do-not-short 別 ㄅㄧㄝˊ
      word-in-progress 正在 ㄓㄥˋ ㄗㄞˋ
      word-all-along 一直 ㄧ ㄓˊ
      word-while 一邊 ㄧ ㄅㄧㄢ
      word-about-to 快要 ㄎㄨㄞˋ ㄧㄠˋ
      word-finish 完 ㄨㄢˊ
      word-each 每 ㄇㄟˇ
      word-others 其他 ㄑㄧˊ ㄊㄚ
      word-every-single 所有 ㄙㄨㄛˇ ㄧㄡˇ
      word-apart-from 除了 ㄔㄨˊ ㄌㄜ˙
      word-for-sake-of 為了 ㄨㄟˋ ㄌㄜ˙
      word-as-long-as 只要 ㄓˇ ㄧㄠˋ
      word-no-choice 只好 ㄓˇ ㄏㄠˇ
      word-not-only 不但 ㄅㄨˋ ㄉㄢˋ
      sentence-close-door 請把門關上。 ㄑㄧㄥˇ ㄅㄚˇ ㄇㄣˊ ㄍㄨㄢ ㄕㄤˋ
      sentence-bicycle-stolen 我的腳踏車被偷了。 ㄨㄛˇ ㄉㄜ˙ ㄐㄧㄠˇ ㄊㄚˋ ㄔㄜ ㄅㄟˋ ㄊㄡ ㄌㄜ˙
      sentence-let-me-think 讓我想一想。 ㄖㄤˋ ㄨㄛˇ ㄒㄧㄤˇ ㄧ ㄒㄧㄤˇ
      sentence-television-while-eating 他一邊吃飯，一邊看電視。 ㄊㄚ ㄧ ㄅㄧㄢ ㄔ ㄈㄢˋ ㄧ ㄅㄧㄢ ㄎㄢˋ ㄉㄧㄢˋ ㄕˋ
    `,
  },
  {
    id: 'opinions',
    itemTable: `
      word-hold-view 認為 ㄖㄣˋ ㄨㄟˊ
      word-assume-wrongly 以為 ㄧˇ ㄨㄟˊ
      word-discover 發現 ㄈㄚ ㄒㄧㄢˋ
      word-heard-that 聽說 ㄊㄧㄥ ㄕㄨㄛ
      word-seem 好像 ㄏㄠˇ ㄒㄧㄤˋ
      word-resemble 像 ㄒㄧㄤˋ
      word-actually 其實 ㄑㄧˊ ㄕˊ
      word-perhaps 也許 ㄧㄝˇ ㄒㄩˇ
      word-roughly 大概 ㄉㄚˋ ㄍㄞˋ
      word-comparatively 比較 ㄅㄧˇ ㄐㄧㄠˋ
      word-even-more 更 ㄍㄥˋ
      word-special 特別 ㄊㄜˋ ㄅㄧㄝˊ
      word-more-and-more 越來越 ㄩㄝˋ ㄌㄞˊ ㄩㄝˋ
      word-originally 本來 ㄅㄣˇ ㄌㄞˊ
      word-later-on 後來 ㄏㄡˋ ㄌㄞˊ
      word-in-end 最後 ㄗㄨㄟˋ ㄏㄡˋ
      word-at-long-last 終於 ㄓㄨㄥ ㄩˊ
      word-suddenly 突然 ㄊㄨˊ ㄖㄢˊ
      word-different 不同 ㄅㄨˋ ㄊㄨㄥˊ
      word-method 方法 ㄈㄤ ㄈㄚˇ
      sentence-think-better-way 我覺得這樣比較好。 ㄨㄛˇ ㄐㄩㄝˊ ㄉㄜˊ ㄓㄜˋ ㄧㄤˋ ㄅㄧˇ ㄐㄧㄠˋ ㄏㄠˇ
      sentence-heard-shop-is-good 聽說那家店很不錯。 ㄊㄧㄥ ㄕㄨㄛ ㄋㄚˋ ㄐㄧㄚ ㄉㄧㄢˋ ㄏㄣˇ ㄅㄨˋ ㄘㄨㄛˋ
      sentence-actually-dont-know 其實我也不知道。 ㄑㄧˊ ㄕˊ ㄨㄛˇ ㄧㄝˇ ㄅㄨˋ ㄓ ㄉㄠˋ
      sentence-getting-hotter 天氣越來越熱了。 ㄊㄧㄢ ㄑㄧˋ ㄩㄝˋ ㄌㄞˊ ㄩㄝˋ ㄖㄜˋ ㄌㄜ˙
    `,
  },
] as const;
