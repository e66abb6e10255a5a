import type { Voice } from '../../core/course/courseItem';
import { CLIP_ASSETS } from './clipAssets.generated';

export function getClipAsset(itemId: string, voice: Voice): number {
  const asset = CLIP_ASSETS[itemId]?.[voice];
  if (!asset) throw new Error(`No audio clip for itemId "${itemId}" and voice "${voice}"`);
  return asset();
}
