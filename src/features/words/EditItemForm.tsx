import Trash from 'lucide-react-native/icons/trash';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import type { Dictionary } from '../../core/dictionary/dictionary';
import { type CustomItem, validateItem } from '../../core/words/customItem';
import { createDraft } from '../../core/words/itemDraft';
import { t } from '../../i18n/i18n';
import { useServices } from '../../services/services';
import { useStores } from '../../storage/stores';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { formatFolderName } from '../../ui/folders/folderNames';
import { FolderSelect } from '../../ui/folders/FolderSelect';
import { IconButton } from '../../ui/IconButton';
import { DraftFields } from '../../ui/items/DraftFields';
import { ReadingEditor } from '../../ui/items/ReadingEditor';
import { DiscardDialog } from '../../ui/navigation/DiscardDialog';
import { navigateBack } from '../../ui/navigation/navigateBack';
import { useFormExit } from '../../ui/navigation/useFormExit';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useIsVoiceMissing } from '../../ui/useIsVoiceMissing';
import { useSaveAction } from '../../ui/useSaveAction';
import { showDeletedItemsToast } from './showUndoToast';

interface EditItemFormProps {
  item: CustomItem;
  dictionary: Dictionary;
}

export const EditItemForm = observer(function EditItemForm({
  item,
  dictionary,
}: EditItemFormProps) {
  const { speech } = useServices();
  const { words, settings } = useStores();
  const isVoiceMissing = useIsVoiceMissing();
  const [initialDraft] = useState(() => createDraft(item));
  const [draft, setDraft] = useState(initialDraft);
  const [folderId, setFolderId] = useState(item.folderId);
  const { isSaving, saveError, runSave } = useSaveAction();
  const isMoved = folderId !== item.folderId;
  const { leaveRequest, isClosing, closeForm } = useFormExit(draft !== initialDraft || isMoved);
  // Deleting a folder can leave equal items in Unsorted, and each must stay editable.
  const isNewDuplicate =
    (isMoved || draft.hanzi !== item.hanzi) &&
    words
      .listFolderItems(words.resolveFolderId(folderId))
      .some(({ id, hanzi }) => id !== item.id && hanzi === draft.hanzi);
  // A saved edit has a new id, so from its commit on it would count as a duplicate of itself.
  const showsDuplicateError = isNewDuplicate && !isSaving && !isClosing;

  async function saveItem(): Promise<void> {
    await words.updateItem(item, draft, folderId);
    closeForm();
  }

  async function deleteItem(): Promise<void> {
    showDeletedItemsToast([item], await words.deleteItems([item]));
    closeForm();
  }

  const headerActions = (
    <>
      <IconButton
        icon={Volume2}
        label={t('practice.play')}
        disabled={isVoiceMissing}
        onPress={() => speech.speakText(draft.hanzi)}
      />
      <IconButton icon={Trash} label={t('words.deleteItem')} onPress={() => runSave(deleteItem)} />
    </>
  );
  const footer = (
    <Button
      grow
      label={t('common.save')}
      disabled={isSaving || isNewDuplicate || validateItem(draft) !== null}
      onPress={() => runSave(saveItem)}
    />
  );

  return (
    <Screen
      title={t('words.editTitle')}
      onBack={navigateBack}
      headerActions={headerActions}
      footerNotice={saveError !== null && <Notice isError message={saveError} />}
      footer={footer}
    >
      <Card>
        <ReadingEditor
          isEveryCharacterEditable
          draft={draft}
          onChange={setDraft}
          dictionary={dictionary}
          arrangement={settings.keyboardArrangement}
        />
        <Text preset="small" color="muted">
          {t('words.tapCharacter')}
        </Text>
      </Card>
      {draft.simplifiedText !== undefined && (
        <Notice message={t('items.convertedFromSimplified', { text: draft.simplifiedText })} />
      )}
      <DraftFields draft={draft} onChange={setDraft} dictionary={dictionary} />
      <FolderSelect source={words} folderId={folderId} onChange={setFolderId} />
      {showsDuplicateError && (
        <Notice
          isError
          message={t('words.duplicate', { name: formatFolderName(words.findFolder(folderId)) })}
        />
      )}
      {isVoiceMissing && <Notice message={t('items.noVoice')} />}
      {leaveRequest && <DiscardDialog request={leaveRequest} />}
    </Screen>
  );
});
