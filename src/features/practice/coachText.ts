import type { Diagnosis } from '../../core/coach/diagnoseMiss';
import { getPhysicalKey } from '../../core/zhuyin/dachenLayout';
import { getKeyGlyph, isZhuyinSymbol, type ZhuyinKey } from '../../core/zhuyin/keys';
import { convertSyllableToPinyin, convertSymbolToPinyin } from '../../core/zhuyin/pinyin';
import { NEUTRAL_TONE, replaceTone } from '../../core/zhuyin/syllable';
import { t } from '../../i18n/i18n';

const NAMED_KEY_CODES = ['Minus', 'Semicolon', 'Comma', 'Period', 'Slash', 'Space'] as const;

function getSymbolPinyin(text: string): string {
  return isZhuyinSymbol(text) ? convertSymbolToPinyin(text) : '';
}

export function formatDiagnosis(diagnosis: Diagnosis): string {
  const { cause, expectedKey, pressedKey, tonelessSyllable } = diagnosis;
  // Code point order is Zhuyin order.
  const [first = '', second = ''] = [expectedKey, pressedKey].sort();
  const final = tonelessSyllable.slice(-1);
  return t(`coach.causes.${cause}`, {
    expected: getKeyGlyph(expectedKey),
    expectedPinyin: getSymbolPinyin(expectedKey),
    pressed: getKeyGlyph(pressedKey),
    pressedPinyin: getSymbolPinyin(pressedKey),
    first,
    second,
    syllable: tonelessSyllable,
    pinyin: convertSyllableToPinyin(replaceTone(tonelessSyllable, NEUTRAL_TONE)),
    final,
    finalPinyin: getSymbolPinyin(final),
  });
}

/** Names the key's position on a hardware keyboard and the finger that types it. */
export function formatKeyLocation(key: ZhuyinKey): string {
  const { code, latinLabel, finger } = getPhysicalKey(key);
  const namedCode = NAMED_KEY_CODES.find((candidate) => candidate === code);
  return t('coach.keyLocation', {
    key: getKeyGlyph(key),
    keyName: namedCode ? t(`coach.punctuationKeys.${namedCode}`) : latinLabel,
    finger: t(`coach.fingers.${finger}`),
  });
}
