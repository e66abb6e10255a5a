import { uniq, without } from 'es-toolkit';

import { appendValue } from '../appendValue';
import { type Grammar, normalizeForeignText } from './grammar';
import type { WordEntry } from './wordTable';

export class WordIndex {
  private readonly entriesByKey = new Map<string, WordEntry[]>();
  private readonly keysBySpelling = new Map<string, string[]>();

  /** Each headword takes its entries from the first of `sources` that has it. */
  constructor(grammar: Grammar, sources: readonly (readonly WordEntry[])[]) {
    const sourcesByHeadword = new Map<string, readonly WordEntry[]>();
    for (const source of sources) {
      for (const entry of source) {
        if (!sourcesByHeadword.has(entry.headword)) sourcesByHeadword.set(entry.headword, source);
        if (sourcesByHeadword.get(entry.headword) !== source) continue;
        appendValue(this.entriesByKey, normalizeForeignText(entry.headword), entry);
      }
    }
    for (const key of this.entriesByKey.keys()) {
      for (const spelling of without(uniq(grammar.listSpellings(key)), key)) {
        appendValue(this.keysBySpelling, spelling, key);
      }
    }
  }

  /** Returns the entries of `key`, or of the one word that it is another spelling of. */
  findEntries(key: string): readonly WordEntry[] {
    const entries = this.entriesByKey.get(key);
    if (entries) return entries;
    const homographs = this.listHomographs(key);
    const isUnambiguous = uniq(homographs.map(([best]) => best?.text)).length === 1;
    return isUnambiguous ? homographs.flat() : [];
  }

  /** Returns the entries of each other word that can be typed as `spelling`. */
  listHomographs(spelling: string): (readonly WordEntry[])[] {
    return (this.keysBySpelling.get(spelling) ?? []).map((key) => this.entriesByKey.get(key) ?? []);
  }
}
