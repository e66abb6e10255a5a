import type { KeyMiss } from '../../../core/records/session';
import type { PracticeItem } from '../../../core/typing/typingTarget';
import { t } from '../../../i18n/i18n';
import { getMeaning } from '../../../i18n/meanings';
import { Card } from '../../../ui/Card';
import { AnnotatedText } from '../../../ui/items/AnnotatedText';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/Text';

interface MissedItemsCardProps {
  items: readonly PracticeItem[];
  misses: readonly KeyMiss[];
}

export function MissedItemsCard({ items, misses }: MissedItemsCardProps) {
  function renderItem(item: PracticeItem) {
    const { id, hanzi, zhuyin } = item;
    const missedIndexes = misses
      .filter(({ itemId }) => itemId === id)
      .map((miss) => miss.syllableIndex);
    if (missedIndexes.length === 0) return null;
    return (
      <Column key={id} accessible gap="xs">
        <AnnotatedText
          hanzi={hanzi}
          zhuyin={zhuyin}
          getMark={(index) => (missedIndexes.includes(index) ? 'error' : undefined)}
        />
        <Text preset="small" color="muted">
          {getMeaning(item)}
        </Text>
      </Column>
    );
  }

  return (
    <Card title={t('practice.summary.missedItems')} testID="missed-items">
      {items.map(renderItem)}
    </Card>
  );
}
