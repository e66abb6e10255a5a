import {
  anyOf,
  endsClause,
  hasEarlier,
  hasLater,
  hasLaterMainVerb,
  isAfter,
  isAfterPartOfSpeech,
  isAfterReduplication,
  isAfterSingleCharacter,
  isAfterWord,
  isBefore,
  isBeforeLastWord,
  isBeforePartOfSpeech,
  isBeforeWord,
  isShortlyAfter,
  isShortlyBefore,
  not,
  startsClause,
} from './conditions';
import type { RuleTable } from './contextRule';
import { DEGREE_ADVERBS, NUMERALS, PRONOUNS } from './wordClasses';

const ADVERBS_BEFORE_MUST =
  '可 總 又 非 才 只 先 必須 一定 至少 可能 大概 恐怕 是不是 還是 所以 真的 最好 一下 前 後 了';
const VERBS_OF_NAMING = '稱 視 改 變 化 選 封 分 譽 列 評 定';
const VERBS_OF_SERVING = '服務 提供 做 準備 感到 著想 加油 擔心 舉行 帶來 付出';
const VERBS_BEFORE_LIAO = '吃 喝 做 走 去 來 受 忘 拿 用 跑 辦 管 改 幫 動 救';

/** Particles, prepositions, conjunctions and suffixes. */
export const FUNCTION_WORD_RULES: RuleTable = {
  得: [
    {
      reading: 'ㄉㄜ˙',
      example: '你拿得了嗎',
      when: [isAfterWord(VERBS_BEFORE_LIAO), isBefore('了')],
    },
    {
      reading: 'ㄉㄜˊ',
      example: '他得了冠軍',
      when: [anyOf(isBeforeWord('了 過'), isBefore('第 冠軍 滿分 高分 一百分 流感'), endsClause)],
    },
    { reading: 'ㄉㄜˊ', example: '因此而得此名', when: [isAfterWord('不 而 以 所 未')] },
    {
      reading: 'ㄉㄜˊ',
      example: '他得金牌',
      when: [isBeforeLastWord, isBeforePartOfSpeech('noun'), hasLater('獎 牌 分 病 症 癌 子 名')],
    },
    { reading: 'ㄉㄟˇ', example: '我得走了', when: [anyOf(startsClause, isAfter(PRONOUNS))] },
    {
      reading: 'ㄉㄟˇ',
      example: '明天還得上班',
      when: [anyOf(isAfter('就 也 都 還'), isAfterWord(ADVERBS_BEFORE_MUST))],
    },
    {
      reading: 'ㄉㄟˇ',
      example: '今天得加班',
      when: [
        isAfterPartOfSpeech('time', 'conjunction', 'pronoun', 'location'),
        not(isAfterSingleCharacter),
      ],
    },
    {
      reading: 'ㄉㄟˇ',
      example: '坐捷運得二十分鐘',
      when: [isBefore(NUMERALS), isShortlyBefore('分鐘 小時 鐘頭')],
    },
    {
      reading: 'ㄉㄟˇ',
      example: '媽媽得上班',
      when: [
        isAfterPartOfSpeech('noun', 'name'),
        anyOf(not(isAfterSingleCharacter), isAfter('人 事 錢')),
        anyOf(
          isBeforePartOfSpeech('verb'),
          isBefore('先 在 問 用 把 再 趕快 馬上 多練 多聽 多喝 多休息'),
        ),
        not(isBefore('像 要命 要死 讓 令')),
        not(isShortlyBefore('不 起來')),
      ],
    },
    { reading: 'ㄉㄜ˙', example: '她唱得很好', when: [] },
  ],
  地: [
    {
      reading: 'ㄉㄧˋ',
      example: '購買地的人',
      when: [anyOf(endsClause, isBefore('的 是 之 、 都 及 或 有 為'))],
    },
    { reading: 'ㄉㄜ˙', example: '一步一步地走', when: [isAfterReduplication] },
    {
      reading: 'ㄉㄜ˙',
      example: '他高興地說',
      when: [
        not(isAfterSingleCharacter),
        isAfterPartOfSpeech('adjective', 'adverb', 'idiom', 'verb', 'noun', 'name', 'other'),
      ],
    },
    { reading: 'ㄉㄜ˙', example: '大聲地唱', when: [isAfter('聲')] },
    {
      reading: 'ㄉㄜ˙',
      example: '很慢地走',
      when: [isAfterPartOfSpeech('adjective'), isShortlyAfter(DEGREE_ADVERBS)],
    },
  ],
  為: [
    {
      reading: 'ㄨㄟˊ',
      example: '為大家所熟知',
      when: [anyOf(endsClause, hasLater('所 之一'), isBefore('一種 、'))],
    },
    {
      reading: 'ㄨㄟˊ',
      example: '以他為榜樣',
      when: [hasEarlier('以'), not(hasEarlier('可以 所以 以後 以前'))],
    },
    { reading: 'ㄨㄟˊ', example: '大家選他為班長', when: [isShortlyAfter(VERBS_OF_NAMING)] },
    {
      reading: 'ㄨㄟˊ',
      example: '他為人很好',
      when: [isBeforeWord('人'), not(hasLater(VERBS_OF_SERVING))],
    },
    {
      reading: 'ㄨㄟˋ',
      example: '我真為你高興',
      when: [anyOf(isAfter(PRONOUNS), isBefore(`${PRONOUNS} 了 的 此`))],
    },
    {
      reading: 'ㄨㄟˋ',
      example: '別為小事生氣',
      when: [isAfter('要 會 想 在 是 能 該 意 都 常 別 可以 來 地')],
    },
    { reading: 'ㄨㄟˋ', example: '為理想而努力', when: [hasLater(`而 ${VERBS_OF_SERVING}`)] },
    {
      reading: 'ㄨㄟˋ',
      example: '為避免誤會',
      when: [startsClause, isBeforePartOfSpeech('verb'), not(hasLater('的'))],
    },
    {
      reading: 'ㄨㄟˋ',
      example: '醫生為病人開刀',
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
      when: [
        isAfterWord('得'),
        isShortlyAfter(VERBS_BEFORE_LIAO),
        not(isShortlyBefore('獎 病 名')),
      ],
    },
  ],
  著: [
    { reading: 'ㄓㄠˊ', example: '你猜得著嗎', when: [isAfterWord('不 得')] },
    { reading: 'ㄓㄠˊ', example: '被你猜著了', when: [isAfter('睡 找 猜 點'), isBefore('了')] },
    { reading: 'ㄓㄨˋ', example: '他所著的書', when: [isAfter('所')] },
  ],
  還: [
    {
      reading: 'ㄏㄨㄢˊ',
      example: '借了就要還',
      when: [anyOf(endsClause, isBefore('了 清 債 回去 回來 貸 房貸 卡費'))],
    },
    {
      reading: 'ㄏㄨㄢˊ',
      example: '明天還你錢',
      when: [isBefore(PRONOUNS), isShortlyBefore('錢 塊 元 書')],
    },
    {
      reading: 'ㄏㄨㄢˊ',
      example: '請記得還雨傘',
      when: [
        anyOf(isAfterWord('要 想 去 來 沒 先 可以'), isAfter('記得 忘記 忘了 去圖書館')),
        anyOf(isBeforePartOfSpeech('noun'), isBeforeWord(PRONOUNS)),
      ],
    },
    { reading: 'ㄏㄨㄢˊ', example: '我明天還你', when: [isBeforeWord(PRONOUNS), isBeforeLastWord] },
    {
      reading: 'ㄏㄨㄢˊ',
      example: '把筆還我吧',
      when: [isBefore(`給 ${PRONOUNS}`), hasEarlier('把 借 錢 再 會')],
    },
  ],
  和: [
    { reading: 'ㄏㄜˊ', example: '求兩數的和', when: [endsClause] },
    { reading: 'ㄏㄜˊ', example: '他們和好了', when: [isBefore('好了 好吧')] },
  ],
  子: [
    {
      reading: 'ㄗ˙',
      example: '一根蔥子',
      when: [isAfterPartOfSpeech('noun'), isAfterSingleCharacter],
    },
  ],
  兒: [
    { reading: 'ㄦ', example: '小狗兒', when: [not(startsClause), not(isAfter('的 一 我 吾 、'))] },
  ],
};
