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
import type { KeyHighlight } from '../../ui/keyboard/Key';
import { KeyFlashes } from '../../ui/keyboard/KeyFlashes';
import type { PracticePlan } from './practicePlan';

/** Delays audio, the coach message and the progress bar, so that a key's result is drawn first. */
export const DEFERRED_WORK_DELAY_MS = 50;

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
 * The observable state of one running session. Views read the narrowest computed value that they
 * need, so a keystroke renders only the cell and the keys that it changed.
 */
export class PracticeSession {
  readonly startedAt = new Date();
  readonly settings: Settings;
  typing: TypingState;
  /** The last wrong pick of the pending choice. */
  rejectedCandidate: WordCandidate | undefined = undefined;
  isUsingHardwareKeyboard = false;
  private readonly flashes = new KeyFlashes();

  constructor(
    readonly plan: PracticePlan,
    private readonly settingsStore: SettingsStore,
    private readonly haptics: Haptics,
    /** If given, each word is followed by a choice among its homophones. */
    dictionary?: Dictionary,
  ) {
    const { current } = settingsStore;
    this.settings = plan.origin.mode === 'listening' ? getListeningSettings(current) : current;
    const targets = plan.items
      .map(createTypingTarget)
      .map((target) => (dictionary ? addWordChoices(target, dictionary) : target));
    this.typing = startTyping(targets, performance.now());
    makeObservable(this, {
      typing: observableRef,
      rejectedCandidate: observableRef,
      pendingChoice: computed,
      isFinished: computed,
      itemIndex: computed,
      target: computed,
      completedSyllables: computed,
      syllableIndex: computed,
      latestMiss: computed,
      isHintVisible: computed,
      guidedKey: computed,
      pressScreenKey: action,
      pressHardwareKey: action,
      pickCandidate: action,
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

  readonly getKeyHighlight = (key: ZhuyinKey): KeyHighlight | undefined =>
    key === this.guidedKey ? 'expected' : this.flashes.getFlash(key);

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
    this.typing = pickCandidate(this.typing, candidate.text, performance.now());
    this.rejectedCandidate = this.pendingChoice ? candidate : undefined;
    this.signalResult(this.rejectedCandidate === undefined);
  }

  setPaused(isPaused: boolean): void {
    const nowMs = performance.now();
    this.typing = isPaused ? pauseTyping(this.typing, nowMs) : resumeTyping(this.typing, nowMs);
  }

  private typeKey(key: ZhuyinKey): void {
    if (this.isFinished || this.pendingChoice) return;
    this.typing = pressKey(this.typing, key, performance.now());
    if (this.latestMiss) this.flashes.flashKey(key, 'wrong');
    else if (!this.isUsingHardwareKeyboard) this.flashes.flashKey(key, 'pressed');
    this.signalResult(this.latestMiss === undefined);
  }

  private signalResult(isCorrect: boolean): void {
    if (this.isUsingHardwareKeyboard) return;
    if (isCorrect) this.haptics.signalKeyPress();
    else this.haptics.signalKeyError();
  }
}
