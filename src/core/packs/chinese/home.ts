export const HOME_PACKS = [
  {
    id: 'renting',
    itemTable: `
      word-hire 租 ㄗㄨ
      word-house 房子 ㄈㄤˊ ㄗ˙
      word-room 房間 ㄈㄤˊ ㄐㄧㄢ
      word-landlord 房東 ㄈㄤˊ ㄉㄨㄥ
      word-flatmate 室友 ㄕˋ ㄧㄡˇ
      word-walk-up-flat 公寓 ㄍㄨㄥ ㄩˋ
      word-high-rise-building 大樓 ㄉㄚˋ ㄌㄡˊ
      word-studio 套房 ㄊㄠˋ ㄈㄤˊ
      word-shared-bathroom-room 雅房 ㄧㄚˇ ㄈㄤˊ
      word-deposit 押金 ㄧㄚ ㄐㄧㄣ
      word-contract 合約 ㄏㄜˊ ㄩㄝ
      word-utility-bills 水電費 ㄕㄨㄟˇ ㄉㄧㄢˋ ㄈㄟˋ
      word-building-management-fee 管理費 ㄍㄨㄢˇ ㄌㄧˇ ㄈㄟˋ
      word-ping 坪 ㄆㄧㄥˊ
      word-storey 樓 ㄌㄡˊ
      word-lift 電梯 ㄉㄧㄢˋ ㄊㄧ
      word-stairs 樓梯 ㄌㄡˊ ㄊㄧ
      word-move-house 搬家 ㄅㄢ ㄐㄧㄚ
      word-neighbour 鄰居 ㄌㄧㄣˊ ㄐㄩ
      word-quiet 安靜 ㄢ ㄐㄧㄥˋ
      sentence-rent-studio 我想租一間套房。 ㄨㄛˇ ㄒㄧㄤˇ ㄗㄨ ㄧ ㄐㄧㄢ ㄊㄠˋ ㄈㄤˊ
      sentence-rent-includes-bills 房租有包水電嗎？ ㄈㄤˊ ㄗㄨ ㄧㄡˇ ㄅㄠ ㄕㄨㄟˇ ㄉㄧㄢˋ ㄇㄚ˙
      sentence-when-see-place 什麼時候可以看房子？ ㄕㄣˊ ㄇㄜ˙ ㄕˊ ㄏㄡˋ ㄎㄜˇ ㄧˇ ㄎㄢˋ ㄈㄤˊ ㄗ˙
      sentence-deposit-two-months 押金是兩個月的房租。 ㄧㄚ ㄐㄧㄣ ㄕˋ ㄌㄧㄤˇ ㄍㄜ˙ ㄩㄝˋ ㄉㄜ˙ ㄈㄤˊ ㄗㄨ
    `,
  },
  {
    id: 'rooms',
    itemTable: `
      word-living-room 客廳 ㄎㄜˋ ㄊㄧㄥ
      word-kitchen 廚房 ㄔㄨˊ ㄈㄤˊ
      word-bedroom 臥室 ㄨㄛˋ ㄕˋ
      word-bathroom 浴室 ㄩˋ ㄕˋ
      word-washroom 洗手間 ㄒㄧˇ ㄕㄡˇ ㄐㄧㄢ
      word-balcony 陽台 ㄧㄤˊ ㄊㄞˊ
      word-door 門 ㄇㄣˊ
      word-window 窗戶 ㄔㄨㄤ ㄏㄨˋ
      word-wall 牆 ㄑㄧㄤˊ
      word-furniture 家具 ㄐㄧㄚ ㄐㄩˋ
      word-table 桌子 ㄓㄨㄛ ㄗ˙
      word-chair 椅子 ㄧˇ ㄗ˙
      word-sofa 沙發 ㄕㄚ ㄈㄚ
      word-bed 床 ㄔㄨㄤˊ
      word-wardrobe 衣櫃 ㄧ ㄍㄨㄟˋ
      word-lamp 燈 ㄉㄥ
      word-television 電視 ㄉㄧㄢˋ ㄕˋ
      word-fridge 冰箱 ㄅㄧㄥ ㄒㄧㄤ
      word-air-conditioning 冷氣 ㄌㄥˇ ㄑㄧˋ
      word-key 鑰匙 ㄧㄠˋ ㄕ˙
      sentence-forgot-keys 我忘了帶鑰匙。 ㄨㄛˇ ㄨㄤˋ ㄌㄜ˙ ㄉㄞˋ ㄧㄠˋ ㄕ˙
      sentence-air-conditioning-off 出門記得關冷氣。 ㄔㄨ ㄇㄣˊ ㄐㄧˋ ㄉㄜˊ ㄍㄨㄢ ㄌㄥˇ ㄑㄧˋ
      sentence-drinks-fridge 飲料在冰箱裡。 ㄧㄣˇ ㄌㄧㄠˋ ㄗㄞˋ ㄅㄧㄥ ㄒㄧㄤ ㄌㄧˇ
      sentence-use-washroom 可以借一下洗手間嗎？ ㄎㄜˇ ㄧˇ ㄐㄧㄝˋ ㄧ ㄒㄧㄚˋ ㄒㄧˇ ㄕㄡˇ ㄐㄧㄢ ㄇㄚ˙
    `,
  },
  {
    id: 'chores',
    itemTable: `
      word-rubbish 垃圾 ㄌㄜˋ ㄙㄜˋ
      word-recycling 回收 ㄏㄨㄟˊ ㄕㄡ
      word-food-waste 廚餘 ㄔㄨˊ ㄩˊ
      word-throw-away 丟 ㄉㄧㄡ
      word-do-cleaning 打掃 ㄉㄚˇ ㄙㄠˇ
      word-tidy-up 整理 ㄓㄥˇ ㄌㄧˇ
      word-wash 洗 ㄒㄧˇ
      word-washing-machine 洗衣機 ㄒㄧˇ ㄧ ㄐㄧ
      word-wipe 擦 ㄘㄚ
      word-clean 乾淨 ㄍㄢ ㄐㄧㄥˋ
      word-dirty 髒 ㄗㄤ
      word-messy 亂 ㄌㄨㄢˋ
      word-noisy 吵 ㄔㄠˇ
      word-bad 壞 ㄏㄨㄞˋ
      word-repair 修理 ㄒㄧㄡ ㄌㄧˇ
      word-leak 漏水 ㄌㄡˋ ㄕㄨㄟˇ
      word-power-cut 停電 ㄊㄧㄥˊ ㄉㄧㄢˋ
      word-water-heater 熱水器 ㄖㄜˋ ㄕㄨㄟˇ ㄑㄧˋ
      word-mosquito 蚊子 ㄨㄣˊ ㄗ˙
      word-cockroach 蟑螂 ㄓㄤ ㄌㄤˊ
      sentence-rubbish-truck 垃圾車幾點來？ ㄌㄜˋ ㄙㄜˋ ㄔㄜ ㄐㄧˇ ㄉㄧㄢˇ ㄌㄞˊ
      sentence-water-heater-broken 熱水器壞了，可以找人來修嗎？ ㄖㄜˋ ㄕㄨㄟˇ ㄑㄧˋ ㄏㄨㄞˋ ㄌㄜ˙ ㄎㄜˇ ㄧˇ ㄓㄠˇ ㄖㄣˊ ㄌㄞˊ ㄒㄧㄡ ㄇㄚ˙
      sentence-bathroom-leaking 浴室在漏水。 ㄩˋ ㄕˋ ㄗㄞˋ ㄌㄡˋ ㄕㄨㄟˇ
      sentence-clean-room 我週末要打掃房間。 ㄨㄛˇ ㄓㄡ ㄇㄛˋ ㄧㄠˋ ㄉㄚˇ ㄙㄠˇ ㄈㄤˊ ㄐㄧㄢ
    `,
  },
  {
    id: 'routine',
    itemTable: `
      word-get-up 起床 ㄑㄧˇ ㄔㄨㄤˊ
      word-sleep 睡覺 ㄕㄨㄟˋ ㄐㄧㄠˋ
      word-wake 醒 ㄒㄧㄥˇ
      word-alarm-clock 鬧鐘 ㄋㄠˋ ㄓㄨㄥ
      word-brush-teeth 刷牙 ㄕㄨㄚ ㄧㄚˊ
      word-take-shower 洗澡 ㄒㄧˇ ㄗㄠˇ
      word-rest 休息 ㄒㄧㄡ ㄒㄧˊ
      word-stay-up-late 熬夜 ㄠˊ ㄧㄝˋ
      word-habit 習慣 ㄒㄧˊ ㄍㄨㄢˋ
      word-daily-life 生活 ㄕㄥ ㄏㄨㄛˊ
      word-towel 毛巾 ㄇㄠˊ ㄐㄧㄣ
      word-toothbrush 牙刷 ㄧㄚˊ ㄕㄨㄚ
      word-toilet-paper 衛生紙 ㄨㄟˋ ㄕㄥ ㄓˇ
      word-mirror 鏡子 ㄐㄧㄥˋ ㄗ˙
      word-mug 杯子 ㄅㄟ ㄗ˙
      word-slippers 拖鞋 ㄊㄨㄛ ㄒㄧㄝˊ
      word-quilt 棉被 ㄇㄧㄢˊ ㄅㄟˋ
      word-switch-on 打開 ㄉㄚˇ ㄎㄞ
      word-close 關 ㄍㄨㄢ
      word-prepare 準備 ㄓㄨㄣˇ ㄅㄟˋ
      sentence-up-at-seven 我每天七點起床。 ㄨㄛˇ ㄇㄟˇ ㄊㄧㄢ ㄑㄧ ㄉㄧㄢˇ ㄑㄧˇ ㄔㄨㄤˊ
      sentence-off-to-shower 我先去洗澡。 ㄨㄛˇ ㄒㄧㄢ ㄑㄩˋ ㄒㄧˇ ㄗㄠˇ
      sentence-rest-early 早點休息，不要熬夜。 ㄗㄠˇ ㄉㄧㄢˇ ㄒㄧㄡ ㄒㄧˊ ㄅㄨˋ ㄧㄠˋ ㄠˊ ㄧㄝˋ
      sentence-used-life-here 你習慣這裡的生活了嗎？ ㄋㄧˇ ㄒㄧˊ ㄍㄨㄢˋ ㄓㄜˋ ㄌㄧˇ ㄉㄜ˙ ㄕㄥ ㄏㄨㄛˊ ㄌㄜ˙ ㄇㄚ˙
    `,
  },
] as const;
