import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';

import { createPracticeHref } from '../../core/practice/practiceRequest';
import { MAX_SESSION_ITEMS } from '../../core/records/session';
import { t } from '../../i18n/i18n';
import { listMistakes } from '../../storage/queries';
import { useStores } from '../../storage/stores';
import { Button } from '../../ui/Button';
import { CatPanel } from '../../ui/cat/CatPanel';
import { List } from '../../ui/List';
import { navigateBack } from '../../ui/navigation/navigateBack';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { MistakeRow } from './MistakeRow';

function startDrill(): void {
  router.navigate(createPracticeHref({ kind: 'mistakes' }));
}

export const MistakesScreen = observer(function MistakesScreen() {
  const entries = listMistakes(useStores());
  if (entries.length === 0) {
    return (
      <Screen title={t('mistakes.title')} onBack={navigateBack}>
        <CatPanel
          fill
          mood="sleepy"
          title={t('mistakes.empty')}
          message={t('mistakes.emptyMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      scrollable={false}
      title={t('mistakes.title')}
      onBack={navigateBack}
      footer={<Button grow label={t('mistakes.drill')} onPress={startDrill} />}
    >
      <Text preset="small" color="muted">
        {t('mistakes.help', { max: MAX_SESSION_ITEMS })}
      </Text>
      <List
        tabIndex={0}
        data={entries}
        keyExtractor={({ item }) => item.id}
        renderItem={({ item: entry }) => <MistakeRow {...entry} />}
      />
    </Screen>
  );
});
