import meaningsAsset from '../../../generated/dictionary/meanings.bin';
import readingsAsset from '../../../generated/dictionary/readings.bin';
import { cacheUntilRejected } from '../cacheUntilRejected';
import { readAssetBytes } from './readAssetBytes';

/** Loads the dictionary's code and data on first use. */
export const loadDictionary = cacheUntilRejected(async () => {
  const [{ createDictionary }, readings, meanings] = await Promise.all([
    import('../../core/dictionary/createDictionary'),
    readAssetBytes(readingsAsset),
    readAssetBytes(meaningsAsset),
  ]);
  return createDictionary({ readings, meanings });
});
