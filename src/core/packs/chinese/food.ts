export const FOOD_PACKS = [
  {
    id: 'restaurant',
    itemTable: `
      word-have-meal 吃飯 ㄔ ㄈㄢˋ
      word-restaurant 餐廳 ㄘㄢ ㄊㄧㄥ
      word-menu 菜單 ㄘㄞˋ ㄉㄢ
      word-order-food 點餐 ㄉㄧㄢˇ ㄘㄢ
      word-book-table 訂位 ㄉㄧㄥˋ ㄨㄟˋ
      word-measure-people 位 ㄨㄟˋ
      word-seat 位子 ㄨㄟˋ ㄗ˙
      word-waiter 服務生 ㄈㄨˊ ㄨˋ ㄕㄥ
      word-queue 排隊 ㄆㄞˊ ㄉㄨㄟˋ
      word-recommend 推薦 ㄊㄨㄟ ㄐㄧㄢˋ
      word-portion 份 ㄈㄣˋ
      word-bowl 碗 ㄨㄢˇ
      word-plate 盤子 ㄆㄢˊ ㄗ˙
      word-spoon 湯匙 ㄊㄤ ㄔˊ
      word-fork 叉子 ㄔㄚ ㄗ˙
      word-knife 刀子 ㄉㄠ ㄗ˙
      word-lunch 午餐 ㄨˇ ㄘㄢ
      word-dinner 晚餐 ㄨㄢˇ ㄘㄢ
      word-full 飽 ㄅㄠˇ
      word-pack-leftovers 打包 ㄉㄚˇ ㄅㄠ
      sentence-party-size 請問幾位？ ㄑㄧㄥˇ ㄨㄣˋ ㄐㄧˇ ㄨㄟˋ
      sentence-ready-to-order 我們要點餐了。 ㄨㄛˇ ㄇㄣ˙ ㄧㄠˋ ㄉㄧㄢˇ ㄘㄢ ㄌㄜ˙
      sentence-english-menu 有沒有英文菜單？ ㄧㄡˇ ㄇㄟˊ ㄧㄡˇ ㄧㄥ ㄨㄣˊ ㄘㄞˋ ㄉㄢ
      sentence-what-dinner 晚餐想吃什麼？ ㄨㄢˇ ㄘㄢ ㄒㄧㄤˇ ㄔ ㄕㄣˊ ㄇㄜ˙
    `,
  },
  {
    id: 'drinks',
    itemTable: `
      word-beverage 飲料 ㄧㄣˇ ㄌㄧㄠˋ
      word-black-tea 紅茶 ㄏㄨㄥˊ ㄔㄚˊ
      word-green-tea 綠茶 ㄌㄩˋ ㄔㄚˊ
      word-oolong-tea 烏龍茶 ㄨ ㄌㄨㄥˊ ㄔㄚˊ
      word-milk-tea 奶茶 ㄋㄞˇ ㄔㄚˊ
      word-milk 牛奶 ㄋㄧㄡˊ ㄋㄞˇ
      word-juice 果汁 ㄍㄨㄛˇ ㄓ
      word-cola 可樂 ㄎㄜˇ ㄌㄜˋ
      word-fizzy-drink 汽水 ㄑㄧˋ ㄕㄨㄟˇ
      word-drinking-water 開水 ㄎㄞ ㄕㄨㄟˇ
      word-beer 啤酒 ㄆㄧˊ ㄐㄧㄡˇ
      word-alcohol 酒 ㄐㄧㄡˇ
      word-cup-of 杯 ㄅㄟ
      word-bottle-of 瓶 ㄆㄧㄥˊ
      word-large-cup 大杯 ㄉㄚˋ ㄅㄟ
      word-sweetness-level 甜度 ㄊㄧㄢˊ ㄉㄨˋ
      word-light-sugar 微糖 ㄨㄟˊ ㄊㄤˊ
      word-no-sugar 無糖 ㄨˊ ㄊㄤˊ
      word-less-ice 少冰 ㄕㄠˇ ㄅㄧㄥ
      word-straw 吸管 ㄒㄧ ㄍㄨㄢˇ
      sentence-large-green-tea 我要大杯的無糖綠茶。 ㄨㄛˇ ㄧㄠˋ ㄉㄚˋ ㄅㄟ ㄉㄜ˙ ㄨˊ ㄊㄤˊ ㄌㄩˋ ㄔㄚˊ
      sentence-sugar-and-ice 甜度冰塊呢？ ㄊㄧㄢˊ ㄉㄨˋ ㄅㄧㄥ ㄎㄨㄞˋ ㄋㄜ˙
      sentence-iced-hot 你要冰的還是熱的？ ㄋㄧˇ ㄧㄠˋ ㄅㄧㄥ ㄉㄜ˙ ㄏㄞˊ ㄕˋ ㄖㄜˋ ㄉㄜ˙
      sentence-dont-drink-alcohol 我不喝酒。 ㄨㄛˇ ㄅㄨˋ ㄏㄜ ㄐㄧㄡˇ
    `,
  },
  {
    id: 'street-food',
    itemTable: `
      word-street-food 小吃 ㄒㄧㄠˇ ㄔ
      word-egg-crepe 蛋餅 ㄉㄢˋ ㄅㄧㄥˇ
      word-soy-milk 豆漿 ㄉㄡˋ ㄐㄧㄤ
      word-rice-roll 飯糰 ㄈㄢˋ ㄊㄨㄢˊ
      word-sliced-bread 吐司 ㄊㄨˇ ㄙ
      word-sandwich 三明治 ㄙㄢ ㄇㄧㄥˊ ㄓˋ
      word-hamburger 漢堡 ㄏㄢˋ ㄅㄠˇ
      word-bread 麵包 ㄇㄧㄢˋ ㄅㄠ
      word-filled-steamed-bun 包子 ㄅㄠ ㄗ˙
      word-plain-steamed-bun 饅頭 ㄇㄢˊ ㄊㄡˊ
      word-radish-cake 蘿蔔糕 ㄌㄨㄛˊ ㄅㄛˊ ㄍㄠ
      word-spring-onion-pancake 蔥油餅 ㄘㄨㄥ ㄧㄡˊ ㄅㄧㄥˇ
      word-soup-dumplings 小籠包 ㄒㄧㄠˇ ㄌㄨㄥˊ ㄅㄠ
      word-pot-stickers 鍋貼 ㄍㄨㄛ ㄊㄧㄝ
      word-popcorn-chicken 鹽酥雞 ㄧㄢˊ ㄙㄨ ㄐㄧ
      word-soy-braised-snacks 滷味 ㄌㄨˇ ㄨㄟˋ
      word-sausage 香腸 ㄒㄧㄤ ㄔㄤˊ
      word-fried-rice 炒飯 ㄔㄠˇ ㄈㄢˋ
      word-tofu-pudding 豆花 ㄉㄡˋ ㄏㄨㄚ
      word-roadside-stall 路邊攤 ㄌㄨˋ ㄅㄧㄢ ㄊㄢ
      sentence-one-egg-crepe 老闆，我要一份蛋餅。 ㄌㄠˇ ㄅㄢˇ ㄨㄛˇ ㄧㄠˋ ㄧ ㄈㄣˋ ㄉㄢˋ ㄅㄧㄥˇ
      sentence-add-chilli 鹽酥雞要不要加辣？ ㄧㄢˊ ㄙㄨ ㄐㄧ ㄧㄠˋ ㄅㄨˋ ㄧㄠˋ ㄐㄧㄚ ㄌㄚˋ
      sentence-famous-dumplings 這家的小籠包很有名。 ㄓㄜˋ ㄐㄧㄚ ㄉㄜ˙ ㄒㄧㄠˇ ㄌㄨㄥˊ ㄅㄠ ㄏㄣˇ ㄧㄡˇ ㄇㄧㄥˊ
      sentence-always-soy-milk 我早餐都喝豆漿。 ㄨㄛˇ ㄗㄠˇ ㄘㄢ ㄉㄡ ㄏㄜ ㄉㄡˋ ㄐㄧㄤ
    `,
  },
  {
    id: 'ingredients',
    itemTable: `
      word-food 食物 ㄕˊ ㄨˋ
      word-meat 肉 ㄖㄡˋ
      word-beef 牛肉 ㄋㄧㄡˊ ㄖㄡˋ
      word-pork 豬肉 ㄓㄨ ㄖㄡˋ
      word-chicken-meat 雞肉 ㄐㄧ ㄖㄡˋ
      word-mutton 羊肉 ㄧㄤˊ ㄖㄡˋ
      word-seafood 海鮮 ㄏㄞˇ ㄒㄧㄢ
      word-shrimp 蝦子 ㄒㄧㄚ ㄗ˙
      word-egg 蛋 ㄉㄢˋ
      word-tofu 豆腐 ㄉㄡˋ ㄈㄨˇ
      word-leafy-greens 青菜 ㄑㄧㄥ ㄘㄞˋ
      word-cabbage 高麗菜 ㄍㄠ ㄌㄧˋ ㄘㄞˋ
      word-tomato 番茄 ㄈㄢ ㄑㄧㄝˊ
      word-potato 馬鈴薯 ㄇㄚˇ ㄌㄧㄥˊ ㄕㄨˇ
      word-sweet-potato 地瓜 ㄉㄧˋ ㄍㄨㄚ
      word-sweetcorn 玉米 ㄩˋ ㄇㄧˇ
      word-coriander 香菜 ㄒㄧㄤ ㄘㄞˋ
      word-peanut 花生 ㄏㄨㄚ ㄕㄥ
      word-plain-rice 白飯 ㄅㄞˊ ㄈㄢˋ
      word-noodles 麵 ㄇㄧㄢˋ
      sentence-dont-eat-beef 我不吃牛肉。 ㄨㄛˇ ㄅㄨˋ ㄔ ㄋㄧㄡˊ ㄖㄡˋ
      sentence-no-coriander 請不要加香菜。 ㄑㄧㄥˇ ㄅㄨˋ ㄧㄠˋ ㄐㄧㄚ ㄒㄧㄤ ㄘㄞˋ
      sentence-any-pork 這裡面有豬肉嗎？ ㄓㄜˋ ㄌㄧˇ ㄇㄧㄢˋ ㄧㄡˇ ㄓㄨ ㄖㄡˋ ㄇㄚ˙
      sentence-another-bowl-rice 再來一碗白飯。 ㄗㄞˋ ㄌㄞˊ ㄧ ㄨㄢˇ ㄅㄞˊ ㄈㄢˋ
    `,
  },
  {
    id: 'fruit',
    itemTable: `
      word-fruit 水果 ㄕㄨㄟˇ ㄍㄨㄛˇ
      word-apple 蘋果 ㄆㄧㄥˊ ㄍㄨㄛˇ
      word-banana 香蕉 ㄒㄧㄤ ㄐㄧㄠ
      word-watermelon 西瓜 ㄒㄧ ㄍㄨㄚ
      word-mango 芒果 ㄇㄤˊ ㄍㄨㄛˇ
      word-pineapple 鳳梨 ㄈㄥˋ ㄌㄧˊ
      word-guava 芭樂 ㄅㄚ ㄌㄜˋ
      word-tangerine 橘子 ㄐㄩˊ ㄗ˙
      word-orange 柳丁 ㄌㄧㄡˇ ㄉㄧㄥ
      word-grape 葡萄 ㄆㄨˊ ㄊㄠˊ
      word-strawberry 草莓 ㄘㄠˇ ㄇㄟˊ
      word-papaya 木瓜 ㄇㄨˋ ㄍㄨㄚ
      word-lemon 檸檬 ㄋㄧㄥˊ ㄇㄥˊ
      word-cake 蛋糕 ㄉㄢˋ ㄍㄠ
      word-biscuit 餅乾 ㄅㄧㄥˇ ㄍㄢ
      word-chocolate 巧克力 ㄑㄧㄠˇ ㄎㄜˋ ㄌㄧˋ
      word-ice-cream 冰淇淋 ㄅㄧㄥ ㄑㄧˊ ㄌㄧㄣˊ
      word-light-snack 點心 ㄉㄧㄢˇ ㄒㄧㄣ
      word-fresh 新鮮 ㄒㄧㄣ ㄒㄧㄢ
      word-catty 斤 ㄐㄧㄣ
      sentence-mango-price 芒果一斤多少錢？ ㄇㄤˊ ㄍㄨㄛˇ ㄧ ㄐㄧㄣ ㄉㄨㄛ ㄕㄠˇ ㄑㄧㄢˊ
      sentence-sweet-and-cheap 台灣的水果又甜又便宜。 ㄊㄞˊ ㄨㄢ ㄉㄜ˙ ㄕㄨㄟˇ ㄍㄨㄛˇ ㄧㄡˋ ㄊㄧㄢˊ ㄧㄡˋ ㄆㄧㄢˊ ㄧˊ
      sentence-chocolate-cake 我想吃巧克力蛋糕。 ㄨㄛˇ ㄒㄧㄤˇ ㄔ ㄑㄧㄠˇ ㄎㄜˋ ㄌㄧˋ ㄉㄢˋ ㄍㄠ
      sentence-fresh-strawberries 這些草莓很新鮮。 ㄓㄜˋ ㄒㄧㄝ ㄘㄠˇ ㄇㄟˊ ㄏㄣˇ ㄒㄧㄣ ㄒㄧㄢ
    `,
  },
  {
    id: 'cooking',
    itemTable: `
      word-flavour 味道 ㄨㄟˋ ㄉㄠˋ
      word-sweet 甜 ㄊㄧㄢˊ
      word-sour 酸 ㄙㄨㄢ
      word-bitter 苦 ㄎㄨˇ
      word-salty 鹹 ㄒㄧㄢˊ
      word-fragrant 香 ㄒㄧㄤ
      word-oil 油 ㄧㄡˊ
      word-scalding 燙 ㄊㄤˋ
      word-ice 冰 ㄅㄧㄥ
      word-soft 軟 ㄖㄨㄢˇ
      word-crispy 脆 ㄘㄨㄟˋ
      word-tender 嫩 ㄋㄣˋ
      word-thirsty 渴 ㄎㄜˇ
      word-sugar 糖 ㄊㄤˊ
      word-salt 鹽 ㄧㄢˊ
      word-soy-sauce 醬油 ㄐㄧㄤˋ ㄧㄡˊ
      word-soup 湯 ㄊㄤ
      word-cook-dish 做菜 ㄗㄨㄛˋ ㄘㄞˋ
      word-boil 煮 ㄓㄨˇ
      word-roast 烤 ㄎㄠˇ
      sentence-careful-soup-hot 小心，湯很燙。 ㄒㄧㄠˇ ㄒㄧㄣ ㄊㄤ ㄏㄣˇ ㄊㄤˋ
      sentence-smells-good 這個味道好香！ ㄓㄜˋ ㄍㄜ˙ ㄨㄟˋ ㄉㄠˋ ㄏㄠˇ ㄒㄧㄤ
      sentence-rarely-cook-myself 我很少自己做菜。 ㄨㄛˇ ㄏㄣˇ ㄕㄠˇ ㄗˋ ㄐㄧˇ ㄗㄨㄛˋ ㄘㄞˋ
      sentence-too-salty 對我來說太鹹了。 ㄉㄨㄟˋ ㄨㄛˇ ㄌㄞˊ ㄕㄨㄛ ㄊㄞˋ ㄒㄧㄢˊ ㄌㄜ˙
    `,
  },
] as const;
