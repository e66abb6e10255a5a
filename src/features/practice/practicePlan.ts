import type { PracticeRequest } from '../../core/practice/practiceRequest';
import type { SessionOrigin } from '../../core/records/createSession';
import type { PracticeItem } from '../../core/typing/typingTarget';
import type { Stores } from '../../storage/stores';

export interface PracticePlan {
  readonly origin: SessionOrigin;
  readonly items: readonly PracticeItem[];
}

/** Returns null if the request names no items, or ones that the learner has not unlocked. */
export function createPracticePlan(request: PracticeRequest, stores: Stores): PracticePlan | null {
  const progress = stores.sessions.stages.find(({ stage }) => stage.id === request.stageId);
  const items = progress?.stage.rounds[request.roundIndex]?.items;
  return items && progress.state !== 'locked' ? { origin: request, items } : null;
}
