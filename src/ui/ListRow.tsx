import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { StyleSheet } from 'react-native';

import { Icon, type LucideIcon } from './Icon';
import { Column } from './layout';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, SPACING } from './theme/tokens';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  onPress: () => void;
  description?: string;
  isDescriptionChinese?: boolean;
  /** A short value at the end of the row. */
  detail?: string;
  icon?: LucideIcon;
  /** If given, the row expands and collapses content below it. */
  isExpanded?: boolean;
  destructive?: boolean;
  disabled?: boolean;
}

/** A row that opens a screen or runs an action. */
export function ListRow({
  title,
  description,
  isDescriptionChinese,
  detail,
  icon,
  isExpanded,
  destructive,
  ...props
}: ListRowProps) {
  const disclosureIcon = isExpanded ? ChevronUp : ChevronDown;
  return (
    <Touchable {...props} aria-expanded={isExpanded} style={styles.row}>
      {icon && <Icon icon={icon} color={destructive ? 'danger' : 'primary'} />}
      <Column fill>
        <Text color={destructive ? 'danger' : 'text'}>{title}</Text>
        {description !== undefined && (
          <Text preset="small" color="muted" isChinese={isDescriptionChinese}>
            {description}
          </Text>
        )}
      </Column>
      {detail !== undefined && (
        <Text preset="strong" color="primary">
          {detail}
        </Text>
      )}
      <Icon
        icon={isExpanded === undefined ? ChevronRight : disclosureIcon}
        color="muted"
        size={18}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
