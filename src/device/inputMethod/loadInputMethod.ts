import lexiconAsset from '../../../assets/input-method/lexicon.bin';
import { cacheUntilRejected } from '../cacheUntilRejected';
import { readAssetBytes } from '../dictionary/readAssetBytes';

/** Loads the input method's code and lexicon on first use. */
export const loadInputMethod = cacheUntilRejected(async () => {
  const [{ createInputMethod }, lexiconBytes] = await Promise.all([
    import('../../core/inputMethod/createInputMethod'),
    readAssetBytes(lexiconAsset),
  ]);
  return createInputMethod(lexiconBytes);
});
