import { orderBy } from 'es-toolkit';

import type { ReadingOption } from '../../../src/core/dictionary/dictionary';
import { RULES_BY_WORD } from '../../../src/core/dictionary/rules/resolveReadings';
import type { Word } from '../../../src/core/dictionary/word';
import { listAcceptedReadings } from '../../../src/core/zhuyin/acceptedReadings';
import { READING_EXAMPLES } from '../corrections/usage';
import { countCurrentSenses } from '../glosses';
import { PairCounter } from '../PairCounter';
import type { SourceData } from '../sourceData';

/** A character is chosen alone, so its use as a word (事) outweighs its use in compounds (市). */
const WEIGHTS_BY_WORD_LENGTH: Readonly<Record<number, number>> = { 1: 8, 2: 1 };
const LONG_WORD_WEIGHT = 0.1;

// Penalties are in units of `Word.cost`.
const EXAMPLE_LENGTH_PENALTY = 5;
const NAME_OR_VARIANT_PENALTY = 20;
const PHRASE_PENALTY = 40;

/** Returns how often each character has each reading, alone or in a word. */
export function countReadings(
  { frequencies, headwords, readings }: SourceData,
  words: ReadonlyMap<string, Word>,
): PairCounter {
  const counts = new PairCounter();
  for (const { text, zhuyin, isHeadword } of words.values()) {
    const weight = WEIGHTS_BY_WORD_LENGTH[zhuyin.length] ?? LONG_WORD_WEIGHT;
    const count = isHeadword ? weight * frequencies.getCount(text) : 0;
    Array.from(text).forEach((character, index) =>
      counts.addWeight(character, zhuyin[index] ?? '', count),
    );
  }
  for (const { traditional, zhuyin, definitions, isProperNoun } of [...headwords.values()].flat()) {
    const reading = zhuyin.join('');
    if (
      readings.isStandardReading(traditional, reading) &&
      (isProperNoun || countCurrentSenses(definitions) > 0)
    ) {
      counts.addWeight(traditional, reading, 0);
    }
  }
  for (const [word, rules] of RULES_BY_WORD) {
    for (const { reading } of rules) counts.addWeight(word.charAt(0), reading, 1);
  }
  for (const [character, reading] of READING_EXAMPLES) counts.addWeight(character, reading, 0);
  return counts;
}

function scoreExample({ headwords, orthography }: SourceData, word: Word): number {
  const isOrdinaryWord =
    orthography.applyTaiwanForms(word.text) === word.text &&
    (headwords
      .get(word.text)
      ?.some(
        (entry) =>
          !entry.isProperNoun &&
          !entry.isAlternativeSpelling &&
          countCurrentSenses(entry.definitions) > 0,
      ) ??
      true);
  const penalty =
    EXAMPLE_LENGTH_PENALTY * word.zhuyin.length +
    (isOrdinaryWord ? 0 : NAME_OR_VARIANT_PENALTY) +
    (word.isHeadword ? 0 : PHRASE_PENALTY);
  return -(word.cost + penalty);
}

/** Returns example words, keyed by a character followed by its reading. */
function selectExamples(data: SourceData, words: ReadonlyMap<string, Word>): Map<string, string> {
  const examples = new Map<string, string>();
  const offerExample = (character: string, reading: string, example: string) => {
    if (!examples.has(character + reading)) examples.set(character + reading, example);
  };

  for (const [character, reading, example] of READING_EXAMPLES)
    offerExample(character, reading, example);
  const candidates = [...words.values()]
    .filter((word) => word.zhuyin.length > 1)
    .map((word) => ({ word, score: scoreExample(data, word) }));
  for (const { word } of orderBy(candidates, ['score'], ['desc'])) {
    Array.from(word.text).forEach((character, index) =>
      offerExample(character, word.zhuyin[index] ?? '', word.text),
    );
  }
  for (const { traditional, zhuyin, definitions } of [...data.headwords.values()].flat()) {
    if (definitions[0]?.startsWith('surname '))
      offerExample(traditional, zhuyin.join(''), `姓${traditional}`);
  }
  for (const [word, rules] of RULES_BY_WORD) {
    for (const { reading, example } of rules) offerExample(word.charAt(0), reading, example);
  }
  return examples;
}

/** Adds the readings that typing accepts in place of a listed one, such as ㄕㄨㄟˊ for 誰. */
function addAcceptedVariants(
  character: string,
  options: readonly ReadingOption[],
): ReadingOption[] {
  const variants = options.flatMap(({ reading, exampleWord }) =>
    listAcceptedReadings(character, [reading])
      .flat()
      .map((variant) => ({ reading: variant, exampleWord })),
  );
  return [...options, ...variants].filter(
    (option, index, allOptions) =>
      allOptions.findIndex(({ reading }) => reading === option.reading) === index,
  );
}

/** Omits characters with one reading and no example, for which the word table is enough. */
export function buildReadingOptions(
  data: SourceData,
  words: ReadonlyMap<string, Word>,
  readingCounts: PairCounter,
): Map<string, ReadingOption[]> {
  const examples = selectExamples(data, words);
  const optionsByCharacter = new Map<string, ReadingOption[]>();
  for (const character of readingCounts.listKeys()) {
    const options = readingCounts
      .listValues(character)
      .map((reading) => ({ reading, exampleWord: examples.get(character + reading) ?? '' }));
    if (options.length > 1 || options[0]?.exampleWord)
      optionsByCharacter.set(character, addAcceptedVariants(character, options));
  }
  return optionsByCharacter;
}
