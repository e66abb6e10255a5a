import { createWordSet } from '../../vocabulary';
import { applyRules, applyStages, type Grammar, type RewriteRule } from '../grammar';

const KATAKANA_OFFSET = 'ア'.charCodeAt(0) - 'あ'.charCodeAt(0);

const POLITE_ENDING = /(ます|ました|ましょう)$/;
const SURU_ENDING = /を?(する|します|しました|した|して(いる|います|ください)?)$/;
const CONJUNCTIVE_AUXILIARY = /(?<=[てで])(いる|る|います|ください)$/;

/** From the stem that precedes ます. */
const STEM_RULES: RewriteRule[] = [
  [/い$/, 'う'],
  [/き$/, 'く'],
  [/ぎ$/, 'ぐ'],
  [/し$/, 'す'],
  [/ち$/, 'つ'],
  [/に$/, 'ぬ'],
  [/び$/, 'ぶ'],
  [/み$/, 'む'],
  [/り$/, 'る'],
  [/$/, 'る'],
];

const PAST_AND_CONJUNCTIVE_RULES: RewriteRule[] = [
  [/かった(です)?$/, 'い'],
  [/行っ[たて]$/, '行く'],
  [/っ[たて]$/, 'う'],
  [/っ[たて]$/, 'る'],
  [/っ[たて]$/, 'つ'],
  [/ん[だで]$/, 'む'],
  [/ん[だで]$/, 'ぶ'],
  [/ん[だで]$/, 'ぬ'],
  [/い[たて]$/, 'く'],
  [/い[だで]$/, 'ぐ'],
  [/し[たて]$/, 'す'],
  [/[たて]$/, 'る'],
];

const COPULA_RULES: RewriteRule[] = [[/(です|でした|だ|な|たち|達)$/, '']];
const HONORIFIC_RULES: RewriteRule[] = [[/^[おご](?=\p{Script=Han}|.{2})/u, '']];

/** These endings change the meaning, so they give suggestions but no translation. */
const NEGATIVE_AND_DESIRE_RULES: RewriteRule[] = [
  [/(ません|たい)$/, 'ます'],
  [/くない$/, 'い'],
  [/ない$/, 'る'],
];

const STOP_WORDS = createWordSet(`
  は が を に で と の も へ か ね よ や な だ た て し ま い ん です ます した せん たい ない
  でした でしょう しょう から まで ている てい います ください 私 僕 これ それ この その`);

function listVerbForms(text: string): string[] {
  const stemForms = POLITE_ENDING.test(text)
    ? applyRules(STEM_RULES, text.replace(POLITE_ENDING, ''))
    : [];
  return [
    ...applyRules([[SURU_ENDING, 'する']], text),
    ...stemForms,
    ...applyRules(PAST_AND_CONJUNCTIVE_RULES, text.replace(CONJUNCTIVE_AUXILIARY, '')),
    ...applyRules([[SURU_ENDING, '']], text),
  ];
}

function shiftKana(kana: string, offset: number): string {
  return String.fromCharCode(kana.charCodeAt(0) + offset);
}

export const japanese: Grammar = {
  listBaseForms: (text) => [
    ...listVerbForms(text),
    ...applyStages([COPULA_RULES, HONORIFIC_RULES], text),
  ],
  listRelatedWords: (span) => applyRules(NEGATIVE_AND_DESIRE_RULES, span),
  listSpellings: (headword) => [
    headword.replace(/[ぁ-ゖ]/g, (kana) => shiftKana(kana, KATAKANA_OFFSET)),
    headword.replace(/[ァ-ヶ]/g, (kana) => shiftKana(kana, -KATAKANA_OFFSET)),
  ],
  isStopWord: (word) => STOP_WORDS.has(word),
};
