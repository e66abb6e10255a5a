import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { UsageEvent } from '../../../core/api/usage';
import type { ItemSource } from '../../../core/words/customItem';
import { t } from '../../../i18n/i18n';
import { useStores } from '../../../storage/stores';
import { Button } from '../../../ui/Button';
import { formatFolderName } from '../../../ui/folders/folderNames';
import { FolderSelect } from '../../../ui/folders/FolderSelect';
import { Column } from '../../../ui/layout';
import { List } from '../../../ui/List';
import { DiscardDialog } from '../../../ui/navigation/DiscardDialog';
import { useLeaveInterceptor } from '../../../ui/navigation/useLeaveInterceptor';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { TaskProgress } from '../../../ui/TaskProgress';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/tokens';
import { showToast } from '../../../ui/toast';
import { useLongTask } from '../../../ui/useLongTask';
import { useSaveAction } from '../../../ui/useSaveAction';
import type { PhotoImport } from '../photo/PhotoImport';
import { ReviewPhoto } from '../photo/ReviewPhoto';
import { CandidateRow } from './CandidateRow';
import { ColumnsCard } from './ColumnsCard';
import { PartAdditions } from './PartAdditions';
import { PartSelector } from './PartSelector';
import type { Review } from './Review';

const USAGE_EVENTS_BY_SOURCE: Readonly<Record<ItemSource, UsageEvent>> = {
  translate: 'items_added_by_translation',
  typed: 'items_added_by_typing',
  paste: 'items_added_by_paste',
  file: 'items_added_by_file',
  photo: 'items_added_by_photo',
};

interface ReviewStepProps {
  review: Review;
  /** The photo that the rows were read from, if any. */
  photoImport: PhotoImport | null;
  /** Returns to the input, discarding the review. */
  onBack: () => void;
  onComplete: () => void;
}

/** The list in which every mode of Add Item ends. */
export const ReviewStep = observer(function ReviewStep({
  review,
  photoImport,
  onBack,
  onComplete,
}: ReviewStepProps) {
  const { words, usage } = useStores();
  const { isSaving, saveError, runSave } = useSaveAction();
  const [isConfirmingBack, setIsConfirmingBack] = useState(false);
  const { progressRatio, runTask, cancelTask } = useLongTask();
  const { part, errorsByRowId } = review;
  const table = review.list?.table;
  const count = review.savableRows.length;
  const folderName = formatFolderName(words.findFolder(review.folderId));

  function handleBack(): void {
    if (review.isEdited) setIsConfirmingBack(true);
    else onBack();
  }
  useLeaveInterceptor(!review.isComplete, handleBack);

  function continueReview(): void {
    if (review.isComplete) onComplete();
    else void runTask((task) => review.openIncompletePart(task));
  }

  function skipPart(): void {
    part.markSubmitted([]);
    continueReview();
  }

  async function saveRows(): Promise<void> {
    await review.saveRows();
    void usage.recordEvent(USAGE_EVENTS_BY_SOURCE[review.source]);
    showToast(t('addItem.review.saved', { count, name: folderName }));
    continueReview();
  }

  const header = (
    <Column gap="sm" style={styles.header}>
      {photoImport && <ReviewPhoto photoImport={photoImport} part={part} onAdjust={handleBack} />}
      {review.hasSeveralParts && (
        <PartSelector
          review={review}
          onOpenPart={(index) => void runTask((task) => review.openPart(index, task))}
        />
      )}
      {table && table.exampleCells.length > 1 && (
        <ColumnsCard
          table={table}
          hasEdits={review.isEdited}
          onChange={(roles) => void runTask((task) => review.changeColumns(roles, task))}
        />
      )}
      {part.isLong && <PartAdditions part={part} />}
      {part.rows.length > 0 && (
        <Text preset="small" color="muted">
          {t('addItem.review.help')}
        </Text>
      )}
    </Column>
  );
  const saveControls = (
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
      title={t('addItem.review.title', { count: part.rows.length })}
      onBack={handleBack}
      footer={
        progressRatio === null ? (
          saveControls
        ) : (
          <TaskProgress label={t('addItem.reading')} ratio={progressRatio} onCancel={cancelTask} />
        )
      }
    >
      {saveError !== null && <Notice isError message={saveError} />}
      <List
        key={review.partIndex}
        data={part.rows}
        ListHeaderComponent={header}
        ListFooterComponent={part.isLong ? null : <PartAdditions part={part} />}
        renderItem={({ item: row }) => (
          <CandidateRow
            row={row}
            error={errorsByRowId.get(row.id)}
            folderName={folderName}
            dictionary={review.tools.dictionary}
            onChange={part.updateRow}
            onSplit={part.splitRow}
          />
        )}
      />
      {isConfirmingBack && (
        <DiscardDialog request={{ confirm: onBack, cancel: () => setIsConfirmingBack(false) }} />
      )}
    </Screen>
  );
});

const styles = StyleSheet.create({ header: { marginBottom: SPACING.md } });
