import { mapValues } from 'es-toolkit/object/mapValues';

import { anyOf, endsClause, hasEarlier, isAfter, isBefore, not, startsClause } from './conditions';
import type { Condition } from './contextRule';
import { DEMONSTRATIVES, NUMBERS, PRONOUNS } from './wordClasses';

interface FormRule {
  /** The Traditional form of the character. */
  readonly form: string;
  /** Simplified text in which this rule decides the form. A test runs it. */
  readonly example: string;
  /** Similar text in which the character has another form. A test runs it. */
  readonly counterExample: string;
  /** The rule applies if all of these hold. They see converted text, one character per word. */
  readonly when: readonly Condition[];
}

const TITLES = '先生 小姐 太太 女士 老師 同學 醫師 醫生 教授 經理 老闆';
const DAY_COUNTS = NUMBERS.replace(/\S+/g, '$&天');
const INTENSIFIERS = '很 太 真 超 非常 有點';
/** These keep their form as surnames, and change it in the word beside them. */
const WORDS_BY_SURNAME = {
  于: '关于',
  余: '其余',
  范: '模范',
  郁: '忧郁',
  岳: '五岳',
  朴: '纯朴',
  涂: '糊涂',
  游: '导游',
};
const INGREDIENTS = '菜 肉 蛋 雞 鴨 魚 蝦 醬 茄 菇 羹 海帶 海鮮 排骨 豬腳 餛飩 咖哩 麻辣 酸辣';
const COOKING_METHODS = '煎 炒 拌 燒 煸 烤';
const THINGS_THAT_DRY = '衣服 褲子 襪子 毛巾 頭髮 地板';

const endsPredicate = anyOf(endsClause, isBefore('了 嗎 吧 呢 啊 喔'));
const endsNoun = anyOf(endsPredicate, isBefore('還 和 跟 或 很 的 多少'));

/** A title alone is not enough, because 关于老师 and 其余同学 hold no name. */
function createSurnameRules(surname: string, word: string): FormRule[] {
  return [
    {
      form: surname,
      example: `他们姓${surname}`,
      counterExample: word,
      when: [isAfter('姓'), not(isAfter('百姓'))],
    },
    {
      form: surname,
      example: `这是${surname}老师`,
      counterExample: `${word}老师`,
      when: [anyOf(startsClause, isAfter('是 叫 找 跟 和 給 問 請 的 位 謝謝')), isBefore(TITLES)],
    },
  ];
}

/**
 * Chooses the form of a Simplified character that no word decides. A rule that changes a character
 * marks the whole text as Simplified, so its conditions must never hold in Traditional text.
 */
export const FORM_RULES: ReadonlyMap<string, readonly FormRule[]> = new Map(
  Object.entries({
    面: [
      {
        form: '麵',
        example: '我想吃面',
        counterExample: '吃面前的菜',
        when: [isAfter('吃 煮 方便 一碗 兩碗 這碗 那碗 飯和 飯跟 飯或 飯還是'), endsNoun],
      },
      {
        form: '麵',
        example: '这家的面很好吃',
        counterExample: '当着他的面说',
        when: [isAfter('的'), isBefore('好吃 很好吃 真好吃')],
      },
      {
        form: '麵',
        example: '泡菜面',
        counterExample: '鱼面对着我',
        when: [isAfter(INGREDIENTS), endsNoun],
      },
    ],
    干: [
      {
        form: '乾',
        example: '干煎鱼',
        counterExample: '干得好',
        when: [startsClause, isBefore(COOKING_METHODS)],
      },
      {
        form: '乾',
        example: '衣服干了',
        counterExample: '我不干了',
        when: [isAfter(`${THINGS_THAT_DRY} ${INTENSIFIERS}`), endsPredicate],
      },
      {
        form: '乾',
        example: '衣服还没干',
        counterExample: '这件事还没干',
        when: [hasEarlier(THINGS_THAT_DRY), isAfter('沒 不 會 已經'), endsPredicate],
      },
    ],
    只: [
      {
        form: '隻',
        example: '这只猫',
        counterExample: '这只是开始',
        when: [
          isAfter(`${NUMBERS} ${DEMONSTRATIVES}`),
          isBefore('貓 狗 鳥 雞 鴨 豬 羊 熊 兔 猴 小貓 小狗'),
        ],
      },
      {
        form: '只',
        example: '买一只戒指',
        counterExample: '买一只鸡',
        when: [isBefore('戒指 手錶 手鐲 皮箱')],
      },
    ],
    后: [
      {
        form: '後',
        example: '三天后',
        counterExample: '第一天后',
        when: [isAfter(DAY_COUNTS), not(isAfter('第一天 唯一天')), not(isBefore('宮 廟'))],
      },
    ],
    准: [
      {
        form: '準',
        example: '很准',
        counterExample: '很快批准',
        when: [isAfter(INTENSIFIERS), endsPredicate],
      },
      {
        form: '准',
        example: '不准说话',
        counterExample: '这个钟不准',
        when: [isAfter('不'), not(endsPredicate), not(isBefore('時 確 備 的'))],
      },
    ],
    丑: [
      {
        form: '醜',
        example: '他很丑',
        counterExample: '他演小丑',
        when: [isAfter(INTENSIFIERS), endsPredicate],
      },
    ],
    咸: [
      {
        form: '鹹',
        example: '太咸了',
        counterExample: '咸丰年间',
        when: [isAfter(INTENSIFIERS), endsPredicate],
      },
    ],
    赞: [
      {
        form: '讚',
        example: '按赞',
        counterExample: '很赞成',
        when: [isAfter(`按 ${INTENSIFIERS}`), not(isBefore('成 同 助'))],
      },
    ],
    云: [
      {
        form: '雲',
        example: '天上的云',
        counterExample: '人云亦云',
        when: [isAfter('的 朵'), anyOf(endsPredicate, isBefore(INTENSIFIERS))],
      },
    ],
    系: [
      {
        form: '繫',
        example: '系安全带',
        counterExample: '中文系的学生',
        when: [isBefore('安全帶 鞋帶')],
      },
    ],
    冲: [
      {
        form: '沖',
        example: '冲咖啡',
        counterExample: '冲出去',
        when: [isBefore('咖啡 茶 牛奶 馬桶')],
      },
    ],
    复: [
      {
        form: '覆',
        example: '请回复我',
        counterExample: '这回复习了',
        when: [isAfter('回'), anyOf(endsPredicate, isBefore(`${PRONOUNS} 郵件 信息 消息 留言`))],
      },
    ],
    ...mapValues(WORDS_BY_SURNAME, (word, surname) => createSurnameRules(surname, word)),
  }),
);
