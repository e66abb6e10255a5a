import { createWordSet } from '../../vocabulary';
import { applyRules, applyStages, type Grammar, type RewriteRule } from '../grammar';

/** Endings change letters inside a syllable, so these rules match decomposed text. */
function decomposeRules(rules: readonly RewriteRule[]): RewriteRule[] {
  return rules.map(([{ source }, replacement]) => [
    new RegExp(source.normalize('NFD')),
    replacement.normalize('NFD'),
  ]);
}

/** To the infinitive, which ends in 아 or 어: 먹어요 and 먹었어요 give 먹어. */
const TENSE_RULES = decomposeRules([
  [/(요| ?주세요)?$/, ''],
  [/ᆻ(어요?|습니다|다)$/, ''],
]);

/** From the infinitive to the dictionary form. */
const INFINITIVE_RULES = decomposeRules([
  [/해$/, '하다'],
  [/(아|어)$/, '다'],
  [/워$/, 'ᆸ다'],
  [/ᆯ(라|러)$/, '르다'],
  [/ᆯ어$/, 'ᆮ다'],
  [/ᅪ$/, 'ᅩ다'],
  [/ᅯ$/, 'ᅮ다'],
  [/ᅧ$/, 'ᅵ다'],
  [/ᅫ$/, 'ᅬ다'],
  [/[ᅡᅥᅢᅧ]$/, '$&다'],
  [/[ᅡᅥ]$/, 'ᅳ다'],
]);

/** For endings that follow the stem, some of which remove its final ㄹ. */
const STEM_RULES = decomposeRules([
  [/(?<=.)(습니다|ᆸ니다|(으)?세요|고)$/, '다'],
  [/(ᆸ니다|세요)$/, 'ᆯ다'],
]);

const MODIFIER_RULES = decomposeRules([
  [/운$/, 'ᆸ다'],
  [/(는|은|ᆫ|게|기)$/, '다'],
]);

/** A verb in 하다 and its noun have the same translation. */
const VERBAL_NOUN_RULES: RewriteRule[] = [[/(?<=.{2}) ?하다$/, '']];

const NOUN_RULES: RewriteRule[] = [
  [/(?<=.)(들|이에요|예요|입니다)$/, ''],
  [/(?<=.{2})$/, '하다'],
];

const PARTICLE_RULES: RewriteRule[] = [
  [/(?<=.)[은는이가을를에도로의와과]$/, ''],
  [/(?<=.)(에서|에게|한테|으로|까지|부터|하고|이?랑)$/, ''],
];

const STOP_WORDS = createWordSet(
  '나 나는 내 내가 저 저는 제 제가 너 너는 이 그 좀 수 것 거 싶어요',
);

function listVerbForms(text: string): string[] {
  const decomposed = text.normalize('NFD');
  return [
    ...applyRules(STEM_RULES, decomposed),
    ...applyRules(TENSE_RULES, decomposed).flatMap((form) => applyRules(INFINITIVE_RULES, form)),
  ].map((form) => form.normalize('NFC'));
}

export const korean: Grammar = {
  listBaseForms: (text) => [
    ...[text, ...listVerbForms(text)].flatMap((form) => applyStages([VERBAL_NOUN_RULES], form)),
    ...applyRules(NOUN_RULES, text),
    ...applyRules(MODIFIER_RULES, text.normalize('NFD')).map((form) => form.normalize('NFC')),
  ],
  listRelatedWords: (span) => applyRules(PARTICLE_RULES, span),
  listSpellings: (headword) => [headword.replaceAll(' ', '')],
  isStopWord: (word) => STOP_WORDS.has(word),
};
