import { omit } from 'es-toolkit';

import { meanings, strings } from '../../src/i18n/en/resources';
import { checkLanguages, listLanguageFaults } from './checkLanguages';

function replaceCommonStrings(common) {
  return { meanings, strings: { ...strings, common } };
}

test('every language has every string and meaning', () => {
  return expect(checkLanguages()).resolves.toBeUndefined();
});

test.each([
  ['a missing string', replaceCommonStrings(omit(strings.common, ['back'])), 'common.back'],
  ['a lost placeholder', replaceCommonStrings({ ...strings.common, next: 'Next' }), 'common.next'],
  ['a missing meaning', { strings, meanings: omit(meanings, ['word-hello']) }, 'word-hello'],
  ['a meaning of no item', { strings, meanings: { ...meanings, removed: 'gone' } }, 'removed'],
])('%s is a fault', (_fault, resources, expectedKey) => {
  expect(listLanguageFaults(resources)).toEqual([expectedKey]);
});
