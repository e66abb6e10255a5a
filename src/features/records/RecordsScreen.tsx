import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';

import { getMinutes } from '../../core/records/totals';
import { t } from '../../i18n/i18n';
import { countMistakes } from '../../storage/queries';
import { useStores } from '../../storage/stores';
import { Button } from '../../ui/Button';
import { CatPanel } from '../../ui/cat/CatPanel';
import { MistakesChip } from '../../ui/MistakesChip';
import { ResponsiveColumns } from '../../ui/ResponsiveColumns';
import { Screen } from '../../ui/Screen';
import { StatTiles } from '../../ui/StatTiles';
import { KnownItems } from './KnownItems';
import { MissedKeys } from './MissedKeys';
import { RecentDays } from './RecentDays';
import { StageBests } from './StageBests';

export const RecordsScreen = observer(function RecordsScreen() {
  const stores = useStores();
  const { history, stages } = stores.sessions;
  const { totals } = history;
  const minuteCount = Math.max(1, Math.round(getMinutes(totals)));
  const dayCount = history.practiceDates.length;
  const title = t('common.tabs.records');

  if (totals.sessionCount === 0) {
    return (
      <Screen isTab width="wide" title={title}>
        <CatPanel fill mood="sleepy" title={t('records.empty')}>
          <Button label={t('records.openLibrary')} onPress={() => router.navigate('/')} />
        </CatPanel>
      </Screen>
    );
  }
  return (
    <Screen
      isTab
      width="wide"
      testID="records"
      title={title}
      headerActions={<MistakesChip count={countMistakes(stores)} />}
    >
      <StatTiles
        statistics={[
          {
            label: t('records.sessions', { count: totals.sessionCount }),
            value: totals.sessionCount,
          },
          { label: t('records.minutes', { count: minuteCount }), value: minuteCount },
          { label: t('records.days', { count: dayCount }), value: dayCount },
        ]}
      />
      <KnownItems />
      <ResponsiveColumns
        first={
          <>
            <RecentDays history={history} />
            <StageBests stages={stages} />
          </>
        }
        second={<MissedKeys history={history} arrangement={stores.settings.keyboardArrangement} />}
      />
    </Screen>
  );
});
