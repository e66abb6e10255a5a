import { french } from './french';
import { german } from './german';
import { indonesian } from './indonesian';
import { japanese } from './japanese';
import { korean } from './korean';
import { spanish } from './spanish';
import { vietnamese } from './vietnamese';

/** Each of these languages also has a word table and a glossary. */
export const GRAMMARS = {
  ja: japanese,
  ko: korean,
  vi: vietnamese,
  id: indonesian,
  de: german,
  fr: french,
  es: spanish,
};

export type ForeignLanguage = keyof typeof GRAMMARS;

export const FOREIGN_LANGUAGES = Object.keys(GRAMMARS) as ForeignLanguage[];
