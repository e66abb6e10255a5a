import { packLexiconFile } from '../../src/core/inputMethod/lexiconFile';
import { BOUNDARY, type CorpusCounts, countCorpus } from './corpusCounts';
import { LanguageModel } from './LanguageModel';
import type { LexiconSources } from './lexiconSources';
import { type Bigram, packLexicon } from './packLexicon';
import { splitIntoTokens } from './tokenizer';
import { buildVocabulary, type VocabularyWord } from './vocabulary';
import { WEIGHTS } from './weights';
import { WordReadings } from './WordReadings';

const MIN_CORPUS_PHRASE_COUNT = 2;

interface TokenizedWord {
  readonly text: string;
  readonly tokens: readonly string[];
}

function listWords(
  vocabulary: ReadonlyMap<string, VocabularyWord>,
  { phrases }: CorpusCounts,
): TokenizedWord[] {
  const corpusPhrases = [...phrases.keys()].filter(
    (text) => phrases.getCount(text) >= MIN_CORPUS_PHRASE_COUNT && !vocabulary.has(text),
  );
  return [...vocabulary.keys(), ...corpusPhrases].map((text) => ({
    text,
    tokens: splitIntoTokens(vocabulary, text),
  }));
}

/** Keeps the bigrams that would change the model most if they were backed off. */
function selectBigrams(model: LanguageModel, tokens: ReadonlySet<string>): Bigram[] {
  const bigrams: (Bigram & { divergence: number })[] = [];
  for (const left of tokens) {
    const { ratios, leftBackoff } = model.getTransitions(left);
    const leftProbability = model.getProbability(left);
    for (const [right, ratio] of ratios) {
      if (!tokens.has(right)) continue;
      const backoffRatio = leftBackoff * model.getRightBackoff(right);
      const divergence =
        leftProbability *
        model.getProbability(right) *
        (ratio * Math.log(ratio / backoffRatio) - ratio + backoffRatio);
      bigrams.push({ left, right, ratio, divergence });
    }
  }
  return bigrams
    .sort((first, second) => second.divergence - first.divergence)
    .slice(0, WEIGHTS.maxBigramCount);
}

/** Returns the content of the lexicon file. */
export function buildLexicon(sources: LexiconSources): Uint8Array {
  const vocabulary = buildVocabulary(sources);
  const counts = countCorpus(vocabulary, sources.clauses);
  const allWords = listWords(vocabulary, counts);
  const allTokens = allWords.filter(({ tokens }) => tokens.length === 1).map(({ text }) => text);
  const model = new LanguageModel(vocabulary, counts, [BOUNDARY, ...allTokens]);

  /** A phrase's own counts can make it likelier than the sequence of its tokens. */
  function getProbability({ text, tokens }: TokenizedWord): number {
    const sequenceProbability = model.getSequenceProbability(tokens);
    if (tokens.length === 1) return sequenceProbability;
    const repeatCount = Math.max(0, counts.phrases.getCount(text) - 1);
    const countedProbability =
      WEIGHTS.sourcePhrase * (vocabulary.get(text)?.probability ?? 0) +
      (WEIGHTS.corpusPhrase * repeatCount) / counts.tokens.total;
    return Math.max(sequenceProbability, countedProbability);
  }

  const words = allWords
    .map((word) => ({ ...word, probability: getProbability(word) }))
    .sort((first, second) => second.probability - first.probability)
    .filter(({ text }, rank) => rank < WEIGHTS.maxWordCount || text.length === 1);

  const readings = new WordReadings(sources, counts.readings);
  const entries = words.flatMap((word) =>
    Array.from(readings.getProbabilities(word.text), ([reading, probability]) => ({
      ...word,
      zhuyin: reading.split(' '),
      probability: word.probability * probability,
    })),
  );
  const usedTokens = new Set([BOUNDARY, ...words.flatMap(({ tokens }) => tokens)]);
  const arrays = packLexicon(entries, selectBigrams(model, usedTokens), model);
  return packLexiconFile(arrays);
}
