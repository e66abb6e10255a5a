import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FolderIcon from 'lucide-react-native/icons/folder';
import { observer } from 'mobx-react-lite';

import { getStrength } from '../../core/review/strength';
import type { CustomItem } from '../../core/words/customItem';
import { useStores } from '../../storage/stores';
import { getListCardStyle } from '../../ui/Card';
import { CheckboxIcon } from '../../ui/CheckboxIcon';
import { Icon } from '../../ui/Icon';
import { AnnotatedText } from '../../ui/items/AnnotatedText';
import { Column, Row } from '../../ui/layout';
import { StrengthMeter } from '../../ui/StrengthMeter';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme/theme';
import { Touchable } from '../../ui/Touchable';

interface ItemRowProps {
  item: CustomItem;
  folderName?: string;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onPress: (itemId: string) => void;
  onLongPress: (itemId: string) => void;
}

export const ItemRow = observer(function ItemRow({
  item,
  folderName,
  isSelected,
  onPress,
  onLongPress,
}: ItemRowProps) {
  const styles = useStyles();
  const { history } = useStores().sessions;
  const isSelectable = isSelected !== undefined;
  return (
    <Touchable
      testID="item-row"
      role={isSelectable ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      onPress={() => onPress(item.id)}
      onLongPress={() => onLongPress(item.id)}
      style={styles.row}
    >
      {isSelectable && <CheckboxIcon checked={isSelected} />}
      <Column fill gap="xs">
        <AnnotatedText hanzi={item.hanzi} zhuyin={item.zhuyin} />
        {item.meaning !== '' && <Text color="muted">{item.meaning}</Text>}
        {folderName !== undefined && (
          <Row gap="xs">
            <Icon icon={FolderIcon} color="muted" size={14} />
            <Text preset="small" color="muted" style={styles.folderName}>
              {folderName}
            </Text>
          </Row>
        )}
      </Column>
      <StrengthMeter strength={getStrength(history, item.id)} />
      {!isSelectable && <Icon icon={ChevronRight} color="muted" size={18} />}
    </Touchable>
  );
});

const useStyles = createStylesHook((colors) => ({
  row: getListCardStyle(colors),
  folderName: { flexShrink: 1 },
}));
