import { createTypingTarget, type PracticeItem } from '../../src/core/typing/typingTarget';
import { FIRST_TONE_KEY, type ZhuyinKey } from '../../src/core/zhuyin/keys';

export function listItemKeys(item: PracticeItem): ZhuyinKey[] {
  return createTypingTarget(item).syllables.flatMap(({ keySequences }) => keySequences[0] ?? []);
}

export function getKeyTestId(key: ZhuyinKey): string {
  return key === FIRST_TONE_KEY ? 'key-space' : `key-${key}`;
}
