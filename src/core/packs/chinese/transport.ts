export const TRANSPORT_PACKS = [
  {
    id: 'trains-and-buses',
    itemTable: `
      word-vehicle 車 ㄔㄜ
      word-train 火車 ㄏㄨㄛˇ ㄔㄜ
      word-high-speed-rail 高鐵 ㄍㄠ ㄊㄧㄝˇ
      word-intercity-coach 客運 ㄎㄜˋ ㄩㄣˋ
      word-station 車站 ㄔㄜ ㄓㄢˋ
      word-stop 站 ㄓㄢˋ
      word-platform 月台 ㄩㄝˋ ㄊㄞˊ
      word-exit 出口 ㄔㄨ ㄎㄡˇ
      word-take-transport 搭 ㄉㄚ
      word-get-off 下車 ㄒㄧㄚˋ ㄔㄜ
      word-transfer 轉車 ㄓㄨㄢˇ ㄔㄜ
      word-next-stop 下一站 ㄒㄧㄚˋ ㄧ ㄓㄢˋ
      word-last-service 末班車 ㄇㄛˋ ㄅㄢ ㄔㄜ
      word-ticket-general 票 ㄆㄧㄠˋ
      word-one-way 單程 ㄉㄢ ㄔㄥˊ
      word-round-trip 來回 ㄌㄞˊ ㄏㄨㄟˊ
      word-top-up 加值 ㄐㄧㄚ ㄓˊ
      word-priority-seat 博愛座 ㄅㄛˊ ㄞˋ ㄗㄨㄛˋ
      word-driver 司機 ㄙ ㄐㄧ
      word-traffic 交通 ㄐㄧㄠ ㄊㄨㄥ
      sentence-bus-to-main-station 這班車有到台北車站嗎？ ㄓㄜˋ ㄅㄢ ㄔㄜ ㄧㄡˇ ㄉㄠˋ ㄊㄞˊ ㄅㄟˇ ㄔㄜ ㄓㄢˋ ㄇㄚ˙
      sentence-next-stop 我下一站下車。 ㄨㄛˇ ㄒㄧㄚˋ ㄧ ㄓㄢˋ ㄒㄧㄚˋ ㄔㄜ
      sentence-top-up-card 請幫我加值兩百元。 ㄑㄧㄥˇ ㄅㄤ ㄨㄛˇ ㄐㄧㄚ ㄓˊ ㄌㄧㄤˇ ㄅㄞˇ ㄩㄢˊ
      sentence-where-change 要在哪裡轉車？ ㄧㄠˋ ㄗㄞˋ ㄋㄚˇ ㄌㄧˇ ㄓㄨㄢˇ ㄔㄜ
    `,
  },
  {
    id: 'directions',
    itemTable: `
      word-left-side 左邊 ㄗㄨㄛˇ ㄅㄧㄢ
      word-right-side 右邊 ㄧㄡˋ ㄅㄧㄢ
      word-turn-right 右轉 ㄧㄡˋ ㄓㄨㄢˇ
      word-go-straight 直走 ㄓˊ ㄗㄡˇ
      word-towards 往 ㄨㄤˇ
      word-away-from 離 ㄌㄧˊ
      word-pass-by 經過 ㄐㄧㄥ ㄍㄨㄛˋ
      word-junction 路口 ㄌㄨˋ ㄎㄡˇ
      word-main-road 馬路 ㄇㄚˇ ㄌㄨˋ
      word-street 街 ㄐㄧㄝ
      word-bridge 橋 ㄑㄧㄠˊ
      word-map 地圖 ㄉㄧˋ ㄊㄨˊ
      word-lose-way 迷路 ㄇㄧˊ ㄌㄨˋ
      word-go-on-foot 走路 ㄗㄡˇ ㄌㄨˋ
      word-this-way 這邊 ㄓㄜˋ ㄅㄧㄢ
      word-over-there 那邊 ㄋㄚˋ ㄅㄧㄢ
      word-east-side 東邊 ㄉㄨㄥ ㄅㄧㄢ
      word-west-side 西邊 ㄒㄧ ㄅㄧㄢ
      word-south 南部 ㄋㄢˊ ㄅㄨˋ
      word-north 北部 ㄅㄟˇ ㄅㄨˋ
      sentence-way-to-post-office 請問郵局怎麼走？ ㄑㄧㄥˇ ㄨㄣˋ ㄧㄡˊ ㄐㄩˊ ㄗㄣˇ ㄇㄜ˙ ㄗㄡˇ
      sentence-turn-right 下一個路口右轉。 ㄒㄧㄚˋ ㄧ ㄍㄜ˙ ㄌㄨˋ ㄎㄡˇ ㄧㄡˋ ㄓㄨㄢˇ
      sentence-how-long-on-foot 走路要多久？ ㄗㄡˇ ㄌㄨˋ ㄧㄠˋ ㄉㄨㄛ ㄐㄧㄡˇ
      sentence-think-lost 我好像迷路了。 ㄨㄛˇ ㄏㄠˇ ㄒㄧㄤˋ ㄇㄧˊ ㄌㄨˋ ㄌㄜ˙
    `,
  },
  {
    id: 'positions',
    itemTable: `
      word-up 上 ㄕㄤˋ
      word-down 下 ㄒㄧㄚˋ
      word-on-top 上面 ㄕㄤˋ ㄇㄧㄢˋ
      word-underneath 下面 ㄒㄧㄚˋ ㄇㄧㄢˋ
      word-inside 裡面 ㄌㄧˇ ㄇㄧㄢˋ
      word-outside 外面 ㄨㄞˋ ㄇㄧㄢˋ
      word-behind 後面 ㄏㄡˋ ㄇㄧㄢˋ
      word-beside 旁邊 ㄆㄤˊ ㄅㄧㄢ
      word-opposite 對面 ㄉㄨㄟˋ ㄇㄧㄢˋ
      word-in-between 中間 ㄓㄨㄥ ㄐㄧㄢ
      word-upstairs 樓上 ㄌㄡˊ ㄕㄤˋ
      word-downstairs 樓下 ㄌㄡˊ ㄒㄧㄚˋ
      word-place 地方 ㄉㄧˋ ㄈㄤ
      word-come-in 進來 ㄐㄧㄣˋ ㄌㄞˊ
      word-go-in 進去 ㄐㄧㄣˋ ㄑㄩˋ
      word-come-out 出來 ㄔㄨ ㄌㄞˊ
      word-go-out 出去 ㄔㄨ ㄑㄩˋ
      word-come-back 回來 ㄏㄨㄟˊ ㄌㄞˊ
      word-go-back 回去 ㄏㄨㄟˊ ㄑㄩˋ
      word-come-over 過來 ㄍㄨㄛˋ ㄌㄞˊ
      sentence-downstairs-place 我在你家樓下。 ㄨㄛˇ ㄗㄞˋ ㄋㄧˇ ㄐㄧㄚ ㄌㄡˊ ㄒㄧㄚˋ
      sentence-bank-opposite 銀行就在學校對面。 ㄧㄣˊ ㄏㄤˊ ㄐㄧㄡˋ ㄗㄞˋ ㄒㄩㄝˊ ㄒㄧㄠˋ ㄉㄨㄟˋ ㄇㄧㄢˋ
      sentence-when-back 你幾點回來？ ㄋㄧˇ ㄐㄧˇ ㄉㄧㄢˇ ㄏㄨㄟˊ ㄌㄞˊ
      sentence-come-in 外面很冷，快進來。 ㄨㄞˋ ㄇㄧㄢˋ ㄏㄣˇ ㄌㄥˇ ㄎㄨㄞˋ ㄐㄧㄣˋ ㄌㄞˊ
    `,
  },
  {
    id: 'on-the-road',
    itemTable: `
      word-scooter 機車 ㄐㄧ ㄔㄜ
      word-car 汽車 ㄑㄧˋ ㄔㄜ
      word-ride 騎 ㄑㄧˊ
      word-drive 開車 ㄎㄞ ㄔㄜ
      word-stop-moving 停 ㄊㄧㄥˊ
      word-car-park 停車場 ㄊㄧㄥˊ ㄔㄜ ㄔㄤˇ
      word-helmet 安全帽 ㄢ ㄑㄩㄢˊ ㄇㄠˋ
      word-driving-licence 駕照 ㄐㄧㄚˋ ㄓㄠˋ
      word-petrol-station 加油站 ㄐㄧㄚ ㄧㄡˊ ㄓㄢˋ
      word-traffic-jam 塞車 ㄙㄞ ㄔㄜ
      word-call-taxi 叫車 ㄐㄧㄠˋ ㄔㄜ
      word-give-lift 載 ㄗㄞˋ
      word-measure-vehicles 輛 ㄌㄧㄤˋ
      word-kilometre 公里 ㄍㄨㄥ ㄌㄧˇ
      word-careful 小心 ㄒㄧㄠˇ ㄒㄧㄣ
      word-pay-attention 注意 ㄓㄨˋ ㄧˋ
      word-safe 安全 ㄢ ㄑㄩㄢˊ
      word-dangerous 危險 ㄨㄟˊ ㄒㄧㄢˇ
      word-crash-into 撞 ㄓㄨㄤˋ
      word-traffic-fine 罰單 ㄈㄚˊ ㄉㄢ
      sentence-wear-helmet 騎車要戴安全帽。 ㄑㄧˊ ㄔㄜ ㄧㄠˋ ㄉㄞˋ ㄢ ㄑㄩㄢˊ ㄇㄠˋ
      sentence-stop-ahead 前面停就可以了。 ㄑㄧㄢˊ ㄇㄧㄢˋ ㄊㄧㄥˊ ㄐㄧㄡˋ ㄎㄜˇ ㄧˇ ㄌㄜ˙
      sentence-traffic-jam 路上塞車，我會晚一點到。 ㄌㄨˋ ㄕㄤˋ ㄙㄞ ㄔㄜ ㄨㄛˇ ㄏㄨㄟˋ ㄨㄢˇ ㄧ ㄉㄧㄢˇ ㄉㄠˋ
      sentence-want-lift 要不要我載你？ ㄧㄠˋ ㄅㄨˋ ㄧㄠˋ ㄨㄛˇ ㄗㄞˋ ㄋㄧˇ
    `,
  },
  {
    id: 'travel',
    itemTable: `
      word-travel 旅行 ㄌㄩˇ ㄒㄧㄥˊ
      word-aeroplane 飛機 ㄈㄟ ㄐㄧ
      word-airport 機場 ㄐㄧ ㄔㄤˇ
      word-plane-ticket 機票 ㄐㄧ ㄆㄧㄠˋ
      word-boat 船 ㄔㄨㄢˊ
      word-passport 護照 ㄏㄨˋ ㄓㄠˋ
      word-luggage 行李 ㄒㄧㄥˊ ㄌㄧˇ
      word-large-hotel 飯店 ㄈㄢˋ ㄉㄧㄢˋ
      word-small-hotel 旅館 ㄌㄩˇ ㄍㄨㄢˇ
      word-bed-and-breakfast 民宿 ㄇㄧㄣˊ ㄙㄨˋ
      word-reserve 訂 ㄉㄧㄥˋ
      word-go-abroad 出國 ㄔㄨ ㄍㄨㄛˊ
      word-depart-from 離開 ㄌㄧˊ ㄎㄞ
      word-tour 參觀 ㄘㄢ ㄍㄨㄢ
      word-scenery 風景 ㄈㄥ ㄐㄧㄥˇ
      word-taichung 台中 ㄊㄞˊ ㄓㄨㄥ
      word-tainan 台南 ㄊㄞˊ ㄋㄢˊ
      word-kaohsiung 高雄 ㄍㄠ ㄒㄩㄥˊ
      word-hualien 花蓮 ㄏㄨㄚ ㄌㄧㄢˊ
      word-intend 打算 ㄉㄚˇ ㄙㄨㄢˋ
      sentence-hualien-trip 我打算去花蓮玩三天。 ㄨㄛˇ ㄉㄚˇ ㄙㄨㄢˋ ㄑㄩˋ ㄏㄨㄚ ㄌㄧㄢˊ ㄨㄢˊ ㄙㄢ ㄊㄧㄢ
      sentence-been-to-tainan 你去過台南嗎？ ㄋㄧˇ ㄑㄩˋ ㄍㄨㄛˋ ㄊㄞˊ ㄋㄢˊ ㄇㄚ˙
      sentence-leave-luggage-here 可以寄放行李嗎？ ㄎㄜˇ ㄧˇ ㄐㄧˋ ㄈㄤˋ ㄒㄧㄥˊ ㄌㄧˇ ㄇㄚ˙
      sentence-scenery-here-beautiful 這裡的風景真美。 ㄓㄜˋ ㄌㄧˇ ㄉㄜ˙ ㄈㄥ ㄐㄧㄥˇ ㄓㄣ ㄇㄟˇ
    `,
  },
] as const;
