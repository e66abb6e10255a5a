import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import type { UsageEvent } from '../../../core/api/usage';
import type { ItemSource } from '../../../core/words/customItem';
import { t } from '../../../i18n/i18n';
import { useStores } from '../../../storage/stores';
import { Button } from '../../../ui/Button';
import { formatFolderName } from '../../../ui/folders/folderNames';
import { FolderSelect } from '../../../ui/folders/FolderSelect';
import { List } from '../../../ui/List';
import { DiscardDialog } from '../../../ui/navigation/DiscardDialog';
import { useLeaveInterceptor } from '../../../ui/navigation/useLeaveInterceptor';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { showToast } from '../../../ui/toast';
import { useSaveAction } from '../../../ui/useSaveAction';
import { CandidateRow } from './CandidateRow';
import type { Review } from './Review';
import { ReviewHeader } from './ReviewHeader';

const USAGE_EVENTS_BY_SOURCE: Readonly<Record<ItemSource, UsageEvent>> = {
  translate: 'items_added_by_translation',
  typed: 'items_added_by_typing',
  paste: 'items_added_by_paste',
  file: 'items_added_by_file',
  photo: 'items_added_by_photo',
};

interface ReviewStepProps {
  review: Review;
  /** Returns to the input, discarding the review. */
  onBack: () => void;
  onComplete: () => void;
}

/** The list in which every mode of Add Item ends. */
export const ReviewStep = observer(function ReviewStep({
  review,
  onBack,
  onComplete,
}: ReviewStepProps) {
  const { words, usage } = useStores();
  const { isSaving, saveError, runSave } = useSaveAction();
  const [isConfirmingBack, setIsConfirmingBack] = useState(false);
  const { rows, errorsByRowId } = review;
  const count = review.savableRows.length;
  const folderName = formatFolderName(words.findFolder(review.folderId));

  function handleBack(): void {
    if (review.isEdited) setIsConfirmingBack(true);
    else onBack();
  }
  useLeaveInterceptor(!review.isComplete, handleBack);

  function skipPart(): void {
    review.skipPart();
    if (review.isComplete) onComplete();
  }

  async function saveRows(): Promise<void> {
    await review.saveRows();
    void usage.recordEvent(USAGE_EVENTS_BY_SOURCE[review.source]);
    showToast(t('addItem.review.saved', { count, name: folderName }));
    if (review.isComplete) onComplete();
  }

  const footer = (
    <>
      <FolderSelect source={words} folderId={review.folderId} onChange={review.setFolder} />
      {review.canSkipPart ? (
        <Button grow label={t('addItem.review.skipPart')} disabled={isSaving} onPress={skipPart} />
      ) : (
        <Button
          grow
          label={t('addItem.review.save', { count })}
          disabled={count === 0 || isSaving}
          onPress={() => runSave(saveRows)}
        />
      )}
    </>
  );

  return (
    <Screen
      scrollable={false}
      title={t('addItem.review.title', { count: rows.length })}
      onBack={handleBack}
      footer={footer}
    >
      {saveError !== null && <Notice isError message={saveError} />}
      <List
        key={review.partIndex}
        data={rows}
        ListHeaderComponent={<ReviewHeader review={review} />}
        renderItem={({ item: row }) => (
          <CandidateRow
            row={row}
            error={errorsByRowId.get(row.id)}
            folderName={folderName}
            dictionary={review.tools.dictionary}
            onChange={review.updateRow}
          />
        )}
      />
      {isConfirmingBack && (
        <DiscardDialog request={{ confirm: onBack, cancel: () => setIsConfirmingBack(false) }} />
      )}
    </Screen>
  );
});
