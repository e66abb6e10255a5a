import { containsHan } from '../../zhuyin/han';
import { getMeanConfidence, type RecognizedCharacter } from '../lineReader';

/** How strongly a reading indicates Chinese text. The model reads characters into any shape. */
export type TextEvidence = 'none' | 'weak' | 'strong';

const MIN_WEAK_CONFIDENCE = 0.25;
const MIN_STRONG_CONFIDENCE = 0.4;
const MIN_STRONG_SINGLE_CHARACTER_CONFIDENCE = 0.6;

/** The characters that windows, fences, tiles, ladders and roofs are read as. */
const GEOMETRIC_CHARACTERS =
  '一二三十卅廿丁工土士王丰干井口回日曰目田由甲申中皿四冊川山凹凸品呂圖國同門卜人入八了上下';

export function rateEvidence(reading: readonly RecognizedCharacter[]): TextEvidence {
  const characters = reading.filter(({ text }) => containsHan(text));
  const distinctiveCharacters = characters.filter(
    ({ text }) => !GEOMETRIC_CHARACTERS.includes(text),
  );
  if (distinctiveCharacters.length === 0) {
    return getMeanConfidence(characters) >= MIN_STRONG_SINGLE_CHARACTER_CONFIDENCE
      ? 'weak'
      : 'none';
  }
  const confidence = getMeanConfidence(distinctiveCharacters);
  const strongConfidence =
    distinctiveCharacters.length === 1
      ? MIN_STRONG_SINGLE_CHARACTER_CONFIDENCE
      : MIN_STRONG_CONFIDENCE;
  if (confidence >= strongConfidence) return 'strong';
  return confidence >= MIN_WEAK_CONFIDENCE ? 'weak' : 'none';
}
