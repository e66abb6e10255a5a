import type { Href } from 'expo-router';

import type { Stage } from '../../../core/course/course';
import { PRACTICE_MODES, type PracticeMode } from '../../../core/practice/practiceModes';
import { createPracticeHref } from '../../../core/practice/practiceRequest';
import type { SessionOrigin } from '../../../core/records/createSession';
import { isModeUnlocked } from '../../../core/records/stageProgress';
import { formatRoundTitle } from '../../../i18n/format';
import { t } from '../../../i18n/i18n';
import { countMistakes } from '../../../storage/queries';
import type { Stores } from '../../../storage/stores';

export interface NextStep {
  readonly label: string;
  readonly href: Href;
}

function createStep(title: string, href: Href): NextStep {
  return { label: t('practice.summary.nextRound', { title }), href };
}

function createRoundStep(stage: Stage, roundIndex: number, mode: PracticeMode): NextStep {
  const href = createPracticeHref({ kind: 'stage', mode, stageId: stage.id, roundIndex });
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
  const progress = sessions.stages.find(({ state }) => state === 'available');
  return progress && createRoundStep(progress.stage, progress.nextRoundIndex ?? 0, 'typing');
}

function findMistakeDrill(stores: Stores): NextStep | undefined {
  if (countMistakes(stores) === 0) return undefined;
  return {
    label: t('practice.summary.drillMistakes'),
    href: createPracticeHref({ kind: 'mistakes' }),
  };
}

export function getNextStep(origin: SessionOrigin, stores: Stores): NextStep {
  return (
    findFollowingRound(origin, stores) ??
    findPathRound(stores) ??
    findMistakeDrill(stores) ??
    createStep(t('picker.title'), '/picker')
  );
}
