import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';

import { MAX_IMPORT_ROWS } from '../../../core/importing/importLimits';
import { t } from '../../../i18n/i18n';
import { IconButton } from '../../../ui/IconButton';
import { Column, Row } from '../../../ui/layout';
import { Notice } from '../../../ui/Notice';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/tokens';
import type { Review } from './Review';

const PartSelector = observer(function PartSelector({ review }: { review: Review }) {
  const { partIndex, inputCount: rowCount } = review;
  const partCount = review.parts.length;
  return (
    <Notice message={t('addItem.review.parts', { rowCount, partCount, maxRows: MAX_IMPORT_ROWS })}>
      <Row style={styles.stepper}>
        <IconButton
          icon={ChevronLeft}
          label={t('addItem.review.previousPart')}
          disabled={partIndex === 0}
          onPress={() => review.openPart(partIndex - 1)}
        />
        <Text preset="strong">
          {t('addItem.review.part', { number: partIndex + 1, total: partCount })}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t('addItem.review.nextPart')}
          disabled={partIndex === partCount - 1}
          onPress={() => review.openPart(partIndex + 1)}
        />
      </Row>
    </Notice>
  );
});

export function ReviewHeader({ review }: { review: Review }) {
  return (
    <Column gap="sm" style={styles.header}>
      {review.parts.length > 1 && <PartSelector review={review} />}
      <Text color="muted">{t('addItem.review.help')}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: SPACING.md },
  stepper: { justifyContent: 'space-between' },
});
