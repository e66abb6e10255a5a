import type * as DictionaryModule from '../../core/dictionary/createDictionary';

/** Keeps the dictionary's code out of the first bundle. Jest cannot run `import()`, so mock this. */
export function importDictionaryModule(): Promise<typeof DictionaryModule> {
  return import('../../core/dictionary/createDictionary');
}
