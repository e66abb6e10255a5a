import { diffArrays } from 'diff';
import { pinyin } from 'pinyin-pro';

import type { Check, Clip } from './corpus';
import { spellInPinyin } from './spelling';

const HAN_DIGITS = '零一二三四五六七八九';

/** Whisper writes 十分鐘 as 10分鐘. Numbers from 10 to 99 take 十; others are read digit by digit. */
function spellNumber(digits: string): string {
  const hanDigits = digits.replace(/\d/g, (digit) => HAN_DIGITS.charAt(Number(digit)));
  if (!/^[1-9]\d$/.test(digits)) return hanDigits;
  return Array.from(hanDigits)
    .join('十')
    .replace(/^一|零$/g, '');
}

function convertToTonelessPinyin(text: string): string[] {
  const hanText = text.replace(/\d+/g, spellNumber);
  return pinyin(hanText, { toneType: 'none', type: 'array', nonZh: 'removed' });
}

/**
 * Returns one check for each syllable of the clip, which passes if the syllable is in the longest
 * common subsequence of the clip's and the transcript's toneless syllables.
 */
export function checkTranscript({ id, hanzi, syllables }: Clip, transcript: string): Check[] {
  // pinyin-pro has mainland readings, so it reads a correct 垃圾 as "la ji" and not "le se".
  const libraryReadings = convertToTonelessPinyin(hanzi);
  const expected = syllables.map(({ toneless }, index) => [
    spellInPinyin(toneless),
    ...libraryReadings.slice(index, index + 1),
  ]);
  const actual = convertToTonelessPinyin(transcript).map((reading) => [reading]);

  const changes = diffArrays(expected, actual, {
    comparator: (left, right) => left.some((reading) => right.includes(reading)),
  });
  return changes
    .filter(({ added }) => !added)
    .flatMap(({ removed, value }) =>
      value.map(([reading]) => ({
        passed: !removed,
        description: `${id}: expected ${reading} in "${transcript}"`,
      })),
    );
}
