import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { observer } from 'mobx-react-lite';
import { View } from 'react-native';

import { getStrength } from '../../core/review/strength';
import type { CustomItem } from '../../core/words/customItem';
import { t } from '../../i18n/i18n';
import { useStores } from '../../storage/stores';
import { getCardStyle } from '../../ui/Card';
import { CheckboxIcon } from '../../ui/CheckboxIcon';
import { formatFolderName } from '../../ui/folders/folderNames';
import { FolderSummary, formatFolderSummary } from '../../ui/folders/FolderSummary';
import { IconButton } from '../../ui/IconButton';
import { Column } from '../../ui/layout';
import { StrengthMeter } from '../../ui/StrengthMeter';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme/theme';
import { SPACING } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/Touchable';
import type { ItemSelection } from './ItemSelection';

interface PickerFolderRowProps {
  folderId: string;
  selection: ItemSelection;
  isExpanded: boolean;
  onToggleExpanded: () => void;
}

export const PickerFolderRow = observer(function PickerFolderRow({
  folderId,
  selection,
  isExpanded,
  onToggleExpanded,
}: PickerFolderRowProps) {
  const styles = useStyles();
  const { words } = useStores();
  const items = words.listFolderItems(folderId);
  const name = formatFolderName(words.findFolder(folderId));
  const itemCount = items.length;
  const checked = selection.getCheckedState(items);
  return (
    <View style={styles.folder}>
      <Touchable
        role="checkbox"
        aria-checked={checked}
        aria-label={formatFolderSummary({ name, itemCount })}
        onPress={() => selection.toggleItems(items)}
        style={[styles.checkboxRow, styles.folderCheckbox]}
      >
        <CheckboxIcon checked={checked} />
        <FolderSummary name={name} itemCount={itemCount} />
      </Touchable>
      <IconButton
        icon={isExpanded ? ChevronUp : ChevronDown}
        label={isExpanded ? t('picker.collapse', { name }) : t('picker.expand', { name })}
        onPress={onToggleExpanded}
      />
    </View>
  );
});

interface PickerItemRowProps {
  item: CustomItem;
  selection: ItemSelection;
}

export const PickerItemRow = observer(function PickerItemRow({
  item,
  selection,
}: PickerItemRowProps) {
  const styles = useStyles();
  const { history } = useStores().sessions;
  const isChecked = selection.itemIds.has(item.id);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => selection.toggleItems([item])}
      style={[styles.checkboxRow, styles.item]}
    >
      <CheckboxIcon checked={isChecked} />
      <Column fill>
        <Text isChinese style={styles.hanzi}>
          {item.hanzi}
        </Text>
        {item.meaning !== '' && (
          <Text preset="small" color="muted" numberOfLines={1}>
            {item.meaning}
          </Text>
        )}
      </Column>
      <StrengthMeter strength={getStrength(history, item.id)} />
    </Touchable>
  );
});

const useStyles = createStylesHook((colors) => ({
  folder: {
    ...getCardStyle(colors),
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: SPACING.xs,
    paddingRight: SPACING.xs,
  },
  checkboxRow: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 6,
  },
  folderCheckbox: { flex: 1, paddingLeft: SPACING.md },
  item: { paddingLeft: SPACING.xxl },
  hanzi: { fontSize: 20, lineHeight: 27 },
}));
