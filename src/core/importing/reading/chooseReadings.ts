import type { Dictionary } from '../../dictionary/dictionary';
import { extractHanCharacters } from '../../zhuyin/han';
import { getTone, NEUTRAL_TONE, removeTone, replaceTone } from '../../zhuyin/syllable';
import { containsZhuyin, hasReadingMarks, parseReading } from './parseReading';

interface SyllableChoice {
  readonly character: string;
  readonly defaultReading: string;
  readonly listedReading: string;
  readonly nextReading: string;
  readonly isOnlyCharacter: boolean;
  /** True for Pinyin without any tone mark, whose syllables all parse as the neutral tone. */
  readonly isToneless: boolean;
}

/** Lists often print the tone that is spoken, while input methods expect the dictionary tone. */
function isSpokenTone(choice: SyllableChoice): boolean {
  const { character, defaultReading, listedReading, nextReading, isOnlyCharacter } = choice;
  if (removeTone(listedReading) !== removeTone(defaultReading)) return false;
  const isYiBuSandhi = character === '一' || character === '不';
  const isUnstressed = getTone(listedReading) === NEUTRAL_TONE && !isOnlyCharacter;
  const isThirdToneSandhi =
    getTone(defaultReading) === 3 &&
    getTone(nextReading) === 3 &&
    listedReading === replaceTone(defaultReading, 2);
  return isYiBuSandhi || isUnstressed || isThirdToneSandhi;
}

function chooseSyllable(choice: SyllableChoice, dictionary: Dictionary): string {
  const { character, defaultReading, listedReading } = choice;
  // The list is the only source for a character that the dictionary lacks.
  if (defaultReading === '') return listedReading;
  if (listedReading === defaultReading || isSpokenTone(choice)) return defaultReading;

  const options = [
    defaultReading,
    ...dictionary.listReadingOptions(character).map(({ reading }) => reading),
  ];
  if (options.includes(listedReading)) return listedReading;
  if (!choice.isToneless) return defaultReading;
  return (
    options.find((option) => removeTone(option) === removeTone(listedReading)) ?? defaultReading
  );
}

/** Returns the Zhuyin of `hanzi`. The list's `reading` selects among the dictionary's readings. */
export function chooseReadings(hanzi: string, reading: string, dictionary: Dictionary): string[] {
  const defaultReadings = dictionary.getReadings(hanzi);
  const listedReadings = parseReading(reading, defaultReadings.length);
  if (!listedReadings) return defaultReadings;

  const chosenReadings = extractHanCharacters(hanzi).map((character, index) =>
    chooseSyllable(
      {
        character,
        defaultReading: defaultReadings[index] ?? '',
        listedReading: listedReadings[index] ?? '',
        nextReading: defaultReadings[index + 1] ?? '',
        isOnlyCharacter: defaultReadings.length === 1,
        isToneless: !hasReadingMarks(reading),
      },
      dictionary,
    ),
  );
  const isUnchanged = chosenReadings.join() === defaultReadings.join();
  if (isUnchanged || containsZhuyin(reading)) return chosenReadings;

  // Pinyin may be mainland: 質 is ㄓˋ in 人質, but pǐnzhì must not change 品質 from ㄓˊ. So a word of
  // several characters changes only to a reading that the dictionary has for that word.
  let end = 0;
  return dictionary.segmentText(hanzi).flatMap((word) => {
    const start = end;
    end += extractHanCharacters(word).length;
    const wordReadings = chosenReadings.slice(start, end);
    const isAttested = wordReadings.length <= 1 || dictionary.hasWordReading(word, wordReadings);
    return isAttested ? wordReadings : defaultReadings.slice(start, end);
  });
}
