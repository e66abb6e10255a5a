import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import { createPracticeHref } from '../../core/practice/practiceRequest';
import { formatLocalDate } from '../../core/records/localDate';
import { MAX_SESSION_ITEMS } from '../../core/records/session';
import { countUnfinishedRounds } from '../../core/records/stageProgress';
import { sortByReviewNeed } from '../../core/review/reviewQueue';
import type { CustomItem } from '../../core/words/customItem';
import { t } from '../../i18n/i18n';
import { useStores } from '../../storage/stores';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';

/** Starts a session of the `items` that need it most, or explains why it is locked. */
export const PractiseFolderButton = observer(function PractiseFolderButton({
  items,
}: {
  items: readonly CustomItem[];
}) {
  const { history, stages, isPathCompleted } = useStores().sessions;
  const [isLockExplained, setIsLockExplained] = useState(false);

  function startSession(): void {
    const itemIds = sortByReviewNeed(items, history, formatLocalDate(new Date()))
      .slice(0, MAX_SESSION_ITEMS)
      .map(({ id }) => id);
    router.navigate(createPracticeHref({ kind: 'custom', itemIds: itemIds.join(',') }));
  }

  function openPath(): void {
    setIsLockExplained(false);
    if (router.canDismiss()) router.dismissAll();
    router.navigate('/');
  }

  if (isPathCompleted) return <Button label={t('today.folder.practise')} onPress={startSession} />;
  return (
    <>
      <Button
        variant="secondary"
        icon={Lock}
        label={t('today.folder.practise')}
        onPress={() => setIsLockExplained(true)}
      />
      {isLockExplained && (
        <Dialog
          title={t('today.folder.lockedTitle')}
          message={t('today.folder.lockedMessage', { count: countUnfinishedRounds(stages) })}
          onDismiss={() => setIsLockExplained(false)}
          action={{ label: t('today.folder.openPath'), onPress: openPath }}
        />
      )}
    </>
  );
});
