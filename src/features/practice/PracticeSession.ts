import { action, computed, makeObservable, observableRef } from 'mobx';

import { findCourseItem } from '../../core/course/course';
import type { Dictionary } from '../../core/dictionary/dictionary';
import {
  getExpectedKey,
  getPendingChoice,
  isFinished,
  isMiss,
  type Keystroke,
  pauseTyping,
  pickCandidate,
  pressKey,
  resumeTyping,
  startTyping,
  type TypingState,
} from '../../core/typing/typingEngine';
import {
  createTypingTarget,
  type KeySequence,
  type TypingTarget,
  type WordCandidate,
  type WordChoice,
} from '../../core/typing/typingTarget';
import { addWordChoices } from '../../core/typing/wordChoices';
import { getPhysicalKey } from '../../core/zhuyin/dachenLayout';
import type { KeyboardArrangement } from '../../core/zhuyin/keyboardGeometry';
import type { ZhuyinKey } from '../../core/zhuyin/keys';
import type { Haptics } from '../../services/haptics';
import type { Settings } from '../../storage/schemas/settings';
import type { SettingsStore } from '../../storage/SettingsStore';
import type { KeyFlash } from '../../ui/keyboard/Key';
import type { PracticePlan } from './practicePlan';

/** Returns the candidate index of the number keys 1 to 9, and undefined for any other key. */
function getCandidateIndex(key: ZhuyinKey): number | undefined {
  const { latinLabel } = getPhysicalKey(key);
  return /^[1-9]$/.test(latinLabel) ? Number(latinLabel) - 1 : undefined;
}

/** In listening mode, audio always plays, and hints must not reveal the answer before an error. */
function getListeningSettings(settings: Settings): Settings {
  return {
    ...settings,
    autoplay: true,
    hints: settings.hints === 'never' ? 'never' : 'afterError',
  };
}

/**
 * The observable state of one running session. Views read the narrowest value that they need, so a
 * keystroke renders only the cell and the keys that it changed.
 */
export class PracticeSession {
  readonly startedAt = new Date();
  readonly settings: Settings;
  typing: TypingState;
  // These two mirror `typing`. As computed values, they would make MobX revisit every cell on
  // every keystroke.
  itemIndex = 0;
  completedSyllables: readonly KeySequence[] = [];
  /** The last wrong pick of the pending choice. */
  rejectedCandidate: WordCandidate | undefined = undefined;
  isUsingHardwareKeyboard = false;
  flash: KeyFlash | undefined = undefined;
  private readonly targets: readonly TypingTarget[];

  constructor(
    readonly plan: PracticePlan,
    private readonly settingsStore: SettingsStore,
    private readonly haptics: Haptics,
    /** If given, each word is followed by a choice among its homophones. */
    dictionary?: Dictionary,
  ) {
    const { current } = settingsStore;
    this.settings = plan.origin.mode === 'listening' ? getListeningSettings(current) : current;
    this.targets = plan.items
      .map(createTypingTarget)
      .map((target) => (dictionary ? addWordChoices(target, dictionary) : target));
    this.typing = startTyping(this.targets, performance.now());
    makeObservable(this, {
      typing: observableRef,
      flash: observableRef,
      itemIndex: observableRef,
      completedSyllables: observableRef,
      rejectedCandidate: observableRef,
      pendingChoice: computed,
      isFinished: computed,
      target: computed,
      syllableIndex: computed,
      isHintVisible: computed,
      pressScreenKey: action,
      pressHardwareKey: action,
      pickCandidate: action,
      setPaused: action,
    });
  }

  get isFinished(): boolean {
    return isFinished(this.typing);
  }

  get target(): TypingTarget | undefined {
    return this.targets[this.itemIndex];
  }

  get syllableIndex(): number {
    return this.completedSyllables.length;
  }

  get introducedKey(): ZhuyinKey | undefined {
    return this.target && findCourseItem(this.target.item.id)?.introducedKey;
  }

  get pendingChoice(): WordChoice | undefined {
    return getPendingChoice(this.typing);
  }

  /** The arrangement of the keyboard that the learner last typed on. */
  get arrangement(): KeyboardArrangement {
    return this.isUsingHardwareKeyboard ? 'computer' : this.settingsStore.keyboardArrangement;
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

  /** The expected key is highlighted after a miss, and when a lesson introduces it. */
  get guidedKey(): ZhuyinKey | undefined {
    const expectedKey = getExpectedKey(this.typing);
    const isIntroduction =
      this.plan.origin.kind === 'stage' && expectedKey === this.introducedKey && this.isHintVisible;
    const isGuided = this.latestMiss !== undefined || isIntroduction;
    return this.settings.keyGuidance && isGuided ? expectedKey : undefined;
  }

  readonly pressScreenKey = (key: ZhuyinKey): void => {
    this.isUsingHardwareKeyboard = false;
    this.typeKey(key);
  };

  /** While a choice is pending, the number keys pick a candidate. */
  readonly pressHardwareKey = (key: ZhuyinKey): void => {
    this.isUsingHardwareKeyboard = true;
    if (!this.pendingChoice) return this.typeKey(key);
    const candidateIndex = getCandidateIndex(key);
    if (candidateIndex !== undefined) this.pickCandidate(candidateIndex);
  };

  pickCandidate(index: number): void {
    const candidate = this.pendingChoice?.candidates[index];
    if (!candidate) return;
    this.setTyping(pickCandidate(this.typing, candidate.text, performance.now()));
    this.rejectedCandidate = this.pendingChoice ? candidate : undefined;
    this.signalResult(this.rejectedCandidate === undefined);
  }

  setPaused(isPaused: boolean): void {
    const nowMs = performance.now();
    this.setTyping(isPaused ? pauseTyping(this.typing, nowMs) : resumeTyping(this.typing, nowMs));
  }

  private setTyping(typing: TypingState): void {
    this.typing = typing;
    this.itemIndex = typing.itemIndex;
    this.completedSyllables = typing.completedSyllables;
  }

  private typeKey(key: ZhuyinKey): void {
    if (this.isFinished || this.pendingChoice) return;
    this.setTyping(pressKey(this.typing, key, performance.now()));
    this.flash = { key, kind: this.latestMiss ? 'wrong' : 'pressed' };
    this.signalResult(this.latestMiss === undefined);
  }

  private signalResult(isCorrect: boolean): void {
    if (this.isUsingHardwareKeyboard) return;
    if (isCorrect) this.haptics.signalKeyPress();
    else this.haptics.signalKeyError();
  }
}
