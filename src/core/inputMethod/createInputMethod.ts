import { generateCandidatePaths, listWholeConversions } from './candidateOrder';
import type { Candidate, InputMethod } from './inputMethod';
import { Lattice } from './Lattice';
import { openLexiconFile } from './lexiconFile';
import { matchPinyin, normalizePinyin } from './matchPinyin';
import { matchZhuyin } from './matchZhuyin';
import type { Path } from './path';
import { BOUNDARY_TOKEN, ScoredLexicon } from './ScoredLexicon';
import { decodeSyllable } from './syllableCodes';
import type { WordPrefix } from './wordPrefix';

function createCandidate(lexicon: ScoredLexicon, lastPath: Path): Candidate {
  let text = '';
  const zhuyin: string[] = [];
  for (let path: Path | null = lastPath; path; path = path.previous) {
    const tones = lexicon.getTones(path.word);
    for (let prefix: WordPrefix = path.prefix; prefix.parent; prefix = prefix.parent) {
      const index = prefix.syllableCount - 1;
      text = lexicon.getCharacter(path.word, path.prefix.syllableCount, index) + text;
      zhuyin.push(decodeSyllable(lexicon.getSyllableCode(prefix.node), tones, index));
    }
  }
  zhuyin.reverse();
  return { text, zhuyin, keyCount: lastPath.prefix.end, lastToken: lastPath.lastToken };
}

/** Returns the first `maxCount` candidates of `paths` that have distinct texts. */
function collectCandidates(
  lexicon: ScoredLexicon,
  paths: Iterable<Path>,
  maxCount: number,
): Candidate[] {
  const candidatesByText = new Map<string, Candidate>();
  for (const path of paths) {
    const candidate = createCandidate(lexicon, path);
    if (!candidatesByText.has(candidate.text)) candidatesByText.set(candidate.text, candidate);
    if (candidatesByText.size >= maxCount) break;
  }
  return [...candidatesByText.values()];
}

/** Opens the input method over `lexiconBytes` without parsing them. Throws if they are invalid. */
export function createInputMethod(lexiconBytes: Uint8Array): InputMethod {
  const lexicon = new ScoredLexicon(openLexiconFile(lexiconBytes));
  const zhuyinLattice = new Lattice(lexicon, matchZhuyin);
  const pinyinLattice = new Lattice(lexicon, matchPinyin);
  return {
    listCandidates(keys, maxCount = Infinity, contextToken = BOUNDARY_TOKEN) {
      zhuyinLattice.setInput(keys, contextToken);
      return collectCandidates(lexicon, generateCandidatePaths(zhuyinLattice), maxCount);
    },

    listPinyinCandidates(pinyin, maxCount) {
      pinyinLattice.setInput(normalizePinyin(pinyin), BOUNDARY_TOKEN);
      return collectCandidates(lexicon, listWholeConversions(pinyinLattice), maxCount);
    },
  };
}
