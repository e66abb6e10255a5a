import { ENGLISH_MEANINGS } from '../../src/core/meanings/en/meanings';
import { PRACTICE_MODES } from '../../src/core/practice/practiceModes';
import { startPractice, typeKey } from '../../src/core/practice/practiceState';
import { createTypingTarget } from '../../src/core/typing/typingTarget';
import { DEFAULT_SETTINGS } from '../../src/storage/schemas/settings';

export const TOUCH_SCREEN = { arrangement: 'iphone', isHardware: false };
export const HARDWARE_KEYBOARD = { arrangement: 'computer', isHardware: true };

/** Takes a `mode`, a patch of the default `settings`, and the other fields of a `CueContext`. */
export function startItems(items, { mode = 'typing', settings, ...context } = {}) {
  const cueContext = {
    ...context,
    meanings: ENGLISH_MEANINGS,
    settings: { ...DEFAULT_SETTINGS, ...settings },
  };
  const exercises = items.map((item) => ({
    ...createTypingTarget(item),
    cues: PRACTICE_MODES[mode].getCues(item, cueContext),
  }));
  return startPractice(mode, exercises, 0);
}

export function applyKeys(state, keys, device = TOUCH_SCREEN) {
  return [...keys].reduce((current, key) => typeKey(current, key, device, 0).state, state);
}
