import fs from 'node:fs';
import path from 'node:path';

import { range } from 'es-toolkit';

import type { WordSense } from './concept';

/** Returns the names that a locale has for a fixed set of ids. */
type NameReader = (locale: string) => Map<string, string>;

const EMOJI_NAME = /<annotation cp="(\p{Extended_Pictographic})" type="tts">([^<]+)</gu;
const COUNTRY_NAME = /<territory type="([A-Z]{2})">([^<]+)</g;

// The weights are on the scale of the wordnets', which are at most about 200.
const EMOJI_WEIGHT = 15;
const NAME_WEIGHT = 200;

function readXmlNames(filePath: string, pattern: RegExp): Map<string, string> {
  const matches = fs.readFileSync(filePath, 'utf8').matchAll(pattern);
  return new Map([...matches].map(([, id = '', name = '']) => [id, name]));
}

function listCalendarNames(locale: string): Map<string, string> {
  const languageTag = locale.replace('_', '-');
  const names = [
    ...range(12).map((month) =>
      new Date(2001, month).toLocaleString(languageTag, { month: 'long' }),
    ),
    ...range(7).map((day) =>
      new Date(2001, 0, day).toLocaleString(languageTag, { weekday: 'long' }),
    ),
  ];
  return new Map(Object.entries(names));
}

function alignNames(readNames: NameReader, language: string, weight: number): WordSense[] {
  const englishNames = readNames('en');
  const chineseNames = readNames('zh_Hant');
  return [...readNames(language)].map(([id, headword]) => ({
    headword,
    weight,
    concept: {
      glosses: [{ term: englishNames.get(id) ?? '', weight: 1 }],
      chineseHints: [chineseNames.get(id) ?? ''],
    },
  }));
}

/** Reads countries, months and weekdays, and the names of emoji, which add foods and objects. */
export function readCldrSenses(cldrDirectory: string, language: string): WordSense[] {
  const createXmlReader =
    (directory: string, pattern: RegExp): NameReader =>
    (locale) =>
      readXmlNames(path.join(cldrDirectory, directory, `${locale}.xml`), pattern);
  return [
    ...alignNames(createXmlReader('main', COUNTRY_NAME), language, NAME_WEIGHT),
    ...alignNames(listCalendarNames, language, NAME_WEIGHT),
    ...alignNames(createXmlReader('annotations', EMOJI_NAME), language, EMOJI_WEIGHT),
  ];
}
