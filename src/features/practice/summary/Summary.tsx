import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';

import { PRACTICE_MODES } from '../../../core/practice/practiceModes';
import type { SessionOrigin } from '../../../core/records/createSession';
import {
  getAccuracy,
  getCharactersPerMinute,
  getSessionTotals,
} from '../../../core/records/totals';
import { formatDuration, formatPercent } from '../../../i18n/format';
import { t } from '../../../i18n/i18n';
import { useStores } from '../../../storage/stores';
import { Button } from '../../../ui/Button';
import { CatPanel } from '../../../ui/cat/CatPanel';
import { Row } from '../../../ui/layout';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { StatTiles } from '../../../ui/StatTiles';
import { useIsShortScreen } from '../../../ui/theme/screenSize';
import type { PracticeSession } from '../PracticeSession';
import type { SessionResult } from '../useSessionResult';
import { CheckOffer } from './CheckOffer';
import { FewerHintsOffer } from './FewerHintsOffer';
import { MissedItemsCard } from './MissedItemsCard';
import { MissedKeysCard } from './MissedKeysCard';
import { getNextStep } from './nextStep';
import { getSummaryMessage, getSummaryTitle } from './summaryText';

const NextStepButton = observer(function NextStepButton({ origin }: { origin: SessionOrigin }) {
  const { label, href } = getNextStep(origin, useStores());
  return <Button grow testID="summary-next" label={label} onPress={() => router.replace(href)} />;
});

function ExitButtons() {
  const isFooterRow = useIsShortScreen();
  const exitButtons = (
    <>
      <Button
        grow
        variant="secondary"
        label={t('practice.summary.reviewMistakes')}
        onPress={() => router.dismissTo('/mistakes')}
      />
      <Button
        grow
        variant="secondary"
        testID="summary-done"
        label={t('common.done')}
        onPress={() => router.dismissTo('/')}
      />
    </>
  );
  return isFooterRow ? exitButtons : <Row wrap>{exitButtons}</Row>;
}

export function Summary({ session, result }: { session: PracticeSession; result: SessionResult }) {
  const { origin, exercises } = session.plan;
  const { record, saveError, retrySave } = result;
  const totals = getSessionTotals(record);
  return (
    <Screen
      testID="summary"
      footerNotice={
        saveError !== null && (
          <Notice isError message={saveError}>
            <Button label={t('practice.summary.saveAgain')} onPress={retrySave} />
          </Notice>
        )
      }
      footer={
        <>
          <ExitButtons />
          {saveError === null && <NextStepButton origin={origin} />}
        </>
      }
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
      {PRACTICE_MODES[origin.mode].offersFewerHints && <FewerHintsOffer totals={totals} />}
      <MissedKeysCard misses={session.state.diagnoses} />
      {record.misses.length > 0 && (
        <MissedItemsCard items={exercises.map(({ item }) => item)} misses={record.misses} />
      )}
    </Screen>
  );
}
