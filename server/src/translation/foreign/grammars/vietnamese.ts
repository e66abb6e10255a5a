import { createWordSet } from '../../vocabulary';
import { applyStages, type Grammar, removeAccents, type RewriteRule } from '../grammar';

const CLASSIFIERS = 'con cái chiếc quả trái cuốn quyển tờ bức lá ngôi căn đôi sự cuộc màu'.split(
  ' ',
);

const PLURAL_RULES: RewriteRule[] = [[/^(những|các) /, '']];

/** A headword can have a classifier that the text lacks, or lack one that it has. */
const CLASSIFIER_RULES: RewriteRule[] = [
  [new RegExp(`^(${CLASSIFIERS.join('|')}) `), ''],
  ...CLASSIFIERS.map((classifier): RewriteRule => [/^/, `${classifier} `]),
];

const STOP_WORDS = createWordSet(`
  tôi tớ là của và với thì mà những các cái chiếc đã đang sẽ rồi bị này đó ấy ở à ạ nhé nha ơi`);

/** Both "hòa" and "hoà" are standard. */
function listTonePlacements(headword: string): string[] {
  const decomposed = headword.normalize('NFD');
  return [
    decomposed.replace(/([ou])(\p{Mark})([aey])(?= |$)/gu, '$1$3$2'),
    decomposed.replace(/([ou])([aey])(\p{Mark})(?= |$)/gu, '$1$3$2'),
  ].map((spelling) => spelling.normalize('NFC'));
}

/** Both "kỹ" and "kĩ" are standard. */
function listFinalVowelSpellings(headword: string): string[] {
  const finalVowel = /(?<=(^| )[hklmst])[iy](?=\p{Mark}?( |$))/gu;
  const decomposed = headword.normalize('NFD');
  return ['i', 'y'].map((vowel) => decomposed.replace(finalVowel, vowel).normalize('NFC'));
}

export const vietnamese: Grammar = {
  listBaseForms: (text) => applyStages([PLURAL_RULES, CLASSIFIER_RULES], text),
  listSpellings: (headword) => [
    ...listTonePlacements(headword),
    ...listFinalVowelSpellings(headword),
    removeAccents(headword).replaceAll('đ', 'd'),
  ],
  isStopWord: (word) => STOP_WORDS.has(word),
};
