import { countBy } from 'es-toolkit/array/countBy';
import { uniq } from 'es-toolkit/array/uniq';
import { memoize } from 'es-toolkit/function/memoize';

import { COURSE_ITEMS } from '../course/course';
import { listAllPackItems } from '../packs/packs';
import type { PracticeItem } from '../typing/typingTarget';
import type { Meanings } from './meanings';

/** Excludes symbols, the learner's own items, and sentences, which have many natural wordings. */
const BUNDLED_WORD_ID_PREFIX = /^(character|word)-/;

/** Particles and interjections, whose meanings describe a use instead of translating the word. */
const PARTICLES = new Set('的得了著過把被嗎呢吧啊喔啦耶欸嘛嗯哇');

/** Normalises each sense, so that "to rent (a flat)" and "the rent" count as the same. */
function listSenses(meaning = ''): string[] {
  const senses = meaning
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\(.*?\)|[.!?。]/g, '')
    .split(';');
  return uniq(senses.map((sense) => sense.trim().replace(/^(to be|to|an?|the) /, '')));
}

const getItemCountsBySense = memoize((meanings: Meanings) =>
  countBy(
    [...COURSE_ITEMS, ...listAllPackItems()].flatMap((item) => listSenses(meanings[item.id])),
    (sense) => sense,
  ),
);

/** True if `item` is a bundled word that shares no sense with another bundled item. */
export function isIdentifiedByMeaning(item: PracticeItem, meanings: Meanings): boolean {
  if (!BUNDLED_WORD_ID_PREFIX.test(item.id) || PARTICLES.has(item.hanzi)) return false;
  return listSenses(meanings[item.id]).every(
    (sense) => getItemCountsBySense(meanings)[sense] === 1,
  );
}
