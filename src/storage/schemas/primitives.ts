import { z } from 'zod/v3';

import { ZHUYIN_KEYS } from '../../core/zhuyin/keys';

export const countSchema = z.number().int().nonnegative();
/** Equivalent to `z.string().datetime()`, which constructs this regular expression on every parse. */
export const instantSchema = z.string().regex(z.datetimeRegex({}));
export const localDateSchema = z.string().date();
export const zhuyinKeySchema = z.enum(ZHUYIN_KEYS);
