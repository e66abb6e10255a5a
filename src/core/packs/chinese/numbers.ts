export const NUMBERS_PACKS = [
  {
    id: 'counting',
    itemTable: `
      word-zero 零 ㄌㄧㄥˊ
      word-one 一 ㄧ
      word-two-of 兩 ㄌㄧㄤˇ
      word-five 五 ㄨˇ
      word-seven 七 ㄑㄧ
      word-nine 九 ㄐㄧㄡˇ
      word-twelve 十二 ㄕˊ ㄦˋ
      word-twenty 二十 ㄦˋ ㄕˊ
      word-thirty-eight 三十八 ㄙㄢ ㄕˊ ㄅㄚ
      word-forty-six 四十六 ㄙˋ ㄕˊ ㄌㄧㄡˋ
      word-hundred 百 ㄅㄞˇ
      word-thousand 千 ㄑㄧㄢ
      word-ten-thousand 萬 ㄨㄢˋ
      word-half 半 ㄅㄢˋ
      word-number-one 第一 ㄉㄧˋ ㄧ
      word-times 次 ㄘˋ
      word-years-old 歲 ㄙㄨㄟˋ
      word-digit 數字 ㄕㄨˋ ㄗˋ
      word-lot 很多 ㄏㄣˇ ㄉㄨㄛ
      word-more-or-less 差不多 ㄔㄚ ㄅㄨˋ ㄉㄨㄛ
      sentence-age-twenty-five 我今年二十五歲。 ㄨㄛˇ ㄐㄧㄣ ㄋㄧㄢˊ ㄦˋ ㄕˊ ㄨˇ ㄙㄨㄟˋ
      sentence-first-time-taiwan 這是我第一次來台灣。 ㄓㄜˋ ㄕˋ ㄨㄛˇ ㄉㄧˋ ㄧ ㄘˋ ㄌㄞˊ ㄊㄞˊ ㄨㄢ
      sentence-phone-number 你的電話號碼是幾號？ ㄋㄧˇ ㄉㄜ˙ ㄉㄧㄢˋ ㄏㄨㄚˋ ㄏㄠˋ ㄇㄚˇ ㄕˋ ㄐㄧˇ ㄏㄠˋ
      sentence-four-people-family 我家有四個人。 ㄨㄛˇ ㄐㄧㄚ ㄧㄡˇ ㄙˋ ㄍㄜ˙ ㄖㄣˊ
    `,
  },
  {
    id: 'clock',
    itemTable: `
      word-time 時間 ㄕˊ ㄐㄧㄢ
      word-now 現在 ㄒㄧㄢˋ ㄗㄞˋ
      word-what-time 幾點 ㄐㄧˇ ㄉㄧㄢˇ
      word-oclock 點 ㄉㄧㄢˇ
      word-minutes-past 分 ㄈㄣ
      word-minute 分鐘 ㄈㄣ ㄓㄨㄥ
      word-hour 小時 ㄒㄧㄠˇ ㄕˊ
      word-second 秒 ㄇㄧㄠˇ
      word-early-morning 早上 ㄗㄠˇ ㄕㄤˋ
      word-late-morning 上午 ㄕㄤˋ ㄨˇ
      word-noon 中午 ㄓㄨㄥ ㄨˇ
      word-afternoon 下午 ㄒㄧㄚˋ ㄨˇ
      word-evening 晚上 ㄨㄢˇ ㄕㄤˋ
      word-middle-of-night 半夜 ㄅㄢˋ ㄧㄝˋ
      word-time-when 時候 ㄕˊ ㄏㄡˋ
      word-before 以前 ㄧˇ ㄑㄧㄢˊ
      word-after 以後 ㄧˇ ㄏㄡˋ
      word-just-now 剛剛 ㄍㄤ ㄍㄤ
      word-long-time 久 ㄐㄧㄡˇ
      word-on-time 準時 ㄓㄨㄣˇ ㄕˊ
      sentence-what-time 現在幾點？ ㄒㄧㄢˋ ㄗㄞˋ ㄐㄧˇ ㄉㄧㄢˇ
      sentence-half-past-three 下午三點半見。 ㄒㄧㄚˋ ㄨˇ ㄙㄢ ㄉㄧㄢˇ ㄅㄢˋ ㄐㄧㄢˋ
      sentence-five-more-minutes 再給我五分鐘。 ㄗㄞˋ ㄍㄟˇ ㄨㄛˇ ㄨˇ ㄈㄣ ㄓㄨㄥ
      sentence-waited-hour 我等了一個小時。 ㄨㄛˇ ㄉㄥˇ ㄌㄜ˙ ㄧ ㄍㄜ˙ ㄒㄧㄠˇ ㄕˊ
    `,
  },
  {
    id: 'week',
    itemTable: `
      word-week 星期 ㄒㄧㄥ ㄑㄧˊ
      word-week-spoken 禮拜 ㄌㄧˇ ㄅㄞˋ
      word-monday 星期一 ㄒㄧㄥ ㄑㄧˊ ㄧ
      word-wednesday 星期三 ㄒㄧㄥ ㄑㄧˊ ㄙㄢ
      word-thursday 星期四 ㄒㄧㄥ ㄑㄧˊ ㄙˋ
      word-friday 星期五 ㄒㄧㄥ ㄑㄧˊ ㄨˇ
      word-saturday 星期六 ㄒㄧㄥ ㄑㄧˊ ㄌㄧㄡˋ
      word-sunday 星期天 ㄒㄧㄥ ㄑㄧˊ ㄊㄧㄢ
      word-sunday-written 星期日 ㄒㄧㄥ ㄑㄧˊ ㄖˋ
      word-last-week 上週 ㄕㄤˋ ㄓㄡ
      word-next-week 下週 ㄒㄧㄚˋ ㄓㄡ
      word-day 天 ㄊㄧㄢ
      word-yesterday 昨天 ㄗㄨㄛˊ ㄊㄧㄢ
      word-day-before-yesterday 前天 ㄑㄧㄢˊ ㄊㄧㄢ
      word-day-after-tomorrow 後天 ㄏㄡˋ ㄊㄧㄢ
      word-every-day 每天 ㄇㄟˇ ㄊㄧㄢ
      word-weekday 平日 ㄆㄧㄥˊ ㄖˋ
      word-non-working-day 假日 ㄐㄧㄚˋ ㄖˋ
      word-daytime 白天 ㄅㄞˊ ㄊㄧㄢ
      word-tonight 今晚 ㄐㄧㄣ ㄨㄢˇ
      sentence-what-day-today 今天星期幾？ ㄐㄧㄣ ㄊㄧㄢ ㄒㄧㄥ ㄑㄧˊ ㄐㄧˇ
      sentence-friday-evening-work 禮拜五晚上可以嗎？ ㄌㄧˇ ㄅㄞˋ ㄨˇ ㄨㄢˇ ㄕㄤˋ ㄎㄜˇ ㄧˇ ㄇㄚ˙
      sentence-practise-daily 我每天都練習打字。 ㄨㄛˇ ㄇㄟˇ ㄊㄧㄢ ㄉㄡ ㄌㄧㄢˋ ㄒㄧˊ ㄉㄚˇ ㄗˋ
      sentence-where-go-yesterday 你昨天去哪裡了？ ㄋㄧˇ ㄗㄨㄛˊ ㄊㄧㄢ ㄑㄩˋ ㄋㄚˇ ㄌㄧˇ ㄌㄜ˙
    `,
  },
  {
    id: 'calendar',
    itemTable: `
      word-year 年 ㄋㄧㄢˊ
      word-this-year 今年 ㄐㄧㄣ ㄋㄧㄢˊ
      word-last-year 去年 ㄑㄩˋ ㄋㄧㄢˊ
      word-next-year 明年 ㄇㄧㄥˊ ㄋㄧㄢˊ
      word-january 一月 ㄧ ㄩㄝˋ
      word-june 六月 ㄌㄧㄡˋ ㄩㄝˋ
      word-october 十月 ㄕˊ ㄩㄝˋ
      word-this-month 這個月 ㄓㄜˋ ㄍㄜ˙ ㄩㄝˋ
      word-last-month 上個月 ㄕㄤˋ ㄍㄜ˙ ㄩㄝˋ
      word-next-month 下個月 ㄒㄧㄚˋ ㄍㄜ˙ ㄩㄝˋ
      word-day-of-month 號 ㄏㄠˋ
      word-date 日期 ㄖˋ ㄑㄧˊ
      word-recently 最近 ㄗㄨㄟˋ ㄐㄧㄣˋ
      word-last-time 上次 ㄕㄤˋ ㄘˋ
      word-often 常常 ㄔㄤˊ ㄔㄤˊ
      word-sometimes 有時候 ㄧㄡˇ ㄕˊ ㄏㄡˋ
      word-usually 平常 ㄆㄧㄥˊ ㄔㄤˊ
      word-always 總是 ㄗㄨㄥˇ ㄕˋ
      word-begin 開始 ㄎㄞ ㄕˇ
      word-end 結束 ㄐㄧㄝˊ ㄕㄨˋ
      sentence-when-birthday 你的生日是幾月幾號？ ㄋㄧˇ ㄉㄜ˙ ㄕㄥ ㄖˋ ㄕˋ ㄐㄧˇ ㄩㄝˋ ㄐㄧˇ ㄏㄠˋ
      sentence-leaving-next-month 我下個月要回國。 ㄨㄛˇ ㄒㄧㄚˋ ㄍㄜ˙ ㄩㄝˋ ㄧㄠˋ ㄏㄨㄟˊ ㄍㄨㄛˊ
      sentence-taiwan-half-year 我來台灣半年了。 ㄨㄛˇ ㄌㄞˊ ㄊㄞˊ ㄨㄢ ㄅㄢˋ ㄋㄧㄢˊ ㄌㄜ˙
      sentence-long-time-no-see 好久不見，最近好嗎？ ㄏㄠˇ ㄐㄧㄡˇ ㄅㄨˋ ㄐㄧㄢˋ ㄗㄨㄟˋ ㄐㄧㄣˋ ㄏㄠˇ ㄇㄚ˙
    `,
  },
  {
    id: 'prices',
    itemTable: `
      word-dollar-spoken 塊 ㄎㄨㄞˋ
      word-dollar-written 元 ㄩㄢˊ
      word-taiwan-dollars 台幣 ㄊㄞˊ ㄅㄧˋ
      word-price 價錢 ㄐㄧㄚˋ ㄑㄧㄢˊ
      word-altogether 一共 ㄧ ㄍㄨㄥˋ
      word-pay 付錢 ㄈㄨˋ ㄑㄧㄢˊ
      word-cash 現金 ㄒㄧㄢˋ ㄐㄧㄣ
      word-small-change 零錢 ㄌㄧㄥˊ ㄑㄧㄢˊ
      word-give-change 找錢 ㄓㄠˇ ㄑㄧㄢˊ
      word-credit-card 信用卡 ㄒㄧㄣˋ ㄩㄥˋ ㄎㄚˇ
      word-free-of-charge 免費 ㄇㄧㄢˇ ㄈㄟˋ
      word-special-offer 特價 ㄊㄜˋ ㄐㄧㄚˋ
      word-discount 打折 ㄉㄚˇ ㄓㄜˊ
      word-good-value 划算 ㄏㄨㄚˊ ㄙㄨㄢˋ
      word-calculate 算 ㄙㄨㄢˋ
      word-member 會員 ㄏㄨㄟˋ ㄩㄢˊ
      word-e-receipt-barcode 載具 ㄗㄞˋ ㄐㄩˋ
      word-proof-of-payment 收據 ㄕㄡ ㄐㄩˋ
      word-wallet 錢包 ㄑㄧㄢˊ ㄅㄠ
      word-enough 夠 ㄍㄡˋ
      sentence-total-price 一共三百五十元。 ㄧ ㄍㄨㄥˋ ㄙㄢ ㄅㄞˇ ㄨˇ ㄕˊ ㄩㄢˊ
      sentence-only-take-cash 我們只收現金。 ㄨㄛˇ ㄇㄣ˙ ㄓˇ ㄕㄡ ㄒㄧㄢˋ ㄐㄧㄣ
      sentence-make-little-cheaper 可以算便宜一點嗎？ ㄎㄜˇ ㄧˇ ㄙㄨㄢˋ ㄆㄧㄢˊ ㄧˊ ㄧ ㄉㄧㄢˇ ㄇㄚ˙
      sentence-not-enough-money 我身上的錢不夠。 ㄨㄛˇ ㄕㄣ ㄕㄤˋ ㄉㄜ˙ ㄑㄧㄢˊ ㄅㄨˋ ㄍㄡˋ
    `,
  },
] as const;
