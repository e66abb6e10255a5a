import type { ComponentType } from 'react';

import type { EditingKey } from '../core/inputMethod/editingKeys';
import type { ZhuyinKey } from '../core/zhuyin/keys';

/** Reports each press of a Dachen key on a hardware keyboard, for as long as it is mounted. */
export type HardwareKeyListener = ComponentType<{
  onKeyPress: (key: ZhuyinKey) => void;
  /** If given, Shift with a Dachen key can be punctuation, and is then reported only here. */
  onEditingKeyPress?: (key: EditingKey) => void;
}>;
