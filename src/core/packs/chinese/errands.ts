export const ERRANDS_PACKS = [
  {
    id: 'shops',
    itemTable: `
      word-shop 店 ㄉㄧㄢˋ
      word-store 商店 ㄕㄤ ㄉㄧㄢˋ
      word-supermarket 超市 ㄔㄠ ㄕˋ
      word-convenience-store-short 超商 ㄔㄠ ㄕㄤ
      word-market 市場 ㄕˋ ㄔㄤˇ
      word-department-store 百貨公司 ㄅㄞˇ ㄏㄨㄛˋ ㄍㄨㄥ ㄙ
      word-bookshop 書店 ㄕㄨ ㄉㄧㄢˋ
      word-browse-shops 逛街 ㄍㄨㄤˋ ㄐㄧㄝ
      word-shop-online 網購 ㄨㄤˇ ㄍㄡˋ
      word-collect-order 取貨 ㄑㄩˇ ㄏㄨㄛˋ
      word-return-purchase 退貨 ㄊㄨㄟˋ ㄏㄨㄛˋ
      word-exchange 換 ㄏㄨㄢˋ
      word-choose 選 ㄒㄩㄢˇ
      word-bring 帶 ㄉㄞˋ
      word-kind 種 ㄓㄨㄥˇ
      word-different-one 別的 ㄅㄧㄝˊ ㄉㄜ˙
      word-sold-out 賣完 ㄇㄞˋ ㄨㄢˊ
      word-open-door 開門 ㄎㄞ ㄇㄣˊ
      word-close-door 關門 ㄍㄨㄢ ㄇㄣˊ
      word-shop-greeting 歡迎光臨 ㄏㄨㄢ ㄧㄥˊ ㄍㄨㄤ ㄌㄧㄣˊ
      sentence-just-looking-thanks 我看看就好，謝謝。 ㄨㄛˇ ㄎㄢˋ ㄎㄢˋ ㄐㄧㄡˋ ㄏㄠˇ ㄒㄧㄝˋ ㄒㄧㄝ˙
      sentence-what-time-close 你們幾點關門？ ㄋㄧˇ ㄇㄣ˙ ㄐㄧˇ ㄉㄧㄢˇ ㄍㄨㄢ ㄇㄣˊ
      sentence-collect-order 你好，我要取貨。 ㄋㄧˇ ㄏㄠˇ ㄨㄛˇ ㄧㄠˋ ㄑㄩˇ ㄏㄨㄛˋ
      sentence-sorry-sold-out 不好意思，已經賣完了。 ㄅㄨˋ ㄏㄠˇ ㄧˋ ㄙ ㄧˇ ㄐㄧㄥ ㄇㄞˋ ㄨㄢˊ ㄌㄜ˙
    `,
  },
  {
    id: 'clothes',
    itemTable: `
      word-clothes 衣服 ㄧ ㄈㄨˊ
      word-trousers 褲子 ㄎㄨˋ ㄗ˙
      word-skirt 裙子 ㄑㄩㄣˊ ㄗ˙
      word-jacket 外套 ㄨㄞˋ ㄊㄠˋ
      word-shirt 襯衫 ㄔㄣˋ ㄕㄢ
      word-jumper 毛衣 ㄇㄠˊ ㄧ
      word-shoes 鞋子 ㄒㄧㄝˊ ㄗ˙
      word-socks 襪子 ㄨㄚˋ ㄗ˙
      word-hat 帽子 ㄇㄠˋ ㄗ˙
      word-glasses 眼鏡 ㄧㄢˇ ㄐㄧㄥˋ
      word-wristwatch 手錶 ㄕㄡˇ ㄅㄧㄠˇ
      word-backpack 背包 ㄅㄟ ㄅㄠ
      word-handbag 皮包 ㄆㄧˊ ㄅㄠ
      word-pocket 口袋 ㄎㄡˇ ㄉㄞˋ
      word-wear-clothes 穿 ㄔㄨㄢ
      word-wear-accessory 戴 ㄉㄞˋ
      word-take-off 脫 ㄊㄨㄛ
      word-try-on 試穿 ㄕˋ ㄔㄨㄢ
      word-measure-clothes 件 ㄐㄧㄢˋ
      word-pair-of 雙 ㄕㄨㄤ
      sentence-try-on 這件可以試穿嗎？ ㄓㄜˋ ㄐㄧㄢˋ ㄎㄜˇ ㄧˇ ㄕˋ ㄔㄨㄢ ㄇㄚ˙
      sentence-bigger-one 有沒有大一點的？ ㄧㄡˇ ㄇㄟˊ ㄧㄡˇ ㄉㄚˋ ㄧ ㄉㄧㄢˇ ㄉㄜ˙
      sentence-comfortable-shoes 這雙鞋子很好穿。 ㄓㄜˋ ㄕㄨㄤ ㄒㄧㄝˊ ㄗ˙ ㄏㄣˇ ㄏㄠˇ ㄔㄨㄢ
      sentence-cold-wrap-up 天氣冷，多穿一點。 ㄊㄧㄢ ㄑㄧˋ ㄌㄥˇ ㄉㄨㄛ ㄔㄨㄢ ㄧ ㄉㄧㄢˇ
    `,
  },
  {
    id: 'colours',
    itemTable: `
      word-colour 顏色 ㄧㄢˊ ㄙㄜˋ
      word-red 紅色 ㄏㄨㄥˊ ㄙㄜˋ
      word-white 白色 ㄅㄞˊ ㄙㄜˋ
      word-black 黑色 ㄏㄟ ㄙㄜˋ
      word-yellow 黃色 ㄏㄨㄤˊ ㄙㄜˋ
      word-blue 藍色 ㄌㄢˊ ㄙㄜˋ
      word-green 綠色 ㄌㄩˋ ㄙㄜˋ
      word-purple 紫色 ㄗˇ ㄙㄜˋ
      word-grey 灰色 ㄏㄨㄟ ㄙㄜˋ
      word-pink 粉紅色 ㄈㄣˇ ㄏㄨㄥˊ ㄙㄜˋ
      word-brown 咖啡色 ㄎㄚ ㄈㄟ ㄙㄜˋ
      word-deep 深 ㄕㄣ
      word-shallow 淺 ㄑㄧㄢˇ
      word-bright 亮 ㄌㄧㄤˋ
      word-round 圓 ㄩㄢˊ
      word-heavy 重 ㄓㄨㄥˋ
      word-lightweight 輕 ㄑㄧㄥ
      word-wide 寬 ㄎㄨㄢ
      word-narrow 窄 ㄓㄞˇ
      word-thick 厚 ㄏㄡˋ
      sentence-other-colours 有別的顏色嗎？ ㄧㄡˇ ㄅㄧㄝˊ ㄉㄜ˙ ㄧㄢˊ ㄙㄜˋ ㄇㄚ˙
      sentence-blue-best 我最喜歡藍色。 ㄨㄛˇ ㄗㄨㄟˋ ㄒㄧˇ ㄏㄨㄢ ㄌㄢˊ ㄙㄜˋ
      sentence-backpack-too-heavy 這個背包太重了。 ㄓㄜˋ ㄍㄜ˙ ㄅㄟ ㄅㄠ ㄊㄞˋ ㄓㄨㄥˋ ㄌㄜ˙
      sentence-white-looks-better 白色的比較好看。 ㄅㄞˊ ㄙㄜˋ ㄉㄜ˙ ㄅㄧˇ ㄐㄧㄠˋ ㄏㄠˇ ㄎㄢˋ
    `,
  },
  {
    id: 'paperwork',
    itemTable: `
      word-post 寄 ㄐㄧˋ
      word-letter 信 ㄒㄧㄣˋ
      word-envelope 信封 ㄒㄧㄣˋ ㄈㄥ
      word-postage-stamp 郵票 ㄧㄡˊ ㄆㄧㄠˋ
      word-postcard 明信片 ㄇㄧㄥˊ ㄒㄧㄣˋ ㄆㄧㄢˋ
      word-parcel 包裹 ㄅㄠ ㄍㄨㄛˇ
      word-address 地址 ㄉㄧˋ ㄓˇ
      word-open-account 開戶 ㄎㄞ ㄏㄨˋ
      word-withdraw-money 領錢 ㄌㄧㄥˇ ㄑㄧㄢˊ
      word-save-money 存錢 ㄘㄨㄣˊ ㄑㄧㄢˊ
      word-transfer-money 轉帳 ㄓㄨㄢˇ ㄓㄤˋ
      word-apply-for 申請 ㄕㄣ ㄑㄧㄥˇ
      word-fill-in 填 ㄊㄧㄢˊ
      word-form 表格 ㄅㄧㄠˇ ㄍㄜˊ
      word-sign 簽名 ㄑㄧㄢ ㄇㄧㄥˊ
      word-name-seal 印章 ㄧㄣˋ ㄓㄤ
      word-visa 簽證 ㄑㄧㄢ ㄓㄥˋ
      word-resident-certificate 居留證 ㄐㄩ ㄌㄧㄡˊ ㄓㄥˋ
      word-police 警察 ㄐㄧㄥˇ ㄔㄚˊ
      word-go-missing 不見 ㄅㄨˋ ㄐㄧㄢˋ
      sentence-send-parcel-japan 我想寄包裹到日本。 ㄨㄛˇ ㄒㄧㄤˇ ㄐㄧˋ ㄅㄠ ㄍㄨㄛˇ ㄉㄠˋ ㄖˋ ㄅㄣˇ
      sentence-sign-here 請在這裡簽名。 ㄑㄧㄥˇ ㄗㄞˋ ㄓㄜˋ ㄌㄧˇ ㄑㄧㄢ ㄇㄧㄥˊ
      sentence-apply-resident-certificate 我要申請居留證。 ㄨㄛˇ ㄧㄠˋ ㄕㄣ ㄑㄧㄥˇ ㄐㄩ ㄌㄧㄡˊ ㄓㄥˋ
      sentence-wallet-missing 我的錢包不見了。 ㄨㄛˇ ㄉㄜ˙ ㄑㄧㄢˊ ㄅㄠ ㄅㄨˋ ㄐㄧㄢˋ ㄌㄜ˙
    `,
  },
] as const;
