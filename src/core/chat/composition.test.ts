import { loadInputMethodFromDisk } from '../../../tools/inputMethod/loadInputMethodFromDisk';
import { commitKeys, createEditorState, pickCandidate, pressKey } from '../inputMethod/editor';
import { BAR_CANDIDATE_COUNT } from '../inputMethod/inputMethod';
import { convertSyllableToKeys } from '../zhuyin/syllable';
import { CHAT_IDS, SKILLS_BY_CHAT_ID } from './chatIds';
import { CHATS } from './chats';
import { listSyllablesToType } from './replyHelp';

/** The single characters that fit in the bar of the narrowest phone. */
const VISIBLE_CANDIDATE_COUNT = 5;

const inputMethod = loadInputMethodFromDisk();
const allTurns = Object.values(CHATS).flatMap((chat) => chat.turns);

function listSkillTurns(skill) {
  return CHATS[CHAT_IDS.find((chatId) => SKILLS_BY_CHAT_ID[chatId] === skill)].turns;
}

function typeKeys(state, keys) {
  return Array.from(keys).reduce(
    (current, key) => pressKey(inputMethod, current, key).state,
    state,
  );
}

/** Types each clause with tones, then picks from the bar. Returns the text and the picks' indexes. */
function composeReply({ hanzi, zhuyin }) {
  const syllables = [...zhuyin];
  const pickIndexes = [];
  let state = createEditorState();
  for (const [, clause, punctuation] of hanzi.matchAll(/(\p{Script=Han}+)(\P{Script=Han}*)/gu)) {
    state = typeKeys(state, syllables.splice(0, clause.length).flatMap(convertSyllableToKeys));
    while (state.keys !== '') {
      const index = inputMethod
        .listCandidates(state.keys, BAR_CANDIDATE_COUNT, state.contextToken)
        .findIndex(({ text }) => hanzi.startsWith(state.text + text));
      if (index < 0) throw new Error(`No candidate for "${state.keys}" continues "${state.text}"`);
      pickIndexes.push(index);
      state = pickCandidate(inputMethod, state, index).state;
    }
    state = typeKeys(state, punctuation);
  }
  return { text: state.text, pickIndexes };
}

function convertKeys(keys, initialText = '') {
  return commitKeys(inputMethod, typeKeys(createEditorState(initialText), keys)).state.text;
}

test.each(allTurns)('$reply.hanzi can be composed from its shown Zhuyin', ({ reply }) => {
  expect(composeReply(reply).text).toBe(reply.hanzi);
});

test('the first five chats teach one skill each', () => {
  expect(CHAT_IDS.slice(0, 5).map((chatId) => SKILLS_BY_CHAT_ID[chatId])).toEqual([
    'picking',
    'backspace',
    'noTones',
    'initials',
    'punctuation',
  ]);
});

describe('the picking chat', () => {
  const pickIndexes = listSkillTurns('picking').flatMap(
    ({ reply }) => composeReply(reply).pickIndexes,
  );

  test('needs a candidate other than the first at least twice', () => {
    expect(pickIndexes.filter((index) => index > 0).length).toBeGreaterThanOrEqual(2);
  });

  test('first needs one that is visible without scrolling', () => {
    expect(pickIndexes.find((index) => index > 0)).toBeLessThan(VISIBLE_CANDIDATE_COUNT);
  });
});

describe.each(listSkillTurns('backspace'))('the draft $draft', ({ draft, reply }) => {
  const prefixLength = Array.from(draft).findIndex(
    (character, index) => character !== reply.hanzi[index],
  );

  test('differs from its reply only after a common prefix', () => {
    expect(prefixLength).toBeGreaterThan(0);
  });

  test('becomes its reply with backspace and a new ending', () => {
    const backspaces = Array(draft.length - prefixLength).fill('Backspace');
    const endingKeys = reply.zhuyin.slice(prefixLength).flatMap(convertSyllableToKeys);
    expect(convertKeys([...backspaces, ...endingKeys], draft)).toBe(reply.hanzi);
  });
});

describe.each([
  ['noTones', 'ㄗㄠㄢ'],
  ['initials', 'ㄒㄒ'],
])('the %s chat', (skill, lessonKeys) => {
  const turns = listSkillTurns(skill);
  const getShownKeys = (reply) => listSyllablesToType(reply, skill).join('');

  test('starts with the example of its lesson', () => {
    expect(getShownKeys(turns[0].reply)).toBe(lessonKeys);
  });

  test.each(turns)('shows keys whose first conversion is $reply.hanzi', ({ reply }) => {
    expect(convertKeys(getShownKeys(reply))).toBe(reply.hanzi);
  });
});

test('the punctuation chat uses every punctuation key', () => {
  const marks = listSkillTurns('punctuation').flatMap(({ reply }) => reply.hanzi.match(/\p{P}/gu));
  expect(new Set(marks)).toEqual(new Set('，。？！'));
});
