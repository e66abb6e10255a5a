import { action, computed, makeObservable, observableRef } from 'mobx';

import {
  addAttempt,
  type Conversation,
  finishTurn,
  revealReply,
  startConversation,
} from '../../core/chat/conversation';
import { getCorrection } from '../../core/chat/judging/correction';
import { judgeReply } from '../../core/chat/judging/judgeReply';
import { advanceTimer, pauseTimer, startTimer } from '../../core/typing/activeTimer';
import { Composer } from '../../ui/composer/Composer';
import type { ChatResources } from './loadChatResources';

/** The observable state of one running chat. */
export class ChatController {
  readonly startedAt = new Date();
  /** Holds the unsent reply, whichever keyboard types it. */
  readonly composer: Composer;
  conversation: Conversation;
  private timer = startTimer(performance.now());

  constructor(readonly resources: ChatResources) {
    this.conversation = startConversation(resources.chat);
    this.composer = new Composer(resources.inputMethod, { onEvent: () => this.recordActivity() });
    this.resetDraft();
    makeObservable(this, {
      conversation: observableRef,
      isFinished: computed,
      sendReply: action,
      revealReply: action,
      skipTurn: action,
    });
  }

  get isFinished(): boolean {
    return this.conversation.currentExchange === null;
  }

  get activeMs(): number {
    return this.timer.activeMs;
  }

  readonly setDraft = (text: string): void => {
    this.recordActivity();
    this.composer.setText(text);
  };

  /** A reply with wrong picks stays in the field, with the first of them selected. */
  readonly sendReply = (): void => {
    const exchange = this.conversation.currentExchange;
    if (!exchange || this.composer.isEmpty) return;
    this.recordActivity();
    this.composer.commit();
    const text = this.composer.text.trim();
    const judgement = judgeReply(text, exchange.turn, this.resources.dictionary);
    this.conversation = addAttempt(this.conversation, { ...judgement, text });

    const correction = getCorrection(judgement);
    if (correction) this.composer.setText(text, correction.range);
    else this.resetDraft();
  };

  readonly revealReply = (): void => {
    this.recordActivity();
    this.conversation = revealReply(this.conversation);
  };

  readonly skipTurn = (): void => {
    this.recordActivity();
    this.conversation = finishTurn(this.conversation);
    this.resetDraft();
  };

  setPaused(isPaused: boolean): void {
    const updateTimer = isPaused ? pauseTimer : advanceTimer;
    this.timer = updateTimer(this.timer, performance.now());
  }

  private recordActivity(): void {
    this.timer = advanceTimer(this.timer, performance.now());
  }

  private resetDraft(): void {
    this.composer.setText(this.conversation.currentExchange?.turn.draft ?? '');
  }
}
