import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import { MAX_SESSION_ITEMS } from '../../core/records/session';
import type { CustomItem } from '../../core/words/customItem';
import { useStores } from '../../storage/stores';
import type { WordStore } from '../../storage/WordStore';
import { List } from '../../ui/List';
import type { ItemSelection } from './ItemSelection';
import { PickerFolderRow, PickerItemRow } from './pickerRows';

/** A folder's header has only the folder's id. */
type PickerEntry = CustomItem | { readonly id: string };

/** The first folder starts expanded, unless its items would push other folders far off screen. */
function getInitialExpandedId(words: WordStore, folderIds: readonly string[]): string | undefined {
  const [firstId] = folderIds;
  if (firstId === undefined || folderIds.length === 1) return firstId;
  return words.listFolderItems(firstId).length <= MAX_SESSION_ITEMS ? firstId : undefined;
}

/** The folders that have items. One at a time is expanded to show them. */
export const PickerList = observer(function PickerList({
  selection,
}: {
  selection: ItemSelection;
}) {
  const { words } = useStores();
  const folderIds = words.folderIds.filter((id) => words.listFolderItems(id).length > 0);
  const [expandedId, setExpandedId] = useState(() => getInitialExpandedId(words, folderIds));
  const entries = folderIds.flatMap((id): PickerEntry[] =>
    id === expandedId ? [{ id }, ...words.listFolderItems(id)] : [{ id }],
  );

  return (
    <List
      testID="picker-list"
      data={entries}
      initialNumToRender={14}
      renderItem={({ item: entry }) =>
        'hanzi' in entry ? (
          <PickerItemRow item={entry} selection={selection} />
        ) : (
          <PickerFolderRow
            folderId={entry.id}
            selection={selection}
            isExpanded={entry.id === expandedId}
            onToggleExpanded={() => setExpandedId(entry.id === expandedId ? undefined : entry.id)}
          />
        )
      }
    />
  );
});
