import type { CharacterModel } from '../../../core/recognition/shapes/characterModel';
import { ShapeClassifier } from '../../../core/recognition/shapes/ShapeClassifier';

/** `modelFile` holds the contents of `model.bin`. */
export async function loadClassifier(modelFile: BlobPart): Promise<ShapeClassifier> {
  const stream = new Blob([modelFile]).stream().pipeThrough(new DecompressionStream('gzip'));
  return new ShapeClassifier((await new Response(stream).json()) as CharacterModel);
}
