import {
  anyOf,
  endsClause,
  hasEarlier,
  isAfter,
  isAfterDigit,
  isAfterOnly,
  isAfterPartOfSpeech,
  isAfterSingleCharacter,
  isAfterWord,
  isBefore,
  isBeforeGivenName,
  isBeforeLastWord,
  isBeforePartOfSpeech,
  isBeforeWord,
  isShortlyAfter,
  isShortlyBefore,
  not,
  startsClause,
} from './conditions';
import type { RuleTable } from './contextRule';
import {
  ASPECT_MARKERS,
  COURTESY_TITLES,
  DEGREE_ADVERBS,
  DEMONSTRATIVES,
  NUMERALS,
  OCCUPATION_TITLES,
  PRONOUNS,
} from './wordClasses';

const INSTITUTIONS = '部 局 處 科 組 隊 院 所 廠 店 班 校 會 館 縣 市 里 鄉';

const CROPS = '花 樹 菜 田 稻 茶 水果 蔬菜 東西';
const SETTINGS = '鬧鐘 手錶 溫度 亮度 音量 聲音 冷氣';
const SETTING_VALUES = '最大 最小 最高 最低 靜音';
const THINGS_THAT_SPIN = '扇 輪 陀螺 地球 馬達';

const isClassifier = anyOf(isAfter(`${NUMERALS} ${DEMONSTRATIVES}`), isAfterDigit);
const isHeadNoun = anyOf(isClassifier, isAfterPartOfSpeech('noun'));
const isInVerbPosition = anyOf(
  startsClause,
  isAfter(`${PRONOUNS} 要 會 想 在 去 來 先 再 就 可以 一起 喜歡`),
);
const isSurname = anyOf(isAfter('姓'), isBefore(`${COURTESY_TITLES} ${OCCUPATION_TITLES}`));

/** Verbs, nouns, adjectives, classifiers and surnames. */
export const CONTENT_WORD_RULES: RuleTable = {
  長: [
    {
      reading: 'ㄓㄤˇ',
      example: '臉上長了痘痘',
      when: [
        isBefore('得 了 著 出 高 滿 在 大 成 胖 不大 不高 不出 痘 草 牙'),
        not(isAfter(`${DEGREE_ADVERBS} 變 拉 加 延 時間 袖子 褲子 裙子`)),
      ],
    },
    {
      reading: 'ㄓㄤˇ',
      example: '莖上長刺',
      when: [
        isBeforeWord('毛 角 葉 葉子 芽 根 刺 蟲 斑 瘡 肉 水泡'),
        isAfterPartOfSpeech('location', 'verb', 'adverb'),
      ],
    },
    {
      reading: 'ㄓㄤˇ',
      example: '他長什麼樣子',
      when: [
        isBefore('什麼樣 怎樣 怎麼樣 這樣 那樣 這麼 那麼 很快 很高 很大 很像 黴 知識 見識'),
        not(isAfter(DEGREE_ADVERBS)),
      ],
    },
    { reading: 'ㄓㄤˇ', example: '他開始長鬍子', when: [isAfter('開始 一直 容易')] },
    { reading: 'ㄓㄤˇ', example: '他是圖書館長', when: [endsClause, isAfter(INSTITUTIONS)] },
  ],
  種: [
    {
      reading: 'ㄓㄨㄥˋ',
      example: '我們種番茄',
      when: [isInVerbPosition, isBeforePartOfSpeech('noun')],
    },
    {
      reading: 'ㄓㄨㄥˋ',
      example: '院子裡種了花',
      when: [
        not(isClassifier),
        not(isAfter('多 某 此 數 品')),
        isBefore(`${ASPECT_MARKERS} ${CROPS} 在 滿 下 的 出 一 些 很多`),
      ],
    },
    {
      reading: 'ㄓㄨㄥˋ',
      example: '農夫種芒果',
      when: [
        isAfterPartOfSpeech('noun', 'name', 'location'),
        not(isAfterSingleCharacter),
        not(isClassifier),
        isBeforePartOfSpeech('noun'),
        isBeforeLastWord,
      ],
    },
  ],
  重: [
    // At the end of a longer clause, 多重 asks "how heavy" and keeps ㄓㄨㄥˋ.
    { reading: 'ㄔㄨㄥˊ', example: '多重', when: [isAfterOnly('多')] },
    {
      reading: 'ㄔㄨㄥˊ',
      example: '他有多重身分',
      when: [isAfterWord('多'), not(endsClause), not(isBefore('了 呢 啊 嗎'))],
    },
    {
      reading: 'ㄔㄨㄥˊ',
      example: '請你重畫一張',
      when: [
        isBefore(
          '寫 做 來 建 修 回 拍 讀 考 看 說 選 啟 開 裝 播 印 算 畫 打 填 傳 寄 辦 念 唸 錄',
        ),
        not(isAfter(DEGREE_ADVERBS)),
      ],
    },
  ],
  繫: [
    {
      reading: 'ㄐㄧˋ',
      example: '他繫了領帶',
      when: [isBefore(`${ASPECT_MARKERS} 上 在 好 緊 鞋 領 安`)],
    },
  ],
  弄: [{ reading: 'ㄌㄨㄥˋ', example: '12巷3弄', when: [isShortlyAfter('巷'), isClassifier] }],
  率: [{ reading: 'ㄕㄨㄞˋ', example: '他率大軍出發', when: [isBefore('軍 大軍 兵 部 隊 團 眾')] }],
  處: [
    {
      reading: 'ㄔㄨˇ',
      example: '我們處得很好',
      when: [isBefore('在 於 得 不來 以'), not(isClassifier)],
    },
  ],
  待: [
    {
      reading: 'ㄉㄞˋ',
      example: '他待我很好',
      when: [
        not(endsClause),
        not(isBefore(`${ASPECT_MARKERS} ${NUMERALS} 在 到 下 不 多 得 很 太`)),
      ],
    },
  ],
  覺: [
    {
      reading: 'ㄐㄧㄠˋ',
      example: '睡個好覺',
      when: [anyOf(isShortlyAfter('睡'), isAfter('一 午'))],
    },
  ],
  數: [
    {
      reading: 'ㄕㄨˇ',
      example: '他在數硬幣',
      when: [isInVerbPosition, isBeforePartOfSpeech('noun')],
    },
    {
      reading: 'ㄕㄨˇ',
      example: '他數了三次',
      when: [
        anyOf(
          isBefore(`${ASPECT_MARKERS} 一數 到 不 得 錢 數 看 一下 一次 一遍 完 清楚 羊 星星`),
          isAfter('數 數一'),
        ),
      ],
    },
  ],
  量: [
    {
      reading: 'ㄌㄧㄤˊ',
      example: '先量腰圍',
      when: [isInVerbPosition, isBeforePartOfSpeech('noun')],
    },
    {
      reading: 'ㄌㄧㄤˊ',
      example: '先量一下',
      when: [anyOf(isBefore(`${ASPECT_MARKERS} 一 體 身 血 尺 看`), isAfter('量一'))],
    },
  ],
  行: [
    {
      reading: 'ㄏㄤˊ',
      example: '第12行',
      when: [anyOf(isAfter(`${NUMERALS} 這 哪`), isAfterDigit), not(isBefore('嗎 不行 吧'))],
    },
    {
      reading: 'ㄏㄤˊ',
      example: '眼鏡行',
      when: [isAfter('五金 眼鏡 水果 電器 家具 通訊 唱片'), not(isBefore('嗎 不行 吧'))],
    },
  ],
  背: [
    {
      reading: 'ㄅㄟ',
      example: '他背了一個包',
      when: [
        anyOf(isBefore('著 起 小孩 孩子 吉他'), isShortlyBefore('包')),
        not(hasEarlier('課文 單字 生詞')),
      ],
    },
    {
      reading: 'ㄅㄟ',
      example: '我背你',
      when: [isBeforeWord(PRONOUNS), isBeforeLastWord],
    },
  ],
  倒: [
    {
      reading: 'ㄉㄠˋ',
      example: '把水倒在杯子裡',
      when: [
        anyOf(isShortlyAfter('水 茶 酒 奶 油 湯 垃圾'), isShortlyBefore('杯 碗 水 茶 酒 垃圾')),
        not(isAfter('店 廠')),
      ],
    },
    {
      reading: 'ㄉㄠˇ',
      example: '那棵樹倒了',
      when: [
        anyOf(
          isBefore('了 在 下 地'),
          endsClause,
          isAfter('撞 吹 推 絆 打 跌 摔 滑 病 昏 暈 擊 砍'),
        ),
        not(isAfter('拿 貼 掛 寫')),
      ],
    },
  ],
  假: [
    {
      reading: 'ㄐㄧㄚˋ',
      example: '請了三天假',
      when: [anyOf(isShortlyAfter('請 放 休'), isAfter('天 天的')), not(isBefore('的'))],
    },
    {
      reading: 'ㄐㄧㄚˋ',
      example: '我的假用完了',
      when: [isAfter('的 有'), isBefore('了 嗎 用 可以')],
    },
  ],
  空: [
    { reading: 'ㄎㄨㄥˋ', example: '我沒有空', when: [isAfter('有 沒 抽')] },
    { reading: 'ㄎㄨㄥˋ', example: '請空一格', when: [isBefore('出 一格 兩格 一行')] },
  ],
  差: [
    {
      reading: 'ㄔㄞ',
      example: '出了一趟差',
      when: [isShortlyAfter('出'), isAfter('趟 次 個 過')],
    },
  ],
  中: [
    {
      reading: 'ㄓㄨㄥˋ',
      example: '他中過大獎',
      when: [isBeforeWord('了 過'), not(isAfterPartOfSpeech('noun'))],
    },
    {
      reading: 'ㄓㄨㄥˋ',
      example: '發票中了兩百塊',
      when: [isBeforeWord('了'), not(isBeforeLastWord)],
    },
    {
      reading: 'ㄓㄨㄥˋ',
      example: '被球砸中',
      when: [isAfterWord('射 猜 打 擊 選 考 說 砸 抽 沒')],
    },
  ],
  當: [
    { reading: 'ㄉㄤˋ', example: '把他當朋友', when: [hasEarlier('把')] },
    {
      reading: 'ㄉㄤˋ',
      example: '數學被當了',
      when: [isShortlyAfter('被 上'), anyOf(endsClause, isBefore('了 掉'))],
    },
  ],
  轉: [
    { reading: 'ㄓㄨㄢˋ', example: '轉了三圈', when: [isShortlyBefore('圈 不停')] },
    {
      reading: 'ㄓㄨㄢˋ',
      example: '電風扇不轉了',
      when: [isShortlyAfter(`${THINGS_THAT_SPIN} 繞`), anyOf(endsClause, isBefore('了 得'))],
    },
  ],
  調: [
    {
      reading: 'ㄉㄧㄠˋ',
      example: '他被調去台中',
      when: [
        isBefore('到 去 來 走 往'),
        not(isShortlyAfter(SETTINGS)),
        not(isShortlyBefore(SETTING_VALUES)),
      ],
    },
    { reading: 'ㄉㄧㄠˋ', example: '這首歌的調太高', when: [isAfter('的 個')] },
  ],
  縫: [
    { reading: 'ㄈㄥˊ', example: '縫了三針', when: [isBefore(`${ASPECT_MARKERS} 好 衣 上 在 製`)] },
  ],
  盛: [
    {
      reading: 'ㄔㄥˊ',
      example: '用來盛果汁',
      when: [isInVerbPosition, isBeforePartOfSpeech('noun')],
    },
    {
      reading: 'ㄔㄥˊ',
      example: '盛一碗飯',
      when: [isBefore(`${ASPECT_MARKERS} 飯 湯 滿 一 水 酒 菜 物 食 放 裝 東西`)],
    },
  ],
  匹: [
    { reading: 'ㄆㄧ', example: '那匹馬', when: [isClassifier, isShortlyBefore('馬 狼 騾 駱駝')] },
  ],
  相: [{ reading: 'ㄒㄧㄤˋ', example: '照張相', when: [endsClause] }],
  將: [{ reading: 'ㄐㄧㄤˋ', example: '有兵無將', when: [endsClause] }],
  彈: [{ reading: 'ㄉㄢˋ', example: '橡膠彈', when: [isHeadNoun, endsClause] }],
  鋪: [{ reading: 'ㄆㄨˋ', example: '包子鋪', when: [isHeadNoun, endsClause] }],
  釘: [
    {
      reading: 'ㄉㄧㄥˋ',
      example: '釘在牆上',
      when: [isBefore(`${ASPECT_MARKERS} 在 上 好 住 到 起`)],
    },
  ],
  吐: [{ reading: 'ㄊㄨˋ', example: '我想吐', when: [anyOf(isAfter('想 快 又'), endsClause)] }],
  曾: [
    { reading: 'ㄗㄥ', example: '曾先生', when: [isSurname] },
    { reading: 'ㄗㄥ', example: '曾雅婷', when: [startsClause, isBeforeGivenName] },
  ],
  任: [
    {
      reading: 'ㄖㄣˊ',
      example: '任小姐',
      when: [anyOf(isAfter('姓'), isBefore(COURTESY_TITLES))],
    },
  ],
  單: [{ reading: 'ㄕㄢˋ', example: '單老師', when: [isSurname] }],
};
