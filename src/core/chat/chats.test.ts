import { loadDictionaryFromDisk } from '../../../tools/dictionary/loadDictionaryFromDisk';
import { CHAT_MEANINGS } from '../meanings/en/chats';
import { listAcceptedReadings } from '../zhuyin/acceptedReadings';
import { extractHanCharacters } from '../zhuyin/han';
import { listChatLines } from './chat';
import { CHATS } from './chats';
import { listWordings } from './judging/wordings';

const dictionary = loadDictionaryFromDisk();
const chats = Object.values(CHATS);
const lines = chats.flatMap(listChatLines);
const wordings = chats.flatMap((chat) => chat.turns).flatMap(listWordings);

test('there are at least 24 chats', () => {
  expect(chats.length).toBeGreaterThanOrEqual(24);
});

test('each line has its own id, with an English meaning', () => {
  expect(lines.map((line) => line.id)).toEqual(Object.keys(CHAT_MEANINGS));
});

test('each line has one syllable for each Han character', () => {
  const mismatches = lines.filter(
    ({ hanzi, zhuyin }) => zhuyin.length !== extractHanCharacters(hanzi).length,
  );
  expect(mismatches).toEqual([]);
});

test('each shown reading agrees with the dictionary', () => {
  const mismatches = lines.filter(({ hanzi, zhuyin }) =>
    listAcceptedReadings(hanzi, dictionary.getReadings(hanzi)).some(
      (readings, index) => !readings.includes(zhuyin[index]),
    ),
  );
  expect(mismatches).toEqual([]);
});

test('no line or wording is in Simplified characters', () => {
  const texts = [...lines.map((line) => line.hanzi), ...wordings];
  expect(texts.filter((text) => dictionary.detectScript(text) === 'simplified')).toEqual([]);
});

test('no pattern expands to an empty wording or leaves its syntax behind', () => {
  expect(wordings.filter((wording) => /^$|[()|?]/.test(wording))).toEqual([]);
});
