import { createWordSet } from '../../vocabulary';
import { applyRules, applyStages, type Grammar, removeAccents, type RewriteRule } from '../grammar';

const ARTICLE_RULES: RewriteRule[] = [[/^(el|la|los|las|un|una|unos|unas) /, '']];

const NUMBER_AND_GENDER_RULES: RewriteRule[] = [
  [/(?<=.{3})s$/, ''],
  [/(?<=.{3})es$/, ''],
  [/ces$/, 'z'],
  [/(?<=.{2})as?$/, 'o'],
  [/(?<=or|es|ol|an)as?$/, ''],
];

const VERB_RULES: RewriteRule[] = [
  [/(?<=[aei]r)(se|me|te|nos)$/, ''],
  [/(?<=.{2})(o|as?|amos|an|ando|ado|é|ó|aste|aron|aba)$/, 'ar'],
  [/(?<=.{2})(o|es?|emos|en|iendo|ido|í|ió|iste|ieron|ía)$/, 'er'],
  [/(?<=.{2})(o|es?|imos|en|iendo|ido|í|ió|iste|ieron|ía)$/, 'ir'],
];

const STEM_RULES: RewriteRule[] = [
  [/ie?(?=[^aeiou]+[aei]r$)/, 'e'],
  [/ue(?=[^aeiou]+[aei]r$)/, 'o'],
];

const STOP_WORDS = createWordSet(`
  el la los las un una unos unas de del a al en y que yo tú él ella me te se nos lo le les mi mis tu
  tus su sus soy eres es somos son estoy estás está están he has ha con por para`);

export const spanish: Grammar = {
  listBaseForms: (text) => [
    ...applyStages([ARTICLE_RULES, NUMBER_AND_GENDER_RULES], text),
    ...applyRules(VERB_RULES, text).flatMap((verb) => applyStages([STEM_RULES], verb)),
  ],
  listSpellings: (headword) => [
    headword.replace(/[áéíóúü]/g, removeAccents),
    removeAccents(headword),
  ],
  isStopWord: (word) => STOP_WORDS.has(word),
};
