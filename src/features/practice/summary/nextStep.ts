import type { Href } from 'expo-router';

import { findNextChatId } from '../../../core/chat/chatProgress';
import type { Stage } from '../../../core/course/course';
import { PRACTICE_MODES, type PracticeMode } from '../../../core/practice/practiceModes';
import { createPracticeHref } from '../../../core/practice/practiceRequest';
import type { SessionOrigin } from '../../../core/records/createSession';
import { findCurrentStage, isModeUnlocked } from '../../../core/records/stageProgress';
import { formatRoundTitle } from '../../../i18n/format';
import { t } from '../../../i18n/i18n';
import { countMistakes } from '../../../storage/queries';
import type { Stores } from '../../../storage/stores';
import { getTodayPlan, isTodayDone } from '../../../storage/todayQueries';

export interface NextStep {
  readonly label: string;
  readonly href: Href;
}

function createStep(title: string, href: Href): NextStep {
  return { label: t('common.next', { title }), href };
}

function createRoundStep(stage: Stage, roundIndex: number, mode: PracticeMode): NextStep {
  const href = createPracticeHref({ kind: 'stage', mode, stageId: stage.id, roundIndex });
  if (roundIndex === 0) return createStep(t(`course.stageTitles.stage${stage.id}`), href);
  return createStep(formatRoundTitle(stage, roundIndex), href);
}

/** After a round in an extra mode, such as listening, the following round in that mode. */
function findFollowingRound(origin: SessionOrigin, { sessions }: Stores): NextStep | undefined {
  if (origin.kind !== 'stage' || PRACTICE_MODES[origin.mode].advancesPath) return undefined;
  const rounds = sessions.stages
    .filter((progress) => isModeUnlocked(progress, origin.mode))
    .flatMap(({ stage }) => stage.rounds.map((_, roundIndex) => ({ stage, roundIndex })));
  const index = rounds.findIndex(
    ({ stage, roundIndex }) => stage.id === origin.stageId && roundIndex === origin.roundIndex,
  );
  const round = rounds[index + 1];
  return round && createRoundStep(round.stage, round.roundIndex, origin.mode);
}

function findPathRound({ sessions }: Stores): NextStep | undefined {
  const progress = findCurrentStage(sessions.stages);
  return progress && createRoundStep(progress.stage, progress.nextRoundIndex ?? 0, 'typing');
}

function findMistakeDrill(stores: Stores): NextStep | undefined {
  if (countMistakes(stores) === 0) return undefined;
  return {
    label: t('practice.summary.drillMistakes'),
    href: createPracticeHref({ kind: 'mistakes' }),
  };
}

function findToday(stores: Stores): NextStep | undefined {
  const now = new Date();
  if (isTodayDone(stores, now) || getTodayPlan(stores, now).reviewItems.length === 0)
    return undefined;
  return createStep(t('today.startLabel'), createPracticeHref({ kind: 'today' }));
}

function findChat({ sessions }: Stores): NextStep | undefined {
  return findNextChatId(sessions.history) && createStep(t('chat.title'), '/chats');
}

export function getNextStep(origin: SessionOrigin, stores: Stores): NextStep {
  return (
    findFollowingRound(origin, stores) ??
    findPathRound(stores) ??
    findToday(stores) ??
    findMistakeDrill(stores) ??
    findChat(stores) ??
    createStep(t('packs.title'), '/packs')
  );
}
