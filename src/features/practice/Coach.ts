import { action, computed, makeObservable, observable, reaction } from 'mobx';

import { diagnoseMiss } from '../../core/coach/diagnoseMiss';
import { getExpectedKey } from '../../core/typing/typingEngine';
import { FIRST_TONE_KEY, isToneKey } from '../../core/zhuyin/keys';
import { formatMemoryAid } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { formatDiagnosis, formatKeyLocation } from './coachText';
import type { PracticeSession } from './PracticeSession';

const IDLE_TIMEOUT_MS = 1200;

/** Decides what the cat says during a session. */
export class Coach {
  private isIdle = false;

  constructor(private readonly session: PracticeSession) {
    makeObservable<this, 'isIdle' | 'setIdle'>(this, {
      isIdle: observable,
      message: computed,
      setIdle: action,
    });
  }

  get message(): string | null {
    return (
      this.explainWrongCandidate() ??
      this.explainMiss() ??
      this.getIntroduction() ??
      this.getToneReminder()
    );
  }

  /** Returns a function that stops the timer. */
  startIdleTimer(): () => void {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    const dispose = reaction(
      () => this.session.typing.keystrokes.length,
      () => {
        this.setIdle(false);
        clearTimeout(timeout);
        timeout = setTimeout(() => this.setIdle(true), IDLE_TIMEOUT_MS);
      },
    );
    return () => {
      dispose();
      clearTimeout(timeout);
    };
  }

  private setIdle(isIdle: boolean): void {
    this.isIdle = isIdle;
  }

  private explainWrongCandidate(): string | null {
    if (!this.session.rejectedCandidate) return null;
    const { text, meaning } = this.session.rejectedCandidate;
    return meaning
      ? t('coach.wrongCandidate', { text, meaning })
      : t('coach.wrongCandidateWithoutMeaning', { text });
  }

  /** An explanation names the expected key, so there is none while the hint is hidden. */
  private explainMiss(): string | null {
    const { session } = this;
    const { latestMiss, target } = session;
    if (!latestMiss || !target || !session.isHintVisible) return null;
    const diagnosis = diagnoseMiss(target.item, latestMiss, session.arrangement);
    const isPositionError = !diagnosis || diagnosis.cause === 'adjacentKey';
    if (isPositionError && session.isUsingHardwareKeyboard) {
      return formatKeyLocation(latestMiss.expectedKey);
    }
    return diagnosis ? formatDiagnosis(diagnosis) : null;
  }

  private getIntroduction(): string | null {
    const { introducedKey, isHintVisible } = this.session;
    return introducedKey && isHintVisible ? formatMemoryAid(introducedKey) : null;
  }

  /** With the hint hidden, the reminder is the same for every tone, so it reveals nothing. */
  private getToneReminder(): string | null {
    const expectedKey = this.isIdle && getExpectedKey(this.session.typing);
    if (!expectedKey || !isToneKey(expectedKey)) return null;
    if (!this.session.isHintVisible) return t('coach.toneReminder');
    return expectedKey === FIRST_TONE_KEY ? t('coach.spaceReminder') : null;
  }
}
