import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';

import type { Dictionary } from '../../core/dictionary/dictionary';
import type { CustomItem } from '../../core/words/customItem';
import { searchItems } from '../../core/words/searchItems';
import { containsHan } from '../../core/zhuyin/han';
import { t } from '../../i18n/i18n';
import { type Services, useServices } from '../../services/services';
import { useStores } from '../../storage/stores';
import { CatPanel } from '../../ui/cat/CatPanel';
import { formatFolderName } from '../../ui/folders/folderNames';
import { TaskProgress } from '../../ui/TaskProgress';
import { useLongTask } from '../../ui/useLongTask';
import { ItemList } from './ItemList';

/** After a failure, everything but Simplified can still be searched. */
async function tryLoadDictionary(services: Services): Promise<Dictionary | undefined> {
  try {
    return await services.loadDictionary();
  } catch (error) {
    console.warn('The dictionary could not be loaded for a search:', error);
    return undefined;
  }
}

interface SearchResultsProps {
  query: string;
  onCancel: () => void;
}

export const SearchResults = observer(function SearchResults({
  query,
  onCancel,
}: SearchResultsProps) {
  const services = useServices();
  const { words } = useStores();
  const { items } = words;
  const { progressRatio, runTask } = useLongTask();
  // Only the first search is slow, because it indexes the items. Later ones keep the last results.
  const [results, setResults] = useState<readonly CustomItem[] | null>(null);

  useEffect(() => {
    void runTask(async (task) => {
      const dictionary = containsHan(query) ? await tryLoadDictionary(services) : undefined;
      setResults(await searchItems(items, query, dictionary, task));
    });
  }, [items, query, runTask, services]);

  if (!results) {
    return (
      <TaskProgress label={t('words.searching')} ratio={progressRatio ?? 0} onCancel={onCancel} />
    );
  }
  return (
    <ItemList
      items={results}
      getFolderName={({ folderId }) => formatFolderName(words.findFolder(folderId))}
      emptyState={<CatPanel fill mood="sleepy" title={t('words.noResults')} />}
      onBack={onCancel}
    />
  );
});
