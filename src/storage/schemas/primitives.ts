import { z } from 'zod/v3';

import { ZHUYIN_KEYS } from '../../core/zhuyin/keys';

export const countSchema = z.number().int().nonnegative();
export const instantSchema = z.string().datetime();
export const localDateSchema = z.string().date();
export const zhuyinKeySchema = z.enum(ZHUYIN_KEYS);
