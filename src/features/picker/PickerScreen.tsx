import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import { createPracticeHref, parsePracticeMode } from '../../core/practice/practiceRequest';
import { MAX_SESSION_ITEMS } from '../../core/records/session';
import { t } from '../../i18n/i18n';
import { useStores } from '../../storage/stores';
import { AnnouncedText } from '../../ui/AnnouncedText';
import { Button } from '../../ui/Button';
import { CatPanel } from '../../ui/cat/CatPanel';
import { navigateBack } from '../../ui/navigation/navigateBack';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { showToast } from '../../ui/toast';
import { useIsVoiceMissing } from '../../ui/useIsVoiceMissing';
import { ItemSelection } from './ItemSelection';
import { PickerList } from './PickerList';

function showLimitToast(): void {
  showToast(t('picker.limitReached', { max: MAX_SESSION_ITEMS }));
}

export const PickerScreen = observer(function PickerScreen() {
  const { sessions, words } = useStores();
  const mode = parsePracticeMode(useLocalSearchParams().mode);
  const isVoiceMissing = useIsVoiceMissing(mode === 'listening');
  const [selection] = useState(() => new ItemSelection(sessions.history, showLimitToast));
  const count = selection.itemIds.size;

  function startSession(): void {
    const itemIds = [...selection.itemIds].join(',');
    router.replace(createPracticeHref({ kind: 'custom', mode, itemIds }));
  }

  if (!sessions.isPathCompleted) return <Redirect href="/" />;
  if (words.itemCount === 0) {
    return (
      <Screen title={t('picker.title')} onBack={navigateBack}>
        <CatPanel fill title={t('words.emptyTitle')} message={t('words.emptyMessage')}>
          <Button label={t('words.addItem')} onPress={() => router.navigate('/add-item')} />
        </CatPanel>
      </Screen>
    );
  }
  return (
    <Screen
      scrollable={false}
      title={t('picker.title')}
      onBack={navigateBack}
      headerActions={
        <AnnouncedText preset="strong" color="primary">
          {t('picker.counter', { count, max: MAX_SESSION_ITEMS })}
        </AnnouncedText>
      }
      footer={
        <Button
          grow
          label={t('picker.start')}
          disabled={count === 0 || isVoiceMissing}
          onPress={startSession}
        />
      }
    >
      {isVoiceMissing && <Notice message={t('items.noVoice')} />}
      <PickerList selection={selection} />
    </Screen>
  );
});
