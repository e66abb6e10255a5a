import { uniq } from 'es-toolkit/array/uniq';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { PracticeMode } from '../practice/practiceModes';
import { isMiss, type TypingState } from '../typing/typingEngine';
import { countKeys, rankKeys } from './keyHistory';
import type { KeyMiss, KeyStatistics, Recall, Session } from './session';
import { createSessionTimes } from './sessionTimes';

function listKeyStatistics({ keystrokes }: TypingState): KeyStatistics[] {
  const counts = countKeys(keystrokes.map((keystroke) => keystroke.expectedKey));
  return rankKeys((key) => counts[key]).map(({ key, count }) => ({ key, attemptCount: count }));
}

function listMisses({ targets, keystrokes }: TypingState): KeyMiss[] {
  const misses = keystrokes.filter(isMiss);
  return targets.flatMap(({ item }, itemIndex) =>
    misses
      .filter((keystroke) => keystroke.itemIndex === itemIndex)
      .map(({ syllableIndex, expectedKey, pressedKey, activeMs }) => ({
        itemId: item.id,
        syllableIndex,
        expectedKey,
        pressedKey,
        activeMs: Math.round(activeMs),
      })),
  );
}

export interface SessionOrigin extends Pick<Session, 'kind' | 'stageId' | 'roundIndex'> {
  readonly mode: PracticeMode;
}

interface SessionDetails extends SessionOrigin {
  readonly id: string;
  readonly startedAt: Date;
  readonly endedAt: Date;
  readonly recalls: readonly Recall[];
}

export function createSession(state: TypingState, details: SessionDetails): Session {
  return {
    ...details,
    ...createSessionTimes(details.startedAt, details.endedAt, state.timer.activeMs),
    itemIds: uniq(state.targets.map((target) => target.item.id)),
    keystrokeCount: state.keystrokes.length,
    characterCount: sumBy(state.targets, (target) => target.syllables.length),
    keyStatistics: listKeyStatistics(state),
    misses: listMisses(state),
  };
}
