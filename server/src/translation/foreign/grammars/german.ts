import { createWordSet } from '../../vocabulary';
import { applyStages, type Grammar, removeAccents, type RewriteRule } from '../grammar';

const ARTICLE_RULES: RewriteRule[] = [[/^(der|die|das|den|dem|des|ein(e[mnrs]?)?|sich) /, '']];

const ENDING_RULES: RewriteRule[] = [
  // Plurals, cases and adjective endings
  [/(?<=.{3})n$/, ''],
  [/(?<=.{2})(e[mnrs]?|s|se|nen)$/, ''],
  // Feminine nouns
  [/(?<=.{4})in(nen)?$/, ''],
  // Verb forms
  [/(?<=.{3})(e|e?st|e?t)$/, 'en'],
  [/(?<=.{3})(t|e?ten?)$/, 'en'],
  [/^(?:ge)?(.{2,}e[lr])t(en?)?$/, '$1n'],
  [/^(ab|an|auf|aus|ein|mit|vor|zu)?ge(.{3,}?)(e?t|en)$/, '$1$2en'],
];

const UMLAUT_RULES: RewriteRule[] = [
  [/ä(?!.*[äöü])/, 'a'],
  [/ö(?!.*[äöü])/, 'o'],
  [/ü(?!.*[äöü])/, 'u'],
];

const STOP_WORDS = createWordSet(`
  der die das den dem des ein eine einen einem einer ich du er sie es wir ihr mich mir dich dir uns
  sich mein meine meinen meinem meiner dein deine bin bist ist sind war habe hast hat haben und zu
  zum zur in im an am auf mit von vom für bei nach aus um`);

function transliterateUmlauts(headword: string): string {
  return headword.replaceAll('ä', 'ae').replaceAll('ö', 'oe').replaceAll('ü', 'ue');
}

export const german: Grammar = {
  listBaseForms: (text) => applyStages([ARTICLE_RULES, ENDING_RULES, UMLAUT_RULES], text),
  listSpellings(headword) {
    const spelling = headword.replaceAll('ß', 'ss');
    return [spelling, transliterateUmlauts(spelling), removeAccents(spelling)];
  },
  isStopWord: (word) => STOP_WORDS.has(word),
};
