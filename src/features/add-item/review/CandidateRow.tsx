import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { View } from 'react-native';

import type { Dictionary } from '../../../core/dictionary/dictionary';
import type { ItemDraft } from '../../../core/words/itemDraft';
import { formatValidationError } from '../../../i18n/format';
import { t } from '../../../i18n/i18n';
import { useStores } from '../../../storage/stores';
import { getCardStyle } from '../../../ui/Card';
import { CheckboxIcon } from '../../../ui/CheckboxIcon';
import { IconButton } from '../../../ui/IconButton';
import { DraftFields } from '../../../ui/items/DraftFields';
import { ReadingEditor } from '../../../ui/items/ReadingEditor';
import { Text } from '../../../ui/Text';
import { createStylesHook } from '../../../ui/theme/theme';
import { MIN_TOUCH_SIZE, SPACING } from '../../../ui/theme/tokens';
import { Touchable } from '../../../ui/Touchable';
import { isDuplicateError, type ReviewRow, type RowError } from './Review';

function formatRowError(error: RowError, folderName: string): string {
  return isDuplicateError(error)
    ? t(`addItem.review.${error}`, { name: folderName })
    : formatValidationError(error);
}

interface CandidateRowProps {
  row: ReviewRow;
  error: RowError | undefined;
  folderName: string;
  dictionary: Dictionary;
  onChange: (row: ReviewRow) => void;
}

export const CandidateRow = observer(function CandidateRow({
  row,
  error,
  folderName,
  dictionary,
  onChange,
}: CandidateRowProps) {
  const styles = useStyles();
  const { settings } = useStores();
  const [isEditing, setIsEditing] = useState(false);
  const { draft, alternativeMeaning } = row;
  const { hanzi, meaning, simplifiedText } = draft;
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
        <ReadingEditor
          {...editorProps}
          arrangement={settings.keyboardArrangement}
          isEveryCharacterEditable={isEditing}
        />
        {isEditing && <DraftFields {...editorProps} />}
        {!isEditing && meaning !== '' && <Text color="muted">{meaning}</Text>}
        {alternativeMeaning !== undefined && (
          <Text preset="small" color="primary">
            {alternativeMeaning === meaning
              ? t('addItem.review.alternative')
              : t('addItem.review.alternativeWithMeaning', { meaning: alternativeMeaning })}
          </Text>
        )}
        {simplifiedText !== undefined && (
          <Text preset="small" color="primary">
            {t('items.convertedFromSimplified', { text: simplifiedText })}
          </Text>
        )}
        {/* While editing, the fields show the validation errors. */}
        {error && (isDuplicate || !isEditing) && (
          <Text preset="small" color={isDuplicate ? 'text' : 'danger'}>
            {formatRowError(error, folderName)}
          </Text>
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
