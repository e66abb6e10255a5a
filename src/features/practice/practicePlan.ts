import { partition } from 'es-toolkit/array/partition';
import { shuffle } from 'es-toolkit/array/shuffle';

import { listTaughtItems, selectDrillItems } from '../../core/coach/weakKeyDrill';
import { listWeakKeys } from '../../core/coach/weakKeys';
import { listStageItems, type Stage } from '../../core/course/course';
import { findPack, listPackItems } from '../../core/packs/packs';
import type { CueContext } from '../../core/practice/cues';
import { PRACTICE_MODES, type PracticeMode } from '../../core/practice/practiceModes';
import type { PracticeRequest } from '../../core/practice/practiceRequest';
import type { Exercise } from '../../core/practice/practiceState';
import type { SessionOrigin } from '../../core/records/createSession';
import { getRoundId, type PracticeHistory } from '../../core/records/practiceHistory';
import { MAX_SESSION_ITEMS } from '../../core/records/session';
import { isModeUnlocked } from '../../core/records/stageProgress';
import { getStrength } from '../../core/review/strength';
import { createTypingTarget, type PracticeItem } from '../../core/typing/typingTarget';
import { isZhuyinSymbol } from '../../core/zhuyin/keys';
import { getMeanings } from '../../i18n/language';
import { listMistakes } from '../../storage/queries';
import type { Stores } from '../../storage/stores';
import { getTodayPlan } from '../../storage/todayQueries';

export interface PracticePlan {
  readonly origin: SessionOrigin;
  readonly exercises: readonly Exercise[];
}

const CHECK_CHARACTER_COUNT = 4;

/** Returns a lesson's symbols and a few of its characters. */
function listCheckItems(stage: Stage): PracticeItem[] {
  const [symbols, characters] = partition(listStageItems(stage), ({ hanzi }) =>
    isZhuyinSymbol(hanzi),
  );
  return [...symbols, ...shuffle(characters).slice(0, CHECK_CHARACTER_COUNT)];
}

function findUnlockedStage(
  { stageId, mode }: { stageId: number; mode: PracticeMode },
  { sessions }: Stores,
): Stage | undefined {
  return sessions.stages.find(
    (progress) => progress.stage.id === stageId && isModeUnlocked(progress, mode),
  )?.stage;
}

function listRequestedItems(request: PracticeRequest, stores: Stores): readonly PracticeItem[] {
  const { sessions, words } = stores;
  switch (request.kind) {
    case 'stage':
      return findUnlockedStage(request, stores)?.rounds[request.roundIndex]?.items ?? [];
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
    case 'pack': {
      const pack = findPack(request.packId);
      return pack && sessions.isPathCompleted ? listPackItems(pack) : [];
    }
    case 'today': {
      const { reviewItems, newItems } = getTodayPlan(stores, new Date());
      return [...reviewItems, ...newItems];
    }
    case 'check': {
      const stage = findUnlockedStage(request, stores);
      return stage ? listCheckItems(stage) : [];
    }
  }
}

function getOrigin(request: PracticeRequest): SessionOrigin {
  if (request.kind === 'stage') return request;
  return { kind: request.kind, mode: request.mode, stageId: null, roundIndex: null };
}

function getPathRun(request: PracticeRequest, history: PracticeHistory): CueContext['pathRun'] {
  if (request.kind !== 'stage') return undefined;
  return getRoundId(request.stageId, request.roundIndex) in history.rounds ? 'replay' : 'first';
}

/** Returns null if the request names no items, or ones that the learner has not unlocked. */
export function createPracticePlan(request: PracticeRequest, stores: Stores): PracticePlan | null {
  const items = listRequestedItems(request, stores).slice(0, MAX_SESSION_ITEMS);
  if (items.length === 0) return null;
  const { getCues, isShuffled } = PRACTICE_MODES[request.mode];
  const settings = stores.settings.current;
  const { history } = stores.sessions;
  const pathRun = getPathRun(request, history);
  const exercises = items.map((item) => ({
    ...createTypingTarget(item),
    cues: getCues(item, {
      settings,
      pathRun,
      meanings: getMeanings(),
      strength: getStrength(history, item.id),
    }),
  }));
  return { origin: getOrigin(request), exercises: isShuffled ? shuffle(exercises) : exercises };
}
