import { t } from '../../../i18n/i18n';
import { Text } from '../../../ui/Text';
import type { ReviewRow } from './reviewRow';

function listNotes({ input, draft }: ReviewRow): string[] {
  const { alternativeMeaning, listedText } = input;
  const notes: string[] = [];
  if (alternativeMeaning === draft.meaning) {
    notes.push(t('addItem.review.alternative'));
  } else if (alternativeMeaning !== undefined) {
    notes.push(t('addItem.review.alternativeWithMeaning', { meaning: alternativeMeaning }));
  }
  if (listedText !== undefined && listedText !== draft.hanzi) {
    notes.push(t('addItem.review.listedAs', { text: listedText }));
  }
  if (draft.simplifiedText !== undefined) {
    notes.push(t('items.convertedFromSimplified', { text: draft.simplifiedText }));
  }
  if (input.isMeaningShortened && input.meaning === draft.meaning) {
    notes.push(t('addItem.review.meaningShortened'));
  }
  return notes;
}

/** Says how a row differs from what the learner brought. */
export function RowNotes({ row }: { row: ReviewRow }) {
  return listNotes(row).map((note) => (
    <Text key={note} preset="small" color="primary">
      {note}
    </Text>
  ));
}
