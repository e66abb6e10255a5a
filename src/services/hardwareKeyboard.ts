import type { ComponentType } from 'react';

import type { ZhuyinKey } from '../core/zhuyin/keys';

/** Reports each press of a Dachen key on a hardware keyboard, for as long as it is mounted. */
export type HardwareKeyListener = ComponentType<{ onKeyPress: (key: ZhuyinKey) => void }>;
