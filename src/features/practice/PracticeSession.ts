import { action, computed, makeObservable, observableRef } from 'mobx';

import { findCourseItem } from '../../core/course/course';
import {
  getExpectedKey,
  isFinished,
  isMiss,
  type Keystroke,
  pauseTyping,
  pressKey,
  resumeTyping,
  startTyping,
  type TypingState,
} from '../../core/typing/typingEngine';
import {
  createTypingTarget,
  type KeySequence,
  type TypingTarget,
} from '../../core/typing/typingTarget';
import type { ZhuyinKey } from '../../core/zhuyin/keys';
import type { Haptics } from '../../services/haptics';
import type { Settings } from '../../storage/schemas/settings';
import type { KeyHighlight } from '../../ui/keyboard/Key';
import { KeyFlashes } from '../../ui/keyboard/KeyFlashes';
import type { PracticePlan } from './practicePlan';

/**
 * The observable state of one running session. Views read the narrowest computed value that they
 * need, so a keystroke renders only the cell and the keys that it changed.
 */
export class PracticeSession {
  readonly startedAt = new Date();
  typing: TypingState;
  private readonly flashes = new KeyFlashes();

  constructor(
    readonly plan: PracticePlan,
    readonly settings: Settings,
    private readonly haptics: Haptics,
  ) {
    this.typing = startTyping(plan.items.map(createTypingTarget), performance.now());
    makeObservable(this, {
      typing: observableRef,
      isFinished: computed,
      itemIndex: computed,
      target: computed,
      completedSyllables: computed,
      syllableIndex: computed,
      latestMiss: computed,
      isHintVisible: computed,
      guidedKey: computed,
      pressKey: action,
      setPaused: action,
    });
  }

  get isFinished(): boolean {
    return isFinished(this.typing);
  }

  get itemIndex(): number {
    return this.typing.itemIndex;
  }

  get target(): TypingTarget | undefined {
    return this.typing.targets[this.itemIndex];
  }

  get completedSyllables(): readonly KeySequence[] {
    return this.typing.completedSyllables;
  }

  get syllableIndex(): number {
    return this.completedSyllables.length;
  }

  get introducedKey(): ZhuyinKey | undefined {
    return this.target && findCourseItem(this.target.item.id)?.introducedKey;
  }

  /** The last keystroke, if it was wrong. */
  get latestMiss(): Keystroke | undefined {
    const keystroke = this.typing.keystrokes.at(-1);
    return keystroke && isMiss(keystroke) ? keystroke : undefined;
  }

  /** Whether the untyped part of the current syllable is shown. */
  get isHintVisible(): boolean {
    if (this.settings.hints !== 'afterError') return this.settings.hints === 'always';
    const miss = this.typing.keystrokes.findLast(isMiss);
    return miss?.itemIndex === this.itemIndex && miss.syllableIndex === this.syllableIndex;
  }

  /** The expected key is lit after a miss, and when a lesson introduces it. */
  get guidedKey(): ZhuyinKey | undefined {
    const expectedKey = getExpectedKey(this.typing);
    const isIntroduction = expectedKey === this.introducedKey && this.isHintVisible;
    const isGuided = this.latestMiss !== undefined || isIntroduction;
    return this.settings.keyGuidance && isGuided ? expectedKey : undefined;
  }

  readonly getKeyHighlight = (key: ZhuyinKey): KeyHighlight | undefined =>
    key === this.guidedKey ? 'expected' : this.flashes.getFlash(key);

  readonly pressKey = (key: ZhuyinKey): void => {
    if (this.isFinished) return;
    this.typing = pressKey(this.typing, key, performance.now());
    this.flashes.flashKey(key, this.latestMiss ? 'wrong' : 'pressed');
    if (this.latestMiss) this.haptics.signalKeyError();
    else this.haptics.signalKeyPress();
  };

  setPaused(isPaused: boolean): void {
    const nowMs = performance.now();
    this.typing = isPaused ? pauseTyping(this.typing, nowMs) : resumeTyping(this.typing, nowMs);
  }
}
