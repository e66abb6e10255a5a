import type { Meanings } from '../meanings';
import { BASICS_MEANINGS } from './basics';
import { CHAT_MEANINGS } from './chats';
import { COURSE_MEANINGS } from './course';
import { ERRANDS_MEANINGS } from './errands';
import { FOOD_MEANINGS } from './food';
import { HEALTH_MEANINGS } from './health';
import { HOME_MEANINGS } from './home';
import { LEISURE_MEANINGS } from './leisure';
import { MESSAGES_MEANINGS } from './messages';
import { MORE_BASICS_MEANINGS } from './moreBasics';
import { NUMBERS_MEANINGS } from './numbers';
import { PEOPLE_MEANINGS } from './people';
import { SCHOOL_MEANINGS } from './school';
import { SOUND_PAIRS_MEANINGS } from './soundPairs';
import { TRANSPORT_MEANINGS } from './transport';
import { WORK_MEANINGS } from './work';

export const INDONESIAN_MEANINGS: Meanings = {
  ...COURSE_MEANINGS,
  ...CHAT_MEANINGS,
  ...BASICS_MEANINGS,
  ...MESSAGES_MEANINGS,
  ...NUMBERS_MEANINGS,
  ...FOOD_MEANINGS,
  ...TRANSPORT_MEANINGS,
  ...HOME_MEANINGS,
  ...HEALTH_MEANINGS,
  ...SCHOOL_MEANINGS,
  ...WORK_MEANINGS,
  ...MORE_BASICS_MEANINGS,
  ...PEOPLE_MEANINGS,
  ...ERRANDS_MEANINGS,
  ...LEISURE_MEANINGS,
  ...SOUND_PAIRS_MEANINGS,
};
