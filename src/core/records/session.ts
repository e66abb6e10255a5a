import type { PracticeMode } from '../practice/practiceModes';
import type { ZhuyinKey } from '../zhuyin/keys';

export const SESSION_KINDS = [
  'stage',
  'custom',
  'mistakes',
  'weakKeys',
  'today',
  'check',
  'pack',
] as const;
export type SessionKind = (typeof SESSION_KINDS)[number];

/** Sessions in this mode still count, but it can no longer be started. */
export const RETIRED_MODE = 'choosing';

export const MAX_SESSION_ITEMS = 24;

export interface KeyMiss {
  readonly itemId: string;
  readonly syllableIndex: number;
  readonly expectedKey: ZhuyinKey;
  readonly pressedKey: ZhuyinKey;
  /** The session's active time at the miss. */
  readonly activeMs: number;
}

export interface KeyStatistics {
  readonly key: ZhuyinKey;
  /** Keystrokes, right or wrong, made while this key was expected. */
  readonly attemptCount: number;
}

export const GRADES = ['again', 'hard', 'good'] as const;
export type Grade = (typeof GRADES)[number];

/** One attempt to type an item from memory. */
export interface Recall {
  readonly itemId: string;
  readonly grade: Grade;
}

/** The one record that a finished session writes. Progress and statistics derive from these. */
export interface Session {
  readonly id: string;
  readonly kind: SessionKind;
  readonly mode: PracticeMode | typeof RETIRED_MODE;
  readonly stageId: number | null;
  readonly roundIndex: number | null;
  readonly itemIds: readonly string[];
  /** ISO 8601 instants. */
  readonly startedAt: string;
  readonly endedAt: string;
  /** The learner's calendar day at `endedAt`, so that later travel does not move the session. */
  readonly localDate: string;
  readonly keystrokeCount: number;
  readonly activeMs: number;
  readonly characterCount: number;
  readonly keyStatistics: readonly KeyStatistics[];
  readonly misses: readonly KeyMiss[];
  /** In order. A copied item has none, and an item that was asked again has two. */
  readonly recalls: readonly Recall[];
}

/** The record of a finished chat. It has no keys, because a reply has no single right spelling. */
export interface ChatSession extends Pick<
  Session,
  'id' | 'startedAt' | 'endedAt' | 'localDate' | 'activeMs'
> {
  readonly kind: 'chat';
  readonly chatId: string;
  readonly replyCount: number;
  /** The replies whose first attempt was accepted. */
  readonly firstTryCount: number;
  readonly wrongPickCount: number;
}

/** An entry of the session log. */
export type LoggedSession = Session | ChatSession;
