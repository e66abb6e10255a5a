import {
  allOf,
  anyOf,
  endsClause,
  isAfter,
  isAfterOnly,
  isBefore,
  isBeforePartOfSpeech,
  isBeforeWord,
  isShortlyAfter,
  isShortlyBefore,
  not,
  startsClause,
} from './conditions';
import type { RuleTable } from './contextRule';
import { ASPECT_MARKERS, DEGREE_ADVERBS, DEMONSTRATIVES, NUMBERS, PRONOUNS } from './wordClasses';

const THINGS_TO_POUR = '水 茶 酒 奶 油 湯 咖啡 垃圾';

const isClassifier = isAfter(`${NUMBERS} ${DEMONSTRATIVES}`);
const isInVerbPosition = anyOf(
  startsClause,
  isAfter(`${PRONOUNS} 要 會 想 在 去 來 先 再 就 可以 一起 喜歡`),
);
const hasObject = allOf(isInVerbPosition, isBeforePartOfSpeech('noun'));

/** Verbs, nouns, adjectives and classifiers. */
export const CONTENT_WORD_RULES: RuleTable = {
  長: [
    {
      reading: 'ㄓㄤˇ',
      example: '臉上長了痘痘',
      counterExample: '袖子長了一點',
      when: [
        isBeforeWord(
          '得 了 著 出 出來 高 滿 在 胖 草 毛 角 芽 刺 黴 牙 痘痘 智齒 水泡 什麼 什麼樣 怎樣 這樣 那樣 這麼 那麼',
        ),
        not(isAfter(`${DEGREE_ADVERBS} 變 拉 加 延 時間 袖子 褲子 裙子`)),
      ],
    },
  ],
  種: [
    {
      reading: 'ㄓㄨㄥˋ',
      example: '我們種番茄',
      counterExample: '有3種的話',
      when: [
        anyOf(hasObject, isBefore(`${ASPECT_MARKERS} 在 滿 的 什麼 很多`)),
        not(anyOf(isClassifier, isAfter('多 某 此 數'))),
      ],
    },
  ],
  倒: [
    {
      reading: 'ㄉㄠˇ',
      example: '那棵樹倒了',
      counterExample: '他倒了咖啡',
      when: [
        anyOf(isBefore('了 在 下 地'), allOf(endsClause, not(isInVerbPosition))),
        not(isAfter(`${THINGS_TO_POUR} 拿 貼 掛 寫`)),
        not(isShortlyBefore(`${THINGS_TO_POUR} 杯 碗`)),
      ],
    },
  ],
  待: [
    {
      reading: 'ㄉㄞˋ',
      example: '他待我很好',
      counterExample: '我想待家裡',
      when: [
        anyOf(isBefore(PRONOUNS), isBeforePartOfSpeech('verb', 'other')),
        not(isBefore(`${ASPECT_MARKERS} 到 下 不 得`)),
      ],
    },
  ],
  盛: [
    {
      reading: 'ㄔㄥˊ',
      example: '盛一碗飯',
      counterExample: '花開得很盛',
      when: [anyOf(hasObject, isBefore(`${ASPECT_MARKERS} 飯 湯 滿 一 水 酒 菜 物 食 放 裝 東西`))],
    },
  ],
  繫: [
    {
      reading: 'ㄐㄧˋ',
      example: '他繫了領帶',
      counterExample: '心繫家鄉',
      when: [isBefore(`${ASPECT_MARKERS} 上 在 好 緊 鞋 領 安`)],
    },
  ],
  背: [
    {
      reading: 'ㄅㄟ',
      example: '他背了一個包',
      counterExample: '他背了十個單字',
      when: [anyOf(isBefore('小孩 孩子 吉他'), isShortlyBefore('包'))],
    },
  ],
  行: [
    {
      reading: 'ㄏㄤˊ',
      example: '第12行',
      counterExample: '星期三行嗎',
      when: [isAfter(`${NUMBERS} 這 哪`), not(isBefore('嗎 不 吧 啊'))],
    },
  ],
  弄: [
    {
      reading: 'ㄌㄨㄥˋ',
      example: '12巷3弄',
      counterExample: '在巷口弄車',
      when: [isShortlyAfter('巷'), isAfter(NUMBERS)],
    },
  ],
  匹: [
    {
      reading: 'ㄆㄧ',
      example: '那匹馬',
      counterExample: '那匹布',
      when: [isClassifier, isShortlyBefore('馬 狼 騾 駱駝')],
    },
  ],
  數: [
    {
      reading: 'ㄕㄨˇ',
      example: '他在數硬幣',
      counterExample: '觀看數不到一萬',
      when: [anyOf(hasObject, isBefore(`${ASPECT_MARKERS} 一下 一次 一遍 完 清楚`))],
    },
  ],
  量: [
    {
      reading: 'ㄌㄧㄤˊ',
      example: '先量一下',
      counterExample: '兩碗的量一樣',
      when: [isBefore(`${ASPECT_MARKERS} 一下 一次 體 身 血 腰 尺 看`)],
    },
  ],
  假: [
    {
      reading: 'ㄐㄧㄚˋ',
      example: '請了三天假',
      counterExample: '請不要買假酒',
      when: [
        isShortlyAfter('請 放 休 天 的 有'),
        anyOf(endsClause, isBefore('了 嗎 吧 囉 去 回 陪 在 再 還 都 用 可以')),
        anyOf(isAfter('請好 什麼'), not(isAfter(DEGREE_ADVERBS))),
      ],
    },
  ],
  中: [
    {
      reading: 'ㄓㄨㄥˋ',
      example: '發票中了兩百塊',
      counterExample: '已經在處理中了',
      when: [
        anyOf(isInVerbPosition, isAfter('發票 沒 說 砸 抽')),
        anyOf(endsClause, isBefore('了 過 樂透 大獎 頭獎')),
      ],
    },
  ],
  當: [
    {
      reading: 'ㄉㄤˋ',
      example: '數學被當了',
      counterExample: '他馬上當了爸爸',
      when: [isShortlyAfter('被 電腦 手機'), anyOf(endsClause, isBefore('了'))],
    },
  ],
  重: [
    {
      reading: 'ㄔㄨㄥˊ',
      example: '多重選擇',
      counterExample: '行李有多重',
      when: [isAfterOnly('多')],
    },
  ],
  蛤: [
    {
      reading: 'ㄍㄜˊ',
      example: '這種蛤很大',
      counterExample: '蛤你說什麼',
      when: [not(startsClause)],
    },
  ],
  相: [{ reading: 'ㄒㄧㄤˋ', example: '照張相', counterExample: '兩邊相接觸', when: [endsClause] }],
};
