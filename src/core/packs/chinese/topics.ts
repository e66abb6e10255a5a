import { BASICS_PACKS } from './basics';
import { ERRANDS_PACKS } from './errands';
import { FOOD_PACKS } from './food';
import { HEALTH_PACKS } from './health';
import { HOME_PACKS } from './home';
import { LEISURE_PACKS } from './leisure';
import { MESSAGES_PACKS } from './messages';
import { MORE_BASICS_PACKS } from './moreBasics';
import { NUMBERS_PACKS } from './numbers';
import { PEOPLE_PACKS } from './people';
import { SCHOOL_PACKS } from './school';
import { SOUND_PAIRS_PACKS } from './soundPairs';
import { TRANSPORT_PACKS } from './transport';
import { WORK_PACKS } from './work';

/** In teaching order. */
export const TOPICS = [
  { id: 'basics', packs: BASICS_PACKS },
  { id: 'messages', packs: MESSAGES_PACKS },
  { id: 'numbers', packs: NUMBERS_PACKS },
  { id: 'food', packs: FOOD_PACKS },
  { id: 'transport', packs: TRANSPORT_PACKS },
  { id: 'home', packs: HOME_PACKS },
  { id: 'health', packs: HEALTH_PACKS },
  { id: 'school', packs: SCHOOL_PACKS },
  { id: 'work', packs: WORK_PACKS },
  { id: 'more-basics', packs: MORE_BASICS_PACKS },
  { id: 'people', packs: PEOPLE_PACKS },
  { id: 'errands', packs: ERRANDS_PACKS },
  { id: 'leisure', packs: LEISURE_PACKS },
  { id: 'sound-pairs', packs: SOUND_PAIRS_PACKS },
] as const;
