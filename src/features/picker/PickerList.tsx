import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import type { CustomItem } from '../../core/words/customItem';
import { useStores } from '../../storage/stores';
import { List } from '../../ui/List';
import type { ItemSelection } from './ItemSelection';
import { PickerFolderRow, PickerItemRow } from './pickerRows';

/** A folder's header has only the folder's id. */
type PickerEntry = CustomItem | { readonly id: string };

/** The folders that have items. One at a time is expanded to show them. */
export const PickerList = observer(function PickerList({
  selection,
}: {
  selection: ItemSelection;
}) {
  const { words } = useStores();
  const folderIds = words.folderIds.filter((id) => words.listFolderItems(id).length > 0);
  const [expandedId, setExpandedId] = useState(folderIds[0]);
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
