import type { Diagnosis } from '../../core/coach/diagnoseMiss';
import type { Tip } from '../../core/coach/tips';
import type { CoachMessage } from '../../core/practice/practiceView';
import { getPhysicalKey } from '../../core/zhuyin/dachenLayout';
import { FIRST_TONE_KEY, getKeyGlyph, type ZhuyinKey } from '../../core/zhuyin/keys';
import { convertSyllableToPinyin, convertSymbolToPinyin } from '../../core/zhuyin/pinyin';
import { getTone, NEUTRAL_TONE, replaceTone } from '../../core/zhuyin/syllable';
import { formatMemoryAid } from '../../i18n/format';
import { t } from '../../i18n/i18n';

const NAMED_KEY_CODES = ['Minus', 'Semicolon', 'Comma', 'Period', 'Slash', 'Space'] as const;

function formatCause(
  { cause, expectedKey, tonelessSyllable }: Tip | Diagnosis,
  pressedKey = '',
): string {
  // Code point order is Zhuyin order.
  const [first = '', second = ''] = [expectedKey, pressedKey].sort();
  const final = tonelessSyllable.slice(-1);
  return t(`coach.causes.${cause}`, {
    expected: getKeyGlyph(expectedKey),
    expectedName: expectedKey === FIRST_TONE_KEY ? t('coach.punctuationKeys.Space') : expectedKey,
    expectedPinyin: convertSymbolToPinyin(expectedKey),
    expectedTone: t(`coach.tones.tone${getTone(expectedKey)}`),
    pressed: getKeyGlyph(pressedKey),
    pressedPinyin: convertSymbolToPinyin(pressedKey),
    first,
    second,
    syllable: tonelessSyllable,
    pinyin: convertSyllableToPinyin(replaceTone(tonelessSyllable, NEUTRAL_TONE)),
    final,
    finalPinyin: convertSymbolToPinyin(final),
  });
}

/** Names the key's position on a hardware keyboard and the finger that types it. */
function formatKeyLocation(key: ZhuyinKey): string {
  const { code, latinLabel, finger } = getPhysicalKey(key);
  const namedCode = NAMED_KEY_CODES.find((candidate) => candidate === code);
  return t('coach.keyLocation', {
    key: getKeyGlyph(key),
    keyName: namedCode ? t(`coach.punctuationKeys.${namedCode}`) : latinLabel,
    finger: t(`coach.fingers.${finger}`),
  });
}

export function formatDiagnosis(diagnosis: Diagnosis): string {
  const { cause, isHardware, expectedKey, pressedKey } = diagnosis;
  const isPositionError = cause === 'adjacentKey' || cause === 'unrelatedSymbol';
  return isHardware && isPositionError
    ? formatKeyLocation(expectedKey)
    : formatCause(diagnosis, pressedKey);
}

export function formatCoachMessage(message: CoachMessage): string {
  switch (message.type) {
    case 'miss':
      return formatDiagnosis(message.diagnosis);
    case 'tip':
      return formatCause(message.tip);
    case 'memoryAid':
      return formatMemoryAid(message.key);
    case 'reminder':
      return t(`coach.${message.subject}Reminder`);
  }
}
