import homophonesAsset from '../../../generated/dictionary/homophones.bin';
import meaningsAsset from '../../../generated/dictionary/meanings.bin';
import readingsAsset from '../../../generated/dictionary/readings.bin';
import type { Dictionary } from '../../core/dictionary/dictionary';
import { readAssetBytes } from './readAssetBytes';

let dictionaryPromise: Promise<Dictionary> | undefined;

async function openBundledDictionary(): Promise<Dictionary> {
  const [{ createDictionary }, readings, homophones, meanings] = await Promise.all([
    import('../../core/dictionary/createDictionary'),
    readAssetBytes(readingsAsset),
    readAssetBytes(homophonesAsset),
    readAssetBytes(meaningsAsset),
  ]);
  return createDictionary({ readings, homophones, meanings });
}

/** Loads the dictionary's code and data on first use. A call after a failure tries again. */
export function loadDictionary(): Promise<Dictionary> {
  dictionaryPromise ??= openBundledDictionary().catch((error: unknown) => {
    dictionaryPromise = undefined;
    throw error;
  });
  return dictionaryPromise;
}
