import fs from 'node:fs';
import path from 'node:path';

import { program } from 'commander';

import { appendValue } from '../../server/src/translation/appendValue';
import { loadDictionary } from '../../server/src/translation/english/dictionary';
import { loadEnglishLexicons } from '../../server/src/translation/english/englishVocabulary';
import {
  FOREIGN_LANGUAGES,
  type ForeignLanguage,
} from '../../server/src/translation/foreign/grammars/grammars';
import { getWordTablePath } from '../../server/src/translation/foreign/wordTable';
import { readGlossary } from '../../server/src/translation/glossary';
import { createPhrasebook } from '../../server/src/translation/phrasebook';
import { readChineseWords } from './chineseWords';
import { readCldrSenses } from './cldr';
import type { WordSense } from './concept';
import { readEdictSenses } from './edict';
import { readFreedictSenses } from './freedict';
import { readHanjaSenses } from './hanja';
import { rankTranslations } from './rankTranslations';
import { createConceptTranslator } from './translateConcept';
import { createWordnetReader } from './wordnets';

/** Up to four words, with no digits, brackets or affix hyphens. */
const PLAIN_HEADWORD = /^[\p{Letter}\p{Mark}]+([ '’-][\p{Letter}\p{Mark}]+){0,3}$/u;
/** Symbols such as "Al" and "SA" would answer for "al" and "sa". */
const ABBREVIATION = /^([a-z]|[A-Z][A-Za-z]?)$/;
const NUMBERED_MONTH = /^(\d+[月월]|Tháng \d+)$/i;
/** Wiktionary's extracts have historical Han spellings, and Albanian words among the Spanish. */
const FOREIGN_LETTERS: Partial<Record<ForeignLanguage, RegExp>> = {
  ko: /\p{Script=Han}/u,
  vi: /\p{Script=Han}/u,
  es: /[ëç]/,
};

function isUsefulHeadword(language: ForeignLanguage, headword: string): boolean {
  if (NUMBERED_MONTH.test(headword)) return true;
  if (ABBREVIATION.test(headword) || FOREIGN_LETTERS[language]?.test(headword)) return false;
  return PLAIN_HEADWORD.test(headword);
}

function groupByHeadword(senses: readonly WordSense[]): Map<string, WordSense[]> {
  const sensesByHeadword = new Map<string, WordSense[]>();
  for (const sense of senses) {
    appendValue(sensesByHeadword, sense.headword.normalize('NFC'), sense);
  }
  return sensesByHeadword;
}

function buildWordTables(corporaDirectory: string, shareDirectory: string): void {
  const phrasebook = createPhrasebook('en');
  const chineseWords = readChineseWords();
  const translateConcept = createConceptTranslator({
    chineseWords,
    lexicons: loadEnglishLexicons(phrasebook, loadDictionary()),
    taiwanWords: new Set([...readGlossary('en'), ...phrasebook.words].map(({ text }) => text)),
  });
  const readWordnetSenses = createWordnetReader(corporaDirectory);
  const resolvePath = (fileName: string) => path.join(shareDirectory, fileName);
  const extraSenses: Partial<Record<ForeignLanguage, WordSense[]>> = {
    ja: readEdictSenses(resolvePath('edict/edict')),
    ko: readHanjaSenses(resolvePath('libhangul/hanja/hanja.txt'), chineseWords),
    id: readFreedictSenses(resolvePath('dictd/freedict-eng-ind.dict.dz')),
  };

  for (const language of FOREIGN_LANGUAGES) {
    const sensesByHeadword = groupByHeadword([
      ...readWordnetSenses(language),
      ...readCldrSenses(resolvePath('unicode/cldr/common'), language),
      ...(extraSenses[language] ?? []),
    ]);
    const lines = [...sensesByHeadword].flatMap(([headword, senses]) => {
      if (!isUsefulHeadword(language, headword)) return [];
      const cells = rankTranslations(senses, translateConcept).flatMap(({ text, englishGloss }) => [
        text,
        englishGloss,
      ]);
      return cells.length > 0 ? `${headword}\t${cells.join('\t')}\n` : [];
    });
    fs.writeFileSync(getWordTablePath(language), lines.sort().join(''));
    console.log(`${language}: ${lines.length} headwords`);
  }
}

program
  .name('words:build')
  .argument('<corpora>', "the corpora directory of NLTK's data")
  .argument('[share]', "the directory of Debian's data packages", '/usr/share')
  .action(buildWordTables)
  .parse();
