import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import SquareMinus from 'lucide-react-native/icons/square-minus';

import type { CheckedState } from './checkedState';
import { Icon } from './Icon';

/** The picture of a checkbox. The control around it carries the role and the state. */
export function CheckboxIcon({ checked }: { checked: CheckedState }) {
  if (!checked) return <Icon icon={Square} color="muted" size={24} />;
  return <Icon icon={checked === 'mixed' ? SquareMinus : SquareCheck} color="primary" size={24} />;
}
