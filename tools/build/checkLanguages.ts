import { flattenObject, isEqual, union, uniq } from 'es-toolkit';

import { listChatLines } from '../../src/core/chat/chat';
import { CHATS } from '../../src/core/chat/chats';
import { COURSE_ITEMS } from '../../src/core/course/course';
import { listAllPackItems } from '../../src/core/packs/packs';
import { english } from '../../src/i18n/en/english';
import { LANGUAGE_LOADERS } from '../../src/i18n/languageLoaders';
import type { LanguageResources } from '../../src/i18n/translation';

type Texts = Readonly<Record<string, string>>;

/** Which of these plural forms exist depends on the language. Every language has `_other`. */
const OPTIONAL_PLURAL_KEY = /_(one|two|few|many)$/;

function listPlaceholders(text: string): string[] {
  return uniq(text.match(/\{\{\w+/g) ?? []).sort();
}

function listInvalidKeys(texts: Texts, expectedTexts: Texts): string[] {
  return union(Object.keys(expectedTexts), Object.keys(texts)).filter((key) => {
    if (OPTIONAL_PLURAL_KEY.test(key)) return false;
    const text = texts[key];
    const expectedText = expectedTexts[key];
    if (!text || expectedText === undefined) return true;
    return !isEqual(listPlaceholders(text), listPlaceholders(expectedText));
  });
}

/** Returns the keys and content ids that are missing, empty or unknown, or have other placeholders. */
export function listLanguageFaults({ strings, meanings }: LanguageResources): string[] {
  const content = [
    ...COURSE_ITEMS,
    ...listAllPackItems(),
    ...Object.values(CHATS).flatMap(listChatLines),
  ];
  return [
    ...listInvalidKeys(flattenObject(strings), flattenObject(english)),
    ...listInvalidKeys(meanings, Object.fromEntries(content.map(({ id, hanzi }) => [id, hanzi]))),
  ];
}

export async function checkLanguages(): Promise<void> {
  for (const [language, loadResources] of Object.entries(LANGUAGE_LOADERS)) {
    const faults = listLanguageFaults(await loadResources());
    if (faults.length > 0) {
      throw new Error(`Language "${language}" has missing or invalid text: ${faults.join(', ')}`);
    }
  }
}
