import { partition } from 'es-toolkit/array/partition';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useMemo, useState } from 'react';

import type { LeftOutLine } from '../../../core/importing/importRow';
import { containsHan } from '../../../core/zhuyin/han';
import { t } from '../../../i18n/i18n';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Chip } from '../../../ui/Chip';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import type { ReviewPart } from './ReviewPart';

const INITIAL_LINE_COUNT = 2;
const LINE_COUNT_STEP = 20;
const MAX_DISPLAYED_LENGTH = 120;

interface LeftOutCardProps {
  lines: readonly LeftOutLine[];
  onAdd: (line: LeftOutLine) => void;
}

function LeftOutCard({ lines, onAdd }: LeftOutCardProps) {
  const [visibleCount, setVisibleCount] = useState(INITIAL_LINE_COUNT);
  // A line with Chinese is the likeliest to be an item, so those come first.
  const sortedLines = useMemo(
    () => partition(lines, ({ text }) => containsHan(text)).flat(),
    [lines],
  );
  return (
    <Card testID="left-out" title={t('addItem.leftOut.title', { count: lines.length })}>
      {sortedLines.slice(0, visibleCount).map((line, index) => {
        const text = line.text.slice(0, MAX_DISPLAYED_LENGTH);
        return (
          <Row key={`${line.lineIndex}:${index}`}>
            <Column fill>
              <Text isChinese numberOfLines={2}>
                {text}
              </Text>
              <Text preset="small" color="muted">
                {t(`addItem.leftOut.reasons.${line.reason}`)}
              </Text>
            </Column>
            <Chip
              label={t('addItem.leftOut.add')}
              aria-label={t('addItem.leftOut.addLine', { text })}
              onPress={() => onAdd(line)}
            />
          </Row>
        );
      })}
      {lines.length > visibleCount && (
        <Button
          variant="secondary"
          label={t('addItem.leftOut.showMore')}
          onPress={() => setVisibleCount(visibleCount + LINE_COUNT_STEP)}
        />
      )}
    </Card>
  );
}

/** The ways to add a row to `part`: from a line that was left out, or from nothing. */
export const PartAdditions = observer(function PartAdditions({ part }: { part: ReviewPart }) {
  return (
    <Column gap="sm">
      {part.leftOutLines.length > 0 && (
        <LeftOutCard lines={part.leftOutLines} onAdd={(line) => part.addLeftOutLine(line)} />
      )}
      <Row>
        <Chip icon={Plus} label={t('addItem.review.addRow')} onPress={() => part.addRow()} />
      </Row>
    </Column>
  );
});
