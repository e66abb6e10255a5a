import { shuffle } from 'es-toolkit';

import { listTaughtItems, selectDrillItems } from '../../core/coach/weakKeyDrill';
import { listWeakKeys } from '../../core/coach/weakKeys';
import type { CueContext } from '../../core/practice/cues';
import { PRACTICE_MODES } from '../../core/practice/practiceModes';
import type { PracticeRequest } from '../../core/practice/practiceRequest';
import type { Exercise } from '../../core/practice/practiceState';
import type { SessionOrigin } from '../../core/records/createSession';
import { getRoundId } from '../../core/records/practiceHistory';
import { MAX_SESSION_ITEMS } from '../../core/records/session';
import { isModeUnlocked } from '../../core/records/stageProgress';
import { createTypingTarget, type PracticeItem } from '../../core/typing/typingTarget';
import { listMistakes } from '../../storage/queries';
import type { Stores } from '../../storage/stores';

export interface PracticePlan {
  readonly origin: SessionOrigin;
  readonly exercises: readonly Exercise[];
}

function listRequestedItems(request: PracticeRequest, stores: Stores): readonly PracticeItem[] {
  const { sessions, words } = stores;
  switch (request.kind) {
    case 'stage': {
      const progress = sessions.stages.find(({ stage }) => stage.id === request.stageId);
      if (!progress || !isModeUnlocked(progress, request.mode)) return [];
      return progress.stage.rounds[request.roundIndex]?.items ?? [];
    }
    case 'custom':
      if (!sessions.isPathCompleted) return [];
      return request.itemIds.flatMap((itemId) => words.findItem(itemId) ?? []);
    case 'mistakes':
      return listMistakes(stores).map(({ item }) => item);
    case 'weakKeys': {
      const ownItems = sessions.isPathCompleted ? words.items : [];
      const items = [...listTaughtItems(sessions.stages), ...ownItems];
      return selectDrillItems(items, listWeakKeys(sessions.history), Math.random);
    }
  }
}

function getOrigin(request: PracticeRequest): SessionOrigin {
  if (request.kind === 'stage') return request;
  return { kind: request.kind, mode: request.mode, stageId: null, roundIndex: null };
}

function getCueContext(request: PracticeRequest, { settings, sessions }: Stores): CueContext {
  if (request.kind !== 'stage') return { settings: settings.current };
  const isReplay = getRoundId(request.stageId, request.roundIndex) in sessions.history.rounds;
  return { settings: settings.current, pathRun: isReplay ? 'replay' : 'first' };
}

/** Returns null if the request names no items, or ones that the learner has not unlocked. */
export function createPracticePlan(request: PracticeRequest, stores: Stores): PracticePlan | null {
  const items = listRequestedItems(request, stores).slice(0, MAX_SESSION_ITEMS);
  if (items.length === 0) return null;
  const { getCues, isShuffled } = PRACTICE_MODES[request.mode];
  const context = getCueContext(request, stores);
  const exercises = items.map((item) => ({
    ...createTypingTarget(item),
    cues: getCues(item, context),
  }));
  return { origin: getOrigin(request), exercises: isShuffled ? shuffle(exercises) : exercises };
}
