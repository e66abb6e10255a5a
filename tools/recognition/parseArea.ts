import { z } from 'zod';

import type { Area } from '../../src/core/recognition/photoArea';

const originSchema = z.number().min(0).lt(1);
const lengthSchema = z.number().positive().max(1);
const boxSchema = z.tuple([originSchema, originSchema, lengthSchema, lengthSchema]);

/** Parses "left,top,width,height", in fractions of an image. */
export function parseArea(text: string): Area {
  const { data } = boxSchema.safeParse(text.split(',').map(Number));
  if (!data)
    throw new Error(`Box "${text}" must be left,top,width,height, as fractions from 0 to 1`);
  const [left, top, width, height] = data;
  return { left, top, right: left + width, bottom: top + height };
}
