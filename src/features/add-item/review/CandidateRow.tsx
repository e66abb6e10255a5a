import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Scissors from 'lucide-react-native/icons/scissors';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { View } from 'react-native';

import type { Dictionary } from '../../../core/dictionary/dictionary';
import type { ItemDraft } from '../../../core/words/itemDraft';
import { splitItemText } from '../../../core/words/splitDraft';
import { formatValidationError } from '../../../i18n/format';
import { t } from '../../../i18n/i18n';
import { useStores } from '../../../storage/stores';
import { getCardStyle } from '../../../ui/Card';
import { CheckboxIcon } from '../../../ui/CheckboxIcon';
import { Chip } from '../../../ui/Chip';
import { IconButton } from '../../../ui/IconButton';
import { DraftFields } from '../../../ui/items/DraftFields';
import { ReadingEditor } from '../../../ui/items/ReadingEditor';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { createStylesHook } from '../../../ui/theme/theme';
import { MIN_TOUCH_SIZE, SPACING } from '../../../ui/theme/tokens';
import { Touchable } from '../../../ui/Touchable';
import { isDuplicateError, type ReviewRow, type RowError } from './reviewRow';
import { RowNotes } from './RowNotes';

function formatRowError(error: RowError, folderName: string): string {
  return isDuplicateError(error)
    ? t(`addItem.review.${error}`, { name: folderName })
    : formatValidationError(error);
}

function SplitControl({ hanzi, onSplit }: { hanzi: string; onSplit: () => void }) {
  const count = splitItemText(hanzi).length;
  if (hanzi.length < 2) return null;
  return count > 1 ? (
    <Row>
      <Chip icon={Scissors} label={t('addItem.review.split', { count })} onPress={onSplit} />
    </Row>
  ) : (
    <Text preset="small" color="muted">
      {t('addItem.review.splitHelp')}
    </Text>
  );
}

interface CandidateRowProps {
  row: ReviewRow;
  error: RowError | undefined;
  folderName: string;
  dictionary: Dictionary;
  onChange: (row: ReviewRow) => void;
  onSplit: (row: ReviewRow) => void;
}

export const CandidateRow = observer(function CandidateRow({
  row,
  error,
  folderName,
  dictionary,
  onChange,
  onSplit,
}: CandidateRowProps) {
  const styles = useStyles();
  const { settings } = useStores();
  const { draft } = row;
  const { hanzi, meaning } = draft;
  const [isEditing, setIsEditing] = useState(hanzi === '');
  const isDuplicate = isDuplicateError(error);
  const isChecked = row.isIncluded && !isDuplicate;
  const editorProps = {
    draft,
    dictionary,
    onChange: (newDraft: ItemDraft) => onChange({ ...row, draft: newDraft }),
  };

  return (
    <View testID="candidate-row" style={styles.row}>
      <Touchable
        role="checkbox"
        aria-label={t('addItem.review.include', { hanzi })}
        aria-checked={isChecked}
        disabled={isDuplicate}
        onPress={() => onChange({ ...row, isIncluded: !row.isIncluded })}
        style={styles.checkbox}
      >
        <CheckboxIcon checked={isChecked} />
      </Touchable>
      <View style={styles.content}>
        {row.input.illustration}
        <ReadingEditor
          {...editorProps}
          arrangement={settings.keyboardArrangement}
          isEveryCharacterEditable={isEditing}
        />
        {isEditing && <DraftFields {...editorProps} />}
        {!isEditing && meaning !== '' && <Text color="muted">{meaning}</Text>}
        <RowNotes row={row} />
        {/* While editing, the fields show the validation errors. */}
        {error && (isDuplicate || !isEditing) && (
          <Text preset="small" color={isDuplicate ? 'text' : 'danger'}>
            {formatRowError(error, folderName)}
          </Text>
        )}
        {(isEditing || error === 'hanziTooLong') && (
          <SplitControl hanzi={hanzi} onSplit={() => onSplit(row)} />
        )}
      </View>
      <IconButton
        icon={isEditing ? Check : Pencil}
        label={isEditing ? t('addItem.review.finishEditing') : t('addItem.review.edit', { hanzi })}
        onPress={() => setIsEditing(!isEditing)}
      />
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  row: {
    ...getCardStyle(colors),
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginBottom: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  checkbox: {
    width: MIN_TOUCH_SIZE + SPACING.xs,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  content: { flex: 1, gap: 6, paddingVertical: 2 },
}));
