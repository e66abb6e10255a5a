import { useState } from 'react';

import type { Dictionary } from '../../core/dictionary/dictionary';
import { validateItem } from '../../core/words/customItem';
import { editDraftMeaning, editDraftText, type ItemDraft } from '../../core/words/itemDraft';
import { formatValidationError } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { TextField } from '../TextField';

interface DraftFieldsProps {
  draft: ItemDraft;
  onChange: (draft: ItemDraft) => void;
  dictionary: Dictionary;
}

const MAX_LINE_COUNT = 4;

function countLines(text: string, charactersPerLine: number): number {
  return Math.min(MAX_LINE_COUNT, Math.ceil(text.length / charactersPerLine));
}

/** The text fields of an item, each with its validation error. */
export function DraftFields({ draft, onChange, dictionary }: DraftFieldsProps) {
  const [initialDraft] = useState(draft);
  // The heights are fixed on opening, because a field loses the focus when it becomes multiline.
  const lineCounts = {
    hanzi: countLines(initialDraft.inputText, 14),
    meaning: countLines(initialDraft.meaning, 30),
  };
  const isUntouchedBlank = draft === initialDraft && draft.inputText === '' && draft.meaning === '';
  const error = isUntouchedBlank ? null : validateItem(draft);
  const message = error && formatValidationError(error);
  return (
    <>
      <TextField
        isChinese
        label={t('items.chinese')}
        lineCount={lineCounts.hanzi}
        value={draft.inputText}
        onChangeText={(text) => onChange(editDraftText(draft, text, dictionary))}
        error={error === 'meaningTooLong' ? null : message}
      />
      <TextField
        label={t('items.meaning')}
        lineCount={lineCounts.meaning}
        value={draft.meaning}
        onChangeText={(meaning) => onChange(editDraftMeaning(draft, meaning))}
        autoCapitalize="none"
        error={error === 'meaningTooLong' ? message : null}
      />
    </>
  );
}
