import { expandBox, getPointBounds } from '../../../core/recognition/box';
import { convertBoxToArea, getCrop } from '../../../core/recognition/photoArea';
import { arrangeLines } from '../../../core/recognition/text/arrangeLines';
import { groupWrappedLines } from '../../../core/recognition/text/groupWrappedLines';
import { getOutlineThickness, type Outline } from '../../../core/recognition/text/outline';
import type { RecognizedLine } from '../../../core/recognition/text/textLine';
import type { Photo, PhotoImage } from '../../../services/photoPicker';

/** One line of a photo, or the lines of a sentence that wraps. */
export interface Passage {
  readonly text: string;
  readonly outlines: readonly Outline[];
  readonly isDoubtful: boolean;
  /** The part of the photo that it was read from. */
  readonly excerpt: PhotoImage;
}

/** In characters. */
const EXCERPT_MARGIN = 0.2;
const MAX_EXCERPT_PIXEL_COUNT = 100_000;

async function createExcerpt(photo: Photo, outlines: readonly Outline[]): Promise<PhotoImage> {
  const margin = EXCERPT_MARGIN * Math.max(...outlines.map(getOutlineThickness));
  const area = convertBoxToArea(expandBox(getPointBounds(outlines.flat()), margin), photo);
  const excerpt = await photo.transformPhoto(
    getCrop(photo, area, MAX_EXCERPT_PIXEL_COUNT * outlines.length),
    0,
  );
  return excerpt.encodeImage().finally(() => excerpt.releasePixels());
}

/** Cleans, orders and joins the `lines` that were read from `photo`. */
export async function createPassages(
  photo: Photo,
  lines: readonly RecognizedLine[],
): Promise<Passage[]> {
  const passages: Passage[] = [];
  // In sequence, because iOS copies the whole photo for each crop.
  for (const group of groupWrappedLines(arrangeLines(lines))) {
    const outlines = group.map(({ outline }) => outline);
    passages.push({
      text: group.map(({ text }) => text).join(''),
      outlines,
      isDoubtful: group.some(({ isDoubtful }) => isDoubtful),
      excerpt: await createExcerpt(photo, outlines),
    });
  }
  return passages;
}
