import type { LucideIcon } from 'lucide-react-native';

import { useColors } from './theme/theme';
import type { ColorName } from './theme/tokens';

export type { LucideIcon };

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** A decorative icon. The control around it carries the accessible name. */
export function Icon({ icon: Glyph, color = 'text', size = 22 }: IconProps) {
  const colors = useColors();
  return <Glyph aria-hidden color={colors[color]} size={size} style={{ flexShrink: 0 }} />;
}
