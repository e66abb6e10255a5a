import type { Dictionary } from '../../core/dictionary/dictionary';
import { validateItem } from '../../core/words/customItem';
import { editDraftText, type ItemDraft } from '../../core/words/itemDraft';
import { formatValidationError } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { TextField } from '../TextField';

interface DraftFieldsProps {
  draft: ItemDraft;
  onChange: (draft: ItemDraft) => void;
  dictionary: Dictionary;
}

/** The text fields of an item, each with its validation error. */
export function DraftFields({ draft, onChange, dictionary }: DraftFieldsProps) {
  const error = validateItem(draft);
  const message = error && formatValidationError(error);
  return (
    <>
      <TextField
        label={t('items.chinese')}
        value={draft.inputText}
        onChangeText={(text) => onChange(editDraftText(draft, text, dictionary))}
        error={error === 'meaningTooLong' ? null : message}
      />
      <TextField
        label={t('items.meaning')}
        value={draft.meaning}
        onChangeText={(meaning) => onChange({ ...draft, meaning })}
        autoCapitalize="none"
        error={error === 'meaningTooLong' ? message : null}
      />
    </>
  );
}
