import { listTaughtItems, selectDrillItems } from '../../core/coach/weakKeyDrill';
import { findWeakKeys } from '../../core/coach/weakKeys';
import type { PracticeRequest } from '../../core/practice/practiceRequest';
import { isModeUnlocked } from '../../core/practice/stageModes';
import type { SessionOrigin } from '../../core/records/createSession';
import { MAX_SESSION_ITEMS } from '../../core/records/session';
import type { PracticeItem } from '../../core/typing/typingTarget';
import { listMistakes } from '../../storage/queries';
import type { Stores } from '../../storage/stores';

export interface PracticePlan {
  readonly origin: SessionOrigin;
  readonly items: readonly PracticeItem[];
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
      return selectDrillItems(items, findWeakKeys(sessions.history), Math.random);
    }
  }
}

/** Returns null if the request names no items, or ones that the learner has not unlocked. */
export function createPracticePlan(request: PracticeRequest, stores: Stores): PracticePlan | null {
  const items = listRequestedItems(request, stores).slice(0, MAX_SESSION_ITEMS);
  if (items.length === 0) return null;
  if (request.kind === 'stage') return { items, origin: request };
  return {
    items,
    origin: { kind: request.kind, mode: request.mode, stageId: null, roundIndex: null },
  };
}
