import { parseDataModule, readPackageFile } from './packageFiles';
import { parseWordPinyin } from './parsePinyin';

export interface CedictEntry {
  readonly traditional: string;
  readonly simplified: string;
  /** The mainland reading. */
  readonly zhuyin: readonly string[];
  /** The reading of a "Taiwan pr." note that covers every sense. */
  readonly taiwanZhuyin: readonly string[] | undefined;
  readonly isProperNoun: boolean;
  /** Set on a derived entry, which is recognized in text but never offered to the learner. */
  readonly isAlternativeSpelling?: boolean;
  readonly definitions: readonly string[];
}

/** A line of CC-CEDICT, with its Pinyin unparsed. */
export interface CedictRow {
  readonly traditional: string;
  readonly simplified: string;
  readonly pinyin: string;
  readonly definitions: readonly string[];
  readonly isVariant: boolean;
  readonly hasClassifier: boolean;
}

type PackedRow = [
  traditional: string,
  simplified: string,
  pinyin: string,
  definitions: string | string[],
  variants: unknown[],
  classifiers: unknown[],
];

const TAIWAN_NOTE = /Taiwan pr\. \[([^\]]*)\]/;

function findTaiwanZhuyin(word: string, definitions: readonly string[]): string[] | undefined {
  const isOnlySense = word.length > 1 && definitions.length === 1;
  for (const definition of definitions) {
    const [note, pinyin] = TAIWAN_NOTE.exec(definition) ?? [];
    if (pinyin && (isOnlySense || note === definition)) return parseWordPinyin(word, pinyin);
  }
  return undefined;
}

/** Returns every row in file order. */
export function readCedictRows(): CedictRow[] {
  const { all } = parseDataModule(readPackageFile('cc-cedict', 'data/all.js')) as {
    all: PackedRow[];
  };
  return all.map(([traditional, simplified, pinyin, definitions, variants, classifiers]) => ({
    traditional,
    simplified,
    pinyin,
    definitions: [definitions].flat(),
    isVariant: variants.length > 0,
    hasClassifier: classifiers.length > 0,
  }));
}

/** Returns the entries whose headword is all Han characters. */
export function readCedict(): CedictEntry[] {
  return readCedictRows().flatMap(({ traditional, simplified, pinyin, definitions }) => {
    const zhuyin = parseWordPinyin(traditional, pinyin);
    if (!zhuyin) return [];
    const taiwanZhuyin = findTaiwanZhuyin(traditional, definitions);
    return {
      traditional,
      simplified,
      zhuyin,
      taiwanZhuyin,
      isProperNoun: /^[A-Z]/.test(pinyin),
      definitions,
    };
  });
}
