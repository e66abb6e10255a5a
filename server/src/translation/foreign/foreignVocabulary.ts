import { partition } from 'es-toolkit';

import type { GlossedText } from '../../../../src/core/api/translation';
import { listSenses, readGlossary, type Sense } from '../glossary';
import { partitionSenses, type Phrasebook } from '../phrasebook';
import type { Vocabulary } from '../vocabulary';
import { normalizeForeignText } from './grammar';
import { type ForeignLanguage, GRAMMARS } from './grammars/grammars';
import { WordIndex } from './WordIndex';
import { readWordTable, type WordEntry } from './wordTable';

function createWordEntry({ term, text, meaning, isNarrow }: Sense): WordEntry {
  return { headword: term, text, meaning: isNarrow ? meaning : undefined };
}

function convertToGlossedText({ text, headword, meaning = headword }: WordEntry): GlossedText {
  return { text, meaning };
}

/** Returns the sources of a vocabulary in order of preference. */
export function loadWordSources(language: ForeignLanguage, phrasebook: Phrasebook): WordEntry[][] {
  const { narrowSenses, generalSenses } = partitionSenses(phrasebook);
  return [
    [...readGlossary(language).flatMap(listSenses), ...generalSenses].map(createWordEntry),
    readWordTable(language),
    narrowSenses.map(createWordEntry),
  ];
}

/** Puts "Essen" before "essen" if `text` has the capital, and after it otherwise. */
function sortByLetterCase(entries: readonly WordEntry[], text: string): WordEntry[] {
  const hasCapital = (word: string) => /\p{Uppercase}\S*$/u.test(word);
  return partition(entries, ({ headword }) => hasCapital(headword) === hasCapital(text)).flat();
}

export function createForeignVocabulary(
  language: ForeignLanguage,
  sources: readonly (readonly WordEntry[])[],
): Vocabulary {
  const grammar = GRAMMARS[language];
  const index = new WordIndex(grammar, sources);

  function findEntries(text: string): WordEntry[] {
    const key = normalizeForeignText(text);
    const baseForms = grammar.isStopWord(key) ? [] : grammar.listBaseForms(key);
    const entries = [key, ...baseForms]
      .map((form) => index.findEntries(form))
      .find(({ length }) => length > 0);
    return sortByLetterCase(entries ?? [], text);
  }

  function listHomographs(text: string): GlossedText[] {
    return index
      .listHomographs(normalizeForeignText(text))
      .flatMap(([best]) => (best ? convertToGlossedText(best) : []));
  }

  return {
    normalizeText: normalizeForeignText,
    isStopWord: (word) => grammar.isStopWord(normalizeForeignText(word)),
    lookUpText(text) {
      const candidates = findEntries(text).map((entry) => ({
        text: entry.text,
        meaning: entry.englishGloss ?? entry.meaning ?? entry.headword,
      }));
      return candidates.length > 0 ? [...candidates, ...listHomographs(text)] : [];
    },
    lookUpSpan(span) {
      const relatedWords = grammar.listRelatedWords?.(normalizeForeignText(span)) ?? [];
      const [best] = [span, ...relatedWords].flatMap(findEntries);
      return best ? [convertToGlossedText(best)] : listHomographs(span);
    },
  };
}
