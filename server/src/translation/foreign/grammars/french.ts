import { createWordSet } from '../../vocabulary';
import { applyRules, applyStages, type Grammar, removeAccents, type RewriteRule } from '../grammar';

const ARTICLE_RULES: RewriteRule[] = [[/^((le|la|les|une?|des|du|de la|se) |(de l|l|d|s)' ?)/, '']];

const ENDING_RULES: RewriteRule[] = [
  // Plurals
  [/(?<=.{3})[sx]$/, ''],
  [/aux$/, 'al'],
  [/^(\S{3,})[sx] (?=de |d'|à )/, '$1 '],
  // Feminine forms
  [/euses?$/, 'eux'],
  [/(euse|rice)s?$/, 'eur'],
  [/ères?$/, 'er'],
  [/ves?$/, 'f'],
  [/([lnst])\1es?$/, '$1'],
  [/(?<=.{3})es?$/, ''],
  // Present tense and participles
  [/(?<=.{3})(es?|ez|e?ons|ent|ée?s?|ai[st])$/, 'er'],
  [/(?<=[fv]r)e$/, 'ir'],
  [/(ien[st]|enue?s?)$/, 'enir'],
  [/(?<=.{3})(i[st]?|issons|issez|issent|ons|ez)$/, 'ir'],
  [/(?<=.{2})(s|t|u|ons|ez|ent)$/, 're'],
  [/d$/, 'dre'],
];

const ELISION_RULES: RewriteRule[] = [[/^([jmnt]|qu)'/, '']];

const STOP_WORDS = createWordSet(`
  le la les un une des du de au aux à a je tu il elle on nous vous ils elles me te mon ma mes ton ta
  tes son sa ses ce cet cette c'est suis es est sommes êtes sont j'ai ai as avez ont et en y ne que
  qui pour par sur dans`);

export const french: Grammar = {
  listBaseForms: (text) => applyStages([ARTICLE_RULES, ENDING_RULES], text),
  listRelatedWords: (span) => applyRules(ELISION_RULES, span),
  listSpellings: (headword) => [removeAccents(headword)],
  isStopWord: (word) => STOP_WORDS.has(word),
};
