import { loadDictionaryFromDisk } from '../../../tools/dictionary/loadDictionaryFromDisk';
import { listAcceptedReadings } from '../zhuyin/acceptedReadings';
import { listAllPackItems } from './packs';

const dictionary = loadDictionaryFromDisk();

/** Items whose stored reading deliberately differs from the dictionary's. */
const EXEMPT_ITEM_IDS = [
  // Out of context, the dictionary reads 得 as the verb ㄉㄜˊ. The item is the particle ㄉㄜ˙.
  'word-particle-de',
];

function acceptsDictionaryReading({ hanzi, zhuyin }) {
  const acceptedReadings = listAcceptedReadings(hanzi, zhuyin);
  return dictionary
    .getReadings(hanzi)
    .every((reading, index) => acceptedReadings[index].includes(reading));
}

test("each item accepts the dictionary's reading", () => {
  const differingItems = listAllPackItems().filter(
    (item) => !EXEMPT_ITEM_IDS.includes(item.id) && !acceptsDictionaryReading(item),
  );
  expect(differingItems).toEqual([]);
});

test('each item is in Traditional characters', () => {
  const texts = listAllPackItems().map(({ hanzi }) => hanzi);
  expect(texts.filter((text) => dictionary.convertToTraditional(text) !== text)).toEqual([]);
});
