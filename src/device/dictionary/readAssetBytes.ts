import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

export async function readAssetBytes(assetModule: number): Promise<Uint8Array> {
  // In a release build this copies the asset out of the app's package, with no network.
  const { localUri, name } = await Asset.fromModule(assetModule).downloadAsync();
  if (!localUri) throw new Error(`Asset "${name}" has no localUri after downloadAsync`);
  return new File(localUri).bytes();
}
