import homophonesAsset from '../../../generated/dictionary/homophones.bin';
import meaningsAsset from '../../../generated/dictionary/meanings.bin';
import readingsAsset from '../../../generated/dictionary/readings.bin';
import { cacheUntilRejected } from '../cacheUntilRejected';
import { readAssetBytes } from './readAssetBytes';

/** Loads the dictionary's code and data on first use. */
export const loadDictionary = cacheUntilRejected(async () => {
  const [{ createDictionary }, readings, homophones, meanings] = await Promise.all([
    import('../../core/dictionary/createDictionary'),
    readAssetBytes(readingsAsset),
    readAssetBytes(homophonesAsset),
    readAssetBytes(meaningsAsset),
  ]);
  return createDictionary({ readings, homophones, meanings });
});
