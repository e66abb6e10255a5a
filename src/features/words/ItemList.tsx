import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { CustomItem } from '../../core/words/customItem';
import { t } from '../../i18n/i18n';
import { AnnouncedText } from '../../ui/AnnouncedText';
import { Chip } from '../../ui/Chip';
import { Column, Row } from '../../ui/layout';
import { List } from '../../ui/List';
import { useAndroidBack } from '../../ui/navigation/useAndroidBack';
import { SPACING } from '../../ui/theme/tokens';
import { ItemRow } from './ItemRow';
import { SelectionActions } from './SelectionActions';

interface ItemListProps {
  items: readonly CustomItem[];
  emptyState: ReactElement;
  /** Shown in the toolbar, except in selection mode. */
  actions?: ReactNode;
  /** Shown below the list, except in selection mode. */
  footer?: ReactElement;
  /** For a list whose items come from several folders. */
  getFolderName?: (item: CustomItem) => string;
  /** Handles Android's back button outside selection mode. */
  onBack?: () => void;
}

function openItem(itemId: string): void {
  router.navigate(`/item/${itemId}`);
}

/** Items that open for editing, or can be selected to be moved or deleted together. */
export function ItemList({
  items,
  emptyState,
  actions,
  footer,
  getFolderName,
  onBack,
}: ItemListProps) {
  // The selection is null outside selection mode.
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const selectedItems = selectedIds && items.filter(({ id }) => selectedIds.has(id));

  const toggleItem = useCallback((itemId: string) => {
    setSelectedIds((current) => {
      const next = new Set(current);
      if (next.has(itemId)) next.delete(itemId);
      else next.add(itemId);
      return next;
    });
  }, []);

  const startSelection = useCallback((itemId: string) => setSelectedIds(new Set([itemId])), []);
  const selectAll = () => setSelectedIds(new Set(items.map(({ id }) => id)));
  const endSelection = () => setSelectedIds(null);

  const handleBack = selectedIds ? endSelection : onBack;
  useAndroidBack(handleBack !== undefined, () => handleBack?.());

  const visibleFooter = selectedItems ? (
    <SelectionActions items={selectedItems} onDone={endSelection} />
  ) : (
    footer
  );

  return (
    <Column fill gap="sm">
      {selectedItems ? (
        <Row wrap>
          <AnnouncedText color="muted" style={styles.count}>
            {t('words.selectedCount', { count: selectedItems.length })}
          </AnnouncedText>
          <Chip label={t('words.selectAll')} onPress={selectAll} />
          <Chip label={t('common.cancel')} onPress={endSelection} />
        </Row>
      ) : (
        <Row wrap gap="xs">
          <AnnouncedText color="muted" style={styles.count}>
            {t('items.count', { count: items.length })}
          </AnnouncedText>
          {actions}
          {items.length > 0 && (
            <Chip label={t('words.select')} onPress={() => setSelectedIds(new Set())} />
          )}
        </Row>
      )}
      <List
        testID="item-list"
        data={items}
        renderItem={({ item }) => (
          <ItemRow
            item={item}
            folderName={getFolderName?.(item)}
            isSelected={selectedIds?.has(item.id)}
            onPress={selectedIds ? toggleItem : openItem}
            onLongPress={selectedIds ? toggleItem : startSelection}
          />
        )}
        ListEmptyComponent={emptyState}
      />
      {visibleFooter && <Column style={styles.footer}>{visibleFooter}</Column>}
    </Column>
  );
}

const styles = StyleSheet.create({
  count: { flexGrow: 1 },
  footer: { paddingBottom: SPACING.lg },
});
