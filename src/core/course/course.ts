import type { ZhuyinKey } from '../zhuyin/keys';
import type { CourseItem } from './courseItem';
import {
  FIRST_SOUNDS_LESSON,
  GLIDING_FINALS_LESSON,
  MEDIALS_LESSON,
  NASAL_FINALS_LESSON,
  SIBILANTS_LESSON,
} from './lessons';
import { SENTENCE_ROUNDS } from './sentences';
import { WORD_ROUNDS } from './words';

export type StageId = 1 | 2 | 3 | 4 | 5 | 6 | 7;
type RoundTheme = (typeof WORD_ROUNDS | typeof SENTENCE_ROUNDS)[number]['theme'];

/** The items of one session. */
export interface Round {
  /** Present if the stage has several rounds. */
  readonly theme?: RoundTheme;
  readonly items: readonly CourseItem[];
}

export interface Stage {
  readonly id: StageId;
  readonly kind: 'symbol' | 'word' | 'sentence';
  readonly rounds: readonly Round[];
}

export const STAGES: readonly Stage[] = [
  { id: 1, kind: 'symbol', rounds: [{ items: FIRST_SOUNDS_LESSON }] },
  { id: 2, kind: 'symbol', rounds: [{ items: MEDIALS_LESSON }] },
  { id: 3, kind: 'symbol', rounds: [{ items: GLIDING_FINALS_LESSON }] },
  { id: 4, kind: 'symbol', rounds: [{ items: NASAL_FINALS_LESSON }] },
  { id: 5, kind: 'symbol', rounds: [{ items: SIBILANTS_LESSON }] },
  { id: 6, kind: 'word', rounds: WORD_ROUNDS },
  { id: 7, kind: 'sentence', rounds: SENTENCE_ROUNDS },
];

/** The item that is played when the learner chooses a voice. */
export const VOICE_SAMPLE_ITEM_ID = 'word-hello';

export function listStageItems(stage: Stage): CourseItem[] {
  return stage.rounds.flatMap((round) => round.items);
}

export function listIntroducedKeys(stage: Stage): ZhuyinKey[] {
  return listStageItems(stage).flatMap((item) => item.introducedKey ?? []);
}

/** Every item, in teaching order. */
export const COURSE_ITEMS: readonly CourseItem[] = STAGES.flatMap(listStageItems);

const ITEMS_BY_ID = new Map(COURSE_ITEMS.map((item) => [item.id, item]));

export function findCourseItem(itemId: string): CourseItem | undefined {
  return ITEMS_BY_ID.get(itemId);
}

/** False for the learner's own items. */
export function isCourseItem(item: { readonly id: string }): boolean {
  return ITEMS_BY_ID.has(item.id);
}

const WORD_AND_SENTENCE_IDS = new Set(
  STAGES.filter((stage) => stage.kind !== 'symbol')
    .flatMap(listStageItems)
    .map((item) => item.id),
);

/** False for the lessons' symbols and characters, and for items outside the course. */
export function isCourseWordOrSentence(item: { readonly id: string }): boolean {
  return WORD_AND_SENTENCE_IDS.has(item.id);
}
