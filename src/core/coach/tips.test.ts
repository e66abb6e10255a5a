import { findCourseItem } from '../course/course';
import { TIPS } from './tips';

test('no item has two tips', () => {
  expect(new Set(TIPS.map(({ itemId }) => itemId)).size).toBe(TIPS.length);
});

test.each([
  ['ong', '紅'],
  ['initialAlone', '是四'],
  ['hiddenUmlaut', '魚去'],
  ['thirdToneSandhi', '你'],
  ['textbookNeutralTone', '友'],
])('the tip "%s" comes with %s', (expectedCause, expectedCharacters) => {
  const characters = TIPS.filter(({ cause }) => cause === expectedCause).map(
    ({ itemId, syllableIndex }) => findCourseItem(itemId).hanzi[syllableIndex],
  );
  expect(characters.join('')).toBe(expectedCharacters);
});
