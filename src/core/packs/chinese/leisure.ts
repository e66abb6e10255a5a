export const LEISURE_PACKS = [
  {
    id: 'weather',
    itemTable: `
      word-weather 天氣 ㄊㄧㄢ ㄑㄧˋ
      word-sun 太陽 ㄊㄞˋ ㄧㄤˊ
      word-sunny-day 晴天 ㄑㄧㄥˊ ㄊㄧㄢ
      word-overcast-day 陰天 ㄧㄣ ㄊㄧㄢ
      word-cloud 雲 ㄩㄣˊ
      word-wind 風 ㄈㄥ
      word-umbrella 雨傘 ㄩˇ ㄙㄢˇ
      word-raincoat 雨衣 ㄩˇ ㄧ
      word-snow 下雪 ㄒㄧㄚˋ ㄒㄩㄝˇ
      word-typhoon 颱風 ㄊㄞˊ ㄈㄥ
      word-earthquake 地震 ㄉㄧˋ ㄓㄣˋ
      word-pleasantly-cool 涼快 ㄌㄧㄤˊ ㄎㄨㄞˋ
      word-warm 溫暖 ㄨㄣ ㄋㄨㄢˇ
      word-humid 潮濕 ㄔㄠˊ ㄕ
      word-degrees 度 ㄉㄨˋ
      word-season 季節 ㄐㄧˋ ㄐㄧㄝˊ
      word-spring 春天 ㄔㄨㄣ ㄊㄧㄢ
      word-summer 夏天 ㄒㄧㄚˋ ㄊㄧㄢ
      word-autumn 秋天 ㄑㄧㄡ ㄊㄧㄢ
      word-winter 冬天 ㄉㄨㄥ ㄊㄧㄢ
      sentence-weather-lovely-today 今天天氣真好。 ㄐㄧㄣ ㄊㄧㄢ ㄊㄧㄢ ㄑㄧˋ ㄓㄣ ㄏㄠˇ
      sentence-typhoon-day-off 明天會放颱風假嗎？ ㄇㄧㄥˊ ㄊㄧㄢ ㄏㄨㄟˋ ㄈㄤˋ ㄊㄞˊ ㄈㄥ ㄐㄧㄚˋ ㄇㄚ˙
      sentence-earthquake 剛剛有地震，你還好嗎？ ㄍㄤ ㄍㄤ ㄧㄡˇ ㄉㄧˋ ㄓㄣˋ ㄋㄧˇ ㄏㄞˊ ㄏㄠˇ ㄇㄚ˙
      sentence-often-rains-taipei 台北的冬天常常下雨。 ㄊㄞˊ ㄅㄟˇ ㄉㄜ˙ ㄉㄨㄥ ㄊㄧㄢ ㄔㄤˊ ㄔㄤˊ ㄒㄧㄚˋ ㄩˇ
    `,
  },
  {
    id: 'hobbies',
    itemTable: `
      word-interest 興趣 ㄒㄧㄥˋ ㄑㄩˋ
      word-film 電影 ㄉㄧㄢˋ ㄧㄥˇ
      word-cinema 電影院 ㄉㄧㄢˋ ㄧㄥˇ ㄩㄢˋ
      word-music 音樂 ㄧㄣ ㄩㄝˋ
      word-sing 唱歌 ㄔㄤˋ ㄍㄜ
      word-dance 跳舞 ㄊㄧㄠˋ ㄨˇ
      word-draw-pictures 畫畫 ㄏㄨㄚˋ ㄏㄨㄚˋ
      word-read-books 看書 ㄎㄢˋ ㄕㄨ
      word-novel 小說 ㄒㄧㄠˇ ㄕㄨㄛ
      word-comics 漫畫 ㄇㄢˋ ㄏㄨㄚˋ
      word-newspaper 報紙 ㄅㄠˋ ㄓˇ
      word-news 新聞 ㄒㄧㄣ ㄨㄣˊ
      word-programme 節目 ㄐㄧㄝˊ ㄇㄨˋ
      word-game 遊戲 ㄧㄡˊ ㄒㄧˋ
      word-story 故事 ㄍㄨˋ ㄕˋ
      word-piano 鋼琴 ㄍㄤ ㄑㄧㄣˊ
      word-guitar 吉他 ㄐㄧˊ ㄊㄚ
      word-sound 聲音 ㄕㄥ ㄧㄣ
      word-nice-to-listen-to 好聽 ㄏㄠˇ ㄊㄧㄥ
      word-fun 好玩 ㄏㄠˇ ㄨㄢˊ
      sentence-free-time 你平常喜歡做什麼？ ㄋㄧˇ ㄆㄧㄥˊ ㄔㄤˊ ㄒㄧˇ ㄏㄨㄢ ㄗㄨㄛˋ ㄕㄣˊ ㄇㄜ˙
      sentence-see-a-film 要不要一起去看電影？ ㄧㄠˋ ㄅㄨˋ ㄧㄠˋ ㄧ ㄑㄧˇ ㄑㄩˋ ㄎㄢˋ ㄉㄧㄢˋ ㄧㄥˇ
      sentence-song-lovely 這首歌很好聽。 ㄓㄜˋ ㄕㄡˇ ㄍㄜ ㄏㄣˇ ㄏㄠˇ ㄊㄧㄥ
      sentence-sings-well 她唱歌唱得很好。 ㄊㄚ ㄔㄤˋ ㄍㄜ ㄔㄤˋ ㄉㄜ˙ ㄏㄣˇ ㄏㄠˇ
    `,
  },
  {
    id: 'sports',
    itemTable: `
      word-sport 運動 ㄩㄣˋ ㄉㄨㄥˋ
      word-go-running 跑步 ㄆㄠˇ ㄅㄨˋ
      word-take-stroll 散步 ㄙㄢˋ ㄅㄨˋ
      word-swim 游泳 ㄧㄡˊ ㄩㄥˇ
      word-swimming-pool 游泳池 ㄧㄡˊ ㄩㄥˇ ㄔˊ
      word-go-hiking 爬山 ㄆㄚˊ ㄕㄢ
      word-go-camping 露營 ㄌㄨˋ ㄧㄥˊ
      word-surf 衝浪 ㄔㄨㄥ ㄌㄤˋ
      word-gym 健身房 ㄐㄧㄢˋ ㄕㄣ ㄈㄤˊ
      word-ball 球 ㄑㄧㄡˊ
      word-play-ball-game 打球 ㄉㄚˇ ㄑㄧㄡˊ
      word-basketball 籃球 ㄌㄢˊ ㄑㄧㄡˊ
      word-baseball 棒球 ㄅㄤˋ ㄑㄧㄡˊ
      word-football 足球 ㄗㄨˊ ㄑㄧㄡˊ
      word-tennis 網球 ㄨㄤˇ ㄑㄧㄡˊ
      word-kick 踢 ㄊㄧ
      word-match 比賽 ㄅㄧˇ ㄙㄞˋ
      word-team 隊 ㄉㄨㄟˋ
      word-win 贏 ㄧㄥˊ
      word-lose 輸 ㄕㄨ
      sentence-what-sports 你喜歡什麼運動？ ㄋㄧˇ ㄒㄧˇ ㄏㄨㄢ ㄕㄣˊ ㄇㄜ˙ ㄩㄣˋ ㄉㄨㄥˋ
      sentence-cant-swim 我不會游泳。 ㄨㄛˇ ㄅㄨˋ ㄏㄨㄟˋ ㄧㄡˊ ㄩㄥˇ
      sentence-walk-after-meal 吃完飯去散步吧。 ㄔ ㄨㄢˊ ㄈㄢˋ ㄑㄩˋ ㄙㄢˋ ㄅㄨˋ ㄅㄚ˙
      sentence-who-won 昨天的比賽誰贏了？ ㄗㄨㄛˊ ㄊㄧㄢ ㄉㄜ˙ ㄅㄧˇ ㄙㄞˋ ㄕㄟˊ ㄧㄥˊ ㄌㄜ˙
    `,
  },
  {
    id: 'nature',
    itemTable: `
      word-mountain 山 ㄕㄢ
      word-sea 海 ㄏㄞˇ
      word-seaside 海邊 ㄏㄞˇ ㄅㄧㄢ
      word-river 河 ㄏㄜˊ
      word-lake 湖 ㄏㄨˊ
      word-island 島 ㄉㄠˇ
      word-hot-spring 溫泉 ㄨㄣ ㄑㄩㄢˊ
      word-tree 樹 ㄕㄨˋ
      word-flower 花 ㄏㄨㄚ
      word-grass 草 ㄘㄠˇ
      word-air 空氣 ㄎㄨㄥ ㄑㄧˋ
      word-moon 月亮 ㄩㄝˋ ㄌㄧㄤˋ
      word-star 星星 ㄒㄧㄥ ㄒㄧㄥ
      word-animal 動物 ㄉㄨㄥˋ ㄨˋ
      word-zoo 動物園 ㄉㄨㄥˋ ㄨˋ ㄩㄢˊ
      word-bird 鳥 ㄋㄧㄠˇ
      word-chicken 雞 ㄐㄧ
      word-cow 牛 ㄋㄧㄡˊ
      word-pig 豬 ㄓㄨ
      word-fly 飛 ㄈㄟ
      sentence-air-fresh-mountains 山上的空氣很好。 ㄕㄢ ㄕㄤˋ ㄉㄜ˙ ㄎㄨㄥ ㄑㄧˋ ㄏㄣˇ ㄏㄠˇ
      sentence-go-seaside 我們去海邊玩吧！ ㄨㄛˇ ㄇㄣ˙ ㄑㄩˋ ㄏㄞˇ ㄅㄧㄢ ㄨㄢˊ ㄅㄚ˙
      sentence-hot-springs 冬天最適合泡溫泉。 ㄉㄨㄥ ㄊㄧㄢ ㄗㄨㄟˋ ㄕˋ ㄏㄜˊ ㄆㄠˋ ㄨㄣ ㄑㄩㄢˊ
      sentence-flowers-out 公園裡的花都開了。 ㄍㄨㄥ ㄩㄢˊ ㄌㄧˇ ㄉㄜ˙ ㄏㄨㄚ ㄉㄡ ㄎㄞ ㄌㄜ˙
    `,
  },
  {
    id: 'festivals',
    itemTable: `
      word-new-year 新年 ㄒㄧㄣ ㄋㄧㄢˊ
      word-lunar-new-year 過年 ㄍㄨㄛˋ ㄋㄧㄢˊ
      word-red-envelope 紅包 ㄏㄨㄥˊ ㄅㄠ
      word-dragon-boat-festival 端午節 ㄉㄨㄢ ㄨˇ ㄐㄧㄝˊ
      word-sticky-rice-dumpling 粽子 ㄗㄨㄥˋ ㄗ˙
      word-mid-autumn-festival 中秋節 ㄓㄨㄥ ㄑㄧㄡ ㄐㄧㄝˊ
      word-mooncake 月餅 ㄩㄝˋ ㄅㄧㄥˇ
      word-barbecue 烤肉 ㄎㄠˇ ㄖㄡˋ
      word-sweet-rice-balls 湯圓 ㄊㄤ ㄩㄢˊ
      word-christmas 聖誕節 ㄕㄥˋ ㄉㄢˋ ㄐㄧㄝˊ
      word-new-years-eve 跨年 ㄎㄨㄚˋ ㄋㄧㄢˊ
      word-fireworks 煙火 ㄧㄢ ㄏㄨㄛˇ
      word-temple 廟 ㄇㄧㄠˋ
      word-have-time-off 放假 ㄈㄤˋ ㄐㄧㄚˋ
      word-event 活動 ㄏㄨㄛˊ ㄉㄨㄥˋ
      word-celebrate 慶祝 ㄑㄧㄥˋ ㄓㄨˋ
      word-gift 禮物 ㄌㄧˇ ㄨˋ
      word-give-present 送 ㄙㄨㄥˋ
      word-lively 熱鬧 ㄖㄜˋ ㄋㄠˋ
      word-famous 有名 ㄧㄡˇ ㄇㄧㄥˊ
      sentence-happy-new-year 新年快樂，恭喜發財！ ㄒㄧㄣ ㄋㄧㄢˊ ㄎㄨㄞˋ ㄌㄜˋ ㄍㄨㄥ ㄒㄧˇ ㄈㄚ ㄘㄞˊ
      sentence-mid-autumn-barbecue 中秋節要不要來烤肉？ ㄓㄨㄥ ㄑㄧㄡ ㄐㄧㄝˊ ㄧㄠˋ ㄅㄨˋ ㄧㄠˋ ㄌㄞˊ ㄎㄠˇ ㄖㄡˋ
      sentence-present-for-you 這是送你的禮物。 ㄓㄜˋ ㄕˋ ㄙㄨㄥˋ ㄋㄧˇ ㄉㄜ˙ ㄌㄧˇ ㄨˋ
      sentence-new-year-days-off 過年放幾天假？ ㄍㄨㄛˋ ㄋㄧㄢˊ ㄈㄤˋ ㄐㄧˇ ㄊㄧㄢ ㄐㄧㄚˋ
    `,
  },
] as const;
