import { observer } from 'mobx-react-lite';

import { PRACTICE_MODES } from '../../../core/practice/practiceModes';
import {
  getAccuracy,
  getCharactersPerMinute,
  getSessionTotals,
} from '../../../core/records/totals';
import { formatDuration, formatPercent } from '../../../i18n/format';
import { t } from '../../../i18n/i18n';
import { useStores } from '../../../storage/stores';
import { CatPanel } from '../../../ui/cat/CatPanel';
import { navigateBack } from '../../../ui/navigation/navigateBack';
import { SaveErrorNotice } from '../../../ui/SaveErrorNotice';
import { Screen } from '../../../ui/Screen';
import { StatTiles } from '../../../ui/StatTiles';
import { SummaryButtons } from '../../../ui/SummaryButtons';
import type { PracticeSession } from '../PracticeSession';
import type { SessionResult } from '../useSessionResult';
import { ChatOffer } from './ChatOffer';
import { CheckOffer } from './CheckOffer';
import { FewerHintsOffer } from './FewerHintsOffer';
import { MissedItemsCard } from './MissedItemsCard';
import { MissedKeysCard } from './MissedKeysCard';
import { getNextStep } from './nextStep';
import { getSummaryMessage, getSummaryTitle } from './summaryText';

interface SummaryProps {
  session: PracticeSession;
  result: SessionResult;
}

export const Summary = observer(function Summary({ session, result }: SummaryProps) {
  const stores = useStores();
  const { origin, exercises } = session.plan;
  const { record, saveError, retrySave } = result;
  const totals = getSessionTotals(record);
  const nextStep = saveError === null ? getNextStep(origin, stores) : undefined;
  return (
    <Screen
      testID="summary"
      footerNotice={
        saveError !== null && <SaveErrorNotice message={saveError} onRetry={retrySave} />
      }
      footer={<SummaryButtons nextStep={nextStep} onDone={navigateBack} />}
    >
      <CatPanel
        mood="happy"
        isCelebrating={result.completesPath}
        title={getSummaryTitle(result)}
        message={getSummaryMessage(result)}
      />
      <StatTiles
        statistics={[
          { label: t('practice.summary.accuracy'), value: formatPercent(getAccuracy(totals)) },
          { label: t('practice.summary.time'), value: formatDuration(totals.activeMs) },
          { label: t('practice.summary.speed'), value: getCharactersPerMinute(totals) },
        ]}
      />
      {saveError === null && <CheckOffer origin={origin} />}
      {saveError === null && <ChatOffer result={result} />}
      {PRACTICE_MODES[origin.mode].offersFewerHints && <FewerHintsOffer totals={totals} />}
      <MissedKeysCard misses={session.state.diagnoses} />
      {record.misses.length > 0 && (
        <MissedItemsCard items={exercises.map(({ item }) => item)} misses={record.misses} />
      )}
    </Screen>
  );
});
