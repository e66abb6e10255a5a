import { z } from 'zod';

import { ZHUYIN_KEYS } from '../../core/zhuyin/keys';

export const countSchema = z.int().nonnegative();
export const instantSchema = z.iso.datetime();
export const localDateSchema = z.iso.date();
export const zhuyinKeySchema = z.enum(ZHUYIN_KEYS);
