import { diagnoseMiss } from '../../core/coach/diagnoseMiss';
import { getExpectedKey } from '../../core/typing/typingEngine';
import { FIRST_TONE_KEY, isToneKey } from '../../core/zhuyin/keys';
import { formatMemoryAid } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { formatDiagnosis, formatKeyLocation } from './coachText';
import type { PracticeSession } from './PracticeSession';

function explainWrongCandidate({ rejectedCandidate }: PracticeSession): string | null {
  if (!rejectedCandidate) return null;
  const { text, meaning } = rejectedCandidate;
  return meaning
    ? t('coach.wrongCandidate', { text, meaning })
    : t('coach.wrongCandidateWithoutMeaning', { text });
}

/** An explanation names the expected key, so there is none while the hint is hidden. */
function explainMiss(session: PracticeSession): string | null {
  const { latestMiss, target } = session;
  if (!latestMiss || !target || !session.isHintVisible) return null;
  const diagnosis = diagnoseMiss(target.item, latestMiss, session.arrangement);
  const isPositionError = !diagnosis || diagnosis.cause === 'adjacentKey';
  if (isPositionError && session.isUsingHardwareKeyboard) {
    return formatKeyLocation(latestMiss.expectedKey);
  }
  return diagnosis ? formatDiagnosis(diagnosis) : null;
}

function getIntroduction({ introducedKey, isHintVisible }: PracticeSession): string | null {
  return introducedKey && isHintVisible ? formatMemoryAid(introducedKey) : null;
}

/** Returns the coach message for the latest input, or null if there is none. */
export function getCoachMessage(session: PracticeSession): string | null {
  return explainWrongCandidate(session) ?? explainMiss(session) ?? getIntroduction(session);
}

/** With the hint hidden, the reminder is the same for every tone, so it reveals nothing. */
export function getToneReminder({ typing, isHintVisible }: PracticeSession): string | null {
  const expectedKey = getExpectedKey(typing);
  if (!expectedKey || !isToneKey(expectedKey)) return null;
  if (!isHintVisible) return t('coach.toneReminder');
  return expectedKey === FIRST_TONE_KEY ? t('coach.spaceReminder') : null;
}
