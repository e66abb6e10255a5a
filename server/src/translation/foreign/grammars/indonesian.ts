import { createWordSet } from '../../vocabulary';
import { applyStages, type Grammar, type RewriteRule } from '../grammar';

const CLITIC_RULES: RewriteRule[] = [[/(?<=.{3})(nya|ku|mu|lah|kah)$/, '']];

const ROOT_RULES: RewriteRule[] = [
  // Plurals and classifiers
  [/^(\S+) \1$/, '$1'],
  [/^(sebuah|seorang|seekor|para) /, ''],
  // Verb prefixes, some of which replace the root's first letter
  [/^(di|ber|meng|mem|men)(?=.{4})/, ''],
  [/^me(?=[lmnrwy].{3})/, ''],
  [/^meng(?=[aeiou])/, 'k'],
  [/^meny(?=[aeiou])/, 's'],
  [/^mem(?=[aeiou])/, 'p'],
  [/^men(?=[aeiou])/, 't'],
];

/** Speech uses a verb's root, where dictionaries have its active form. */
const ACTIVE_VERB_RULES: RewriteRule[] = [
  [/^(k|(?=[aeiough]))/, 'meng'],
  [/^s/, 'meny'],
  [/^(p|(?=[bf]))/, 'mem'],
  [/^(t|(?=[cdj]))/, 'men'],
  [/^(?=[lmnrwy])/, 'me'],
  [/^/, 'ber'],
];

const STOP_WORDS = createWordSet(`
  saya aku kamu anda dia kami kita mereka ini itu yang di ke dari dan dengan untuk pada adalah akan
  sedang apakah sebuah seorang ya dong sih deh nih kok`);

export const indonesian: Grammar = {
  listBaseForms: (text) => applyStages([CLITIC_RULES, ROOT_RULES, ACTIVE_VERB_RULES], text),
  listSpellings: (headword) => [headword.replaceAll(' ', '')],
  isStopWord: (word) => STOP_WORDS.has(word),
};
