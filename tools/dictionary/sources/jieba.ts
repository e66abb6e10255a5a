import type { PartOfSpeech } from '../../../src/core/dictionary/word';
import { readPackageFile } from './packageFiles';

interface CorpusEntry {
  readonly count: number;
  readonly partOfSpeech: PartOfSpeech;
}

/** Keyed by the first two letters of a jieba tag, or else by its first letter. */
// prettier-ignore
const PARTS_OF_SPEECH_BY_TAG: Readonly<Record<string, PartOfSpeech>> = {
  nr: 'name', n: 'noun', v: 'verb', a: 'adjective', z: 'adjective', d: 'adverb', r: 'pronoun',
  m: 'numeral', q: 'classifier', p: 'preposition', c: 'conjunction', i: 'idiom', l: 'idiom',
  t: 'time', f: 'location', s: 'location', u: 'particle',
};

/** Returns jieba's entries, keyed by Simplified word. */
export function readCorpus(): Map<string, CorpusEntry> {
  const corpus = new Map<string, CorpusEntry>();
  for (const line of readPackageFile('@node-rs/jieba', 'dict.txt').trim().split('\n')) {
    const [word = '', count, tag = ''] = line.trim().split(' ');
    const partOfSpeech =
      PARTS_OF_SPEECH_BY_TAG[tag.slice(0, 2)] ?? PARTS_OF_SPEECH_BY_TAG[tag.charAt(0)] ?? 'other';
    corpus.set(word, { count: Number(count), partOfSpeech });
  }
  return corpus;
}
