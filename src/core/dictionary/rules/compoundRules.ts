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
  not,
  startsClause,
} from './conditions';
import type { RuleTable } from './contextRule';
import { PRONOUNS } from './wordClasses';

const isAfterManner = anyOf(isAfterReduplication, isAfterPartOfSpeech('adjective', 'idiom'));

/** Words that are sometimes two words, or another word. */
export const COMPOUND_RULES: RuleTable = {
  地面: [
    { reading: 'ㄉㄜ˙', example: '勇敢地面對問題', when: [isAfterManner, isBefore('對 臨 向')] },
  ],
  地下: [
    { reading: 'ㄉㄜ˙', example: '他很快地下了車', when: [isAfterManner, isBefore('了 著 起 個')] },
    { reading: 'ㄉㄜ˙', example: '雨不停地下', when: [isAfter('不停 不斷')] },
  ],
  地上: [{ reading: 'ㄉㄜ˙', example: '他匆匆地上了車', when: [isAfterManner, isBefore('了 著')] }],
  得到: [
    {
      reading: 'ㄉㄜ˙',
      example: '哪裡買得到',
      when: [isAfterWord('買 看 聽 找 吃 做 辦 想 聞 收 拿 借 猜 感覺')],
    },
  ],
  著手: [
    {
      reading: 'ㄓㄜ˙',
      example: '他們拉著手',
      when: [isAfterPartOfSpeech('verb'), isAfterSingleCharacter, not(isAfter('要 會 能 應 想'))],
    },
  ],
  還給: [
    {
      reading: 'ㄏㄞˊ',
      example: '他還給我買了禮物',
      when: [hasLaterMainVerb, not(hasEarlier('把 借')), hasLater('了 過')],
    },
  ],
  不了: [
    {
      reading: 'ㄌㄜ˙',
      characterIndex: 1,
      example: '不了，謝謝',
      when: [startsClause, endsClause],
    },
  ],
  好學: [
    {
      reading: 'ㄏㄠˇ',
      example: '中文好學嗎',
      when: [anyOf(isAfter('文 語 字 注音 拼音 這個 那個 哪個'), isAfter('文很 語很 字很 音很'))],
    },
  ],
  教會: [{ reading: 'ㄐㄧㄠ', example: '他教會我游泳', when: [isBefore(`${PRONOUNS} 了`)] }],
  長長: [{ reading: 'ㄓㄤˇ', example: '頭髮長長了', when: [isBefore('了 一點 以後 之後')] }],
  沒收: [{ reading: 'ㄇㄟˊ', example: '我沒收到信', when: [isBefore('到 好 完')] }],
};
