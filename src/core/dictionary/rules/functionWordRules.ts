import {
  allOf,
  anyOf,
  endsClause,
  hasEarlierWord,
  hasLater,
  hasLaterMainVerb,
  hasLaterWord,
  isAfter,
  isAfterOnly,
  isAfterPartOfSpeech,
  isAfterReduplication,
  isAfterSingleCharacter,
  isAfterWord,
  isBefore,
  isBeforePartOfSpeech,
  isBeforeWord,
  not,
  startsClause,
} from './conditions';
import type { RuleTable } from './contextRule';
import { DEGREE_ADVERBS, NUMBERS, PRONOUNS } from './wordClasses';

const WORDS_BEFORE_MUST =
  '這 那 看來 可 總 又 非 才 只 先 必須 一定 至少 可能 大概 恐怕 是不是 還是 所以 真的 最好 一下 前 後 了 人 事 錢';
const VERBS_OF_NAMING = '以 稱 視 改 選 封 列 評 定';
const VERBS_OF_SERVING =
  '服務 提供 做 準備 感到 著想 加油 擔心 舉行 帶來 付出 設計 起見 工作 煩惱 緊張 吵架 乾杯';
const VERBS_BEFORE_LIAO = '吃 喝 做 走 去 來 受 忘 拿 用 跑 辦 管 改 幫 動 救';

/** Particles, prepositions, adverbs and suffixes. */
export const FUNCTION_WORD_RULES: RuleTable = {
  得: [
    {
      reading: 'ㄉㄜ˙',
      example: '你拿得了嗎',
      counterExample: '他得了冠軍',
      when: [isAfterWord(VERBS_BEFORE_LIAO), isBefore('了')],
    },
    {
      reading: 'ㄉㄜˊ',
      example: '他得了冠軍',
      counterExample: '我得過去一下',
      when: [
        anyOf(
          isBeforeWord('了 過'),
          isBefore('第 冠軍 金牌 滿分 高分 一百分 幾分 過獎 流感'),
          endsClause,
        ),
      ],
    },
    {
      reading: 'ㄉㄟˇ',
      example: '我得走了',
      counterExample: '我得了感冒',
      when: [
        anyOf(
          startsClause,
          isAfter(`${PRONOUNS} 就 也 都 還`),
          isAfterWord(WORDS_BEFORE_MUST),
          allOf(
            isAfterPartOfSpeech('noun', 'name', 'time', 'conjunction', 'pronoun', 'location'),
            not(isAfterSingleCharacter),
            not(isBefore(`${DEGREE_ADVERBS} 像 要命 要死 讓 令 怎麼樣`)),
            not(isBeforePartOfSpeech('adjective', 'idiom')),
          ),
        ),
      ],
    },
    { reading: 'ㄉㄜ˙', example: '她唱得很好', counterExample: '今天得加班', when: [] },
  ],
  地: [
    {
      reading: 'ㄉㄜ˙',
      example: '一步一步地走',
      counterExample: '這一塊地',
      when: [anyOf(isAfterReduplication, isAfter('很快 很慢 大聲 小聲'))],
    },
    {
      reading: 'ㄉㄜ˙',
      example: '他高興地說',
      counterExample: '廚房地很髒',
      when: [
        not(isAfterSingleCharacter),
        isAfterPartOfSpeech('adjective', 'adverb', 'idiom', 'verb', 'noun', 'name', 'other'),
        not(anyOf(endsClause, isBefore('的 是 之 、 都 及 或 有 為 很 太'))),
      ],
    },
  ],
  地下: [
    {
      reading: 'ㄉㄜ˙',
      example: '他很快地下了車',
      counterExample: '掉到地下了',
      when: [
        anyOf(isAfterReduplication, isAfterPartOfSpeech('adjective', 'idiom')),
        isBefore('了 著 起 個'),
      ],
    },
  ],
  為: [
    {
      reading: 'ㄨㄟˊ',
      example: '以他為榜樣',
      counterExample: '我可以為所有人加油',
      when: [
        anyOf(
          endsClause,
          hasEarlierWord(VERBS_OF_NAMING),
          hasLaterWord('所 之一'),
          isBefore(NUMBERS),
        ),
        not(hasLater(VERBS_OF_SERVING)),
      ],
    },
    {
      reading: 'ㄨㄟˊ',
      example: '他為人很好',
      counterExample: '他常為人著想',
      when: [isBeforeWord('人'), not(hasLater(VERBS_OF_SERVING))],
    },
    {
      reading: 'ㄨㄟˋ',
      example: '為所有人',
      counterExample: '票價為五十元',
      when: [
        anyOf(
          isAfter(`${PRONOUNS} 要 會 想 在 是 能 該 意 都 常 別 可以 來 地`),
          isBefore(`${PRONOUNS} 所有 所愛 別人 家人 了 的 此`),
          hasLater(`而 ${VERBS_OF_SERVING}`),
        ),
      ],
    },
    {
      reading: 'ㄨㄟˋ',
      example: '醫生為病人開刀',
      counterExample: '台北為台灣最大的城市',
      when: [
        hasLaterMainVerb,
        anyOf(startsClause, isAfterPartOfSpeech('adverb', 'noun', 'name')),
        not(isAfterSingleCharacter),
      ],
    },
  ],
  了: [
    {
      reading: 'ㄌㄧㄠˇ',
      example: '你拿得了嗎',
      counterExample: '吃太多得了胃病',
      when: [isAfter(VERBS_BEFORE_LIAO.replace(/\S+/g, '$&得'))],
    },
    {
      reading: 'ㄌㄧㄠˇ',
      example: '我搬不了這個',
      counterExample: '不了，謝謝',
      when: [isAfterWord('不'), not(isAfterOnly('不'))],
    },
  ],
  著: [
    {
      reading: 'ㄓㄠˊ',
      example: '你猜得著嗎',
      counterExample: '你得拿著',
      when: [isAfterWord('不 得')],
    },
    {
      reading: 'ㄓㄠˊ',
      example: '被你猜著了',
      counterExample: '別站著了',
      when: [isAfter('睡 找 猜 點'), isBefore('了')],
    },
  ],
  著手: [
    {
      reading: 'ㄓㄜ˙',
      example: '他們拉著手',
      counterExample: '我們要著手準備',
      when: [isAfterPartOfSpeech('verb'), isAfterSingleCharacter, not(isAfter('要 會 能 應 想'))],
    },
  ],
  還: [
    {
      reading: 'ㄏㄨㄢˊ',
      example: '借了就要還',
      counterExample: '你還了解什麼',
      when: [anyOf(endsClause, isBeforeWord('了 清 我 你 妳 您 他 她 我們 你們 他們 房貸 卡費'))],
    },
    {
      reading: 'ㄏㄨㄢˊ',
      example: '請記得還雨傘',
      counterExample: '我記得還剩一個',
      when: [
        anyOf(isAfterWord('要 想 去 來 沒 先 記得 忘記'), hasEarlierWord('把')),
        anyOf(isBeforePartOfSpeech('noun'), isBefore('這本 那本 回去 回來')),
      ],
    },
  ],
  和: [{ reading: 'ㄏㄜˊ', example: '求兩數的和', counterExample: '我和你', when: [endsClause] }],
  子: [
    {
      reading: 'ㄗ˙',
      example: '一根蔥子',
      counterExample: '他有一子',
      when: [isAfterPartOfSpeech('noun'), isAfterSingleCharacter],
    },
  ],
};
