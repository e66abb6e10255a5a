import type { Stage } from '../core/course/course';
import {
  MAX_HANZI_LENGTH,
  MAX_MEANING_LENGTH,
  type ValidationError,
} from '../core/words/customItem';
import { isToneKey, type ZhuyinKey } from '../core/zhuyin/keys';
import { convertSymbolToPinyin } from '../core/zhuyin/pinyin';
import { getTone } from '../core/zhuyin/syllable';
import { t } from './i18n';

/** `ratio` runs from 0 to 1. */
export function formatPercent(ratio: number): string {
  return t('common.percent', { value: Math.round(ratio * 100) });
}

/** Returns minutes and seconds, such as 2:05. */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.round(durationMs / 1000);
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

/** Returns the round's theme, or the stage's title if the stage has one round. */
export function formatRoundTitle(stage: Stage, roundIndex: number): string {
  const theme = stage.rounds[roundIndex]?.theme;
  return theme ? t(`course.roundThemes.${theme}`) : t(`course.stageTitles.stage${stage.id}`);
}

/** Returns a name that a screen reader can speak. Tone marks would be read as punctuation. */
export function formatKeyName(key: ZhuyinKey): string {
  return isToneKey(key) ? t(`keys.toneNames.tone${getTone(key)}`) : key;
}

export function formatMemoryAid(key: ZhuyinKey): string {
  if (isToneKey(key)) return t(`keys.toneAids.tone${getTone(key)}`);
  const pinyin = convertSymbolToPinyin(key);
  return t('keys.memoryAid', { symbol: key, pinyin, aid: t(`keys.memoryAids.${key}`) });
}

export function formatValidationError(error: ValidationError): string {
  const maxLength = error === 'meaningTooLong' ? MAX_MEANING_LENGTH : MAX_HANZI_LENGTH;
  return t(`items.validationErrors.${error}`, { maxLength });
}
