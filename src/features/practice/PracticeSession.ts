import { action, compareShallow, computed, makeObservable, observableRef } from 'mobx';

import type { InputDevice } from '../../core/coach/missRules';
import {
  type FinishedItem,
  type PracticeState,
  revealSyllable,
  setPaused,
  showNextItem,
  startPractice,
  typeKey,
} from '../../core/practice/practiceState';
import { getPracticeView, type PracticeView } from '../../core/practice/practiceView';
import { isFinished, type KeyOutcome } from '../../core/typing/typingEngine';
import type { KeyboardArrangement } from '../../core/zhuyin/keyboardGeometry';
import type { ZhuyinKey } from '../../core/zhuyin/keys';
import type { Haptics } from '../../services/haptics';
import type { KeyFlash } from '../../ui/keyboard/Key';
import type { PracticePlan } from './practicePlan';

/** Holds the state of one running session, and gives it the clock and the haptics. */
export class PracticeSession {
  readonly startedAt = new Date();
  state: PracticeState;
  keyFlash: KeyFlash | undefined = undefined;

  constructor(
    readonly plan: PracticePlan,
    readonly arrangement: KeyboardArrangement,
    private readonly haptics: Haptics,
  ) {
    this.state = startPractice(plan.origin.mode, plan.exercises, performance.now());
    makeObservable<this, 'typeKey'>(this, {
      state: observableRef,
      keyFlash: observableRef,
      view: computed,
      itemView: computed({ equals: compareShallow }),
      finishedItem: computed,
      isFinished: computed,
      typeKey: action,
      revealSyllable: action,
      showNextItem: action,
      setPaused: action,
    });
  }

  get view(): PracticeView {
    return getPracticeView(this.state);
  }

  /** The part of the view that changes only when an item starts or ends. */
  get itemView() {
    const { exercise, itemIndex, itemCount, showsMeaning } = this.view;
    return {
      exercise,
      nextExercise: this.state.exercises[itemIndex + 1],
      itemIndex,
      itemCount,
      showsMeaning,
    };
  }

  get finishedItem(): FinishedItem | null {
    return this.state.finishedItem;
  }

  get isFinished(): boolean {
    return isFinished(this.state.typing);
  }

  readonly pressScreenKey = (key: ZhuyinKey): void => {
    const outcome = this.typeKey(key, { arrangement: this.arrangement, isHardware: false });
    if (outcome.type === 'miss') this.haptics.signalKeyError();
    else this.haptics.signalKeyPress();
  };

  readonly pressHardwareKey = (key: ZhuyinKey): void => {
    this.typeKey(key, { arrangement: 'computer', isHardware: true });
  };

  readonly revealSyllable = (): void => {
    this.state = revealSyllable(this.state);
  };

  readonly showNextItem = (): void => {
    this.state = showNextItem(this.state, performance.now());
  };

  setPaused(isPaused: boolean): void {
    this.state = setPaused(this.state, isPaused, performance.now());
  }

  private typeKey(key: ZhuyinKey, device: InputDevice): KeyOutcome {
    const { state, outcome } = typeKey(this.state, key, device, performance.now());
    this.state = state;
    if (outcome.type === 'miss') this.keyFlash = { key, kind: 'wrong' };
    else this.keyFlash = device.isHardware ? undefined : { key, kind: 'pressed' };
    return outcome;
  }
}
