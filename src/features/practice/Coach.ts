import { action, computed, makeObservable, observable, reaction } from 'mobx';

import { getExpectedKey } from '../../core/typing/typingEngine';
import { FIRST_TONE_KEY, isToneKey } from '../../core/zhuyin/keys';
import { formatMemoryAid } from '../../i18n/format';
import { t } from '../../i18n/i18n';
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
    return this.getIntroduction() ?? this.getToneReminder();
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

  private getIntroduction(): string | null {
    const { introducedKey, isHintVisible } = this.session;
    return introducedKey && isHintVisible ? formatMemoryAid(introducedKey) : null;
  }

  /** With the hint hidden, the reminder is the same for every tone, so it reveals nothing. */
  private getToneReminder(): string | null {
    const expectedKey = this.isIdle && getExpectedKey(this.session.typing);
    if (!expectedKey || !isToneKey(expectedKey)) return null;
    if (!this.session.isHintVisible) return t('practice.toneReminder');
    return expectedKey === FIRST_TONE_KEY ? t('practice.spaceReminder') : null;
  }
}
