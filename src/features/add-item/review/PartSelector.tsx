import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { observer } from 'mobx-react-lite';

import { MAX_IMPORT_ROWS } from '../../../core/importing/importLimits';
import { t } from '../../../i18n/i18n';
import { IconButton } from '../../../ui/IconButton';
import { Column, Row } from '../../../ui/layout';
import { Notice } from '../../../ui/Notice';
import { Text } from '../../../ui/Text';
import type { Review } from './Review';

interface PartSelectorProps {
  review: Review;
  onOpenPart: (partIndex: number) => void;
}

export const PartSelector = observer(function PartSelector({
  review,
  onOpenPart,
}: PartSelectorProps) {
  const { part, partIndex } = review;
  const lineCount = review.list?.records.length ?? 0;
  return (
    <Notice message={t('addItem.review.parts', { maxRows: MAX_IMPORT_ROWS })}>
      <Row>
        <IconButton
          icon={ChevronLeft}
          label={t('addItem.review.previousPart')}
          disabled={partIndex === 0}
          onPress={() => onOpenPart(partIndex - 1)}
        />
        <Column fill>
          <Text centered preset="strong">
            {t('addItem.review.part', { number: partIndex + 1 })}
          </Text>
          {lineCount > 1 && (
            <Text centered preset="small">
              {t('addItem.review.partEnd', {
                lineNumber: review.hasNextPart ? part.lastLineNumber : lineCount,
                lineCount,
              })}
            </Text>
          )}
        </Column>
        <IconButton
          icon={ChevronRight}
          label={t('addItem.review.nextPart')}
          disabled={!review.hasNextPart}
          onPress={() => onOpenPart(partIndex + 1)}
        />
      </Row>
    </Notice>
  );
});
