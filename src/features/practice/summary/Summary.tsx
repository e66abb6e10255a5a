import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';

import { findMainPattern } from '../../../core/coach/diagnoseMiss';
import { createPracticeHref } from '../../../core/practice/practiceRequest';
import {
  getAccuracy,
  getCharactersPerMinute,
  getSessionTotals,
} from '../../../core/records/totals';
import { formatDuration, formatPercent, formatRoundTitle } from '../../../i18n/format';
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
import { FewerHintsOffer } from './FewerHintsOffer';
import { MissedKeysCard } from './MissedKeysCard';
import { getSummaryMessage, getSummaryTitle } from './summaryText';

const NextRoundButton = observer(function NextRoundButton() {
  const progress = useStores().sessions.stages.find(({ state }) => state === 'available');
  if (!progress) return null;
  const { stage } = progress;
  const roundIndex = progress.nextRoundIndex ?? 0;
  return (
    <Button
      grow
      testID="summary-next"
      label={t('practice.summary.nextRound', { title: formatRoundTitle(stage, roundIndex) })}
      onPress={() =>
        router.replace(createPracticeHref({ kind: 'stage', stageId: stage.id, roundIndex }))
      }
    />
  );
});

function SummaryActions({ result }: { result: SessionResult }) {
  const { record, saveError } = result;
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
  return (
    <>
      {isFooterRow ? exitButtons : <Row wrap>{exitButtons}</Row>}
      {record.kind === 'stage' && record.mode === 'typing' && saveError === null && (
        <NextRoundButton />
      )}
    </>
  );
}

export function Summary({ session, result }: { session: PracticeSession; result: SessionResult }) {
  const { record, previousHistory, saveError, retrySave } = result;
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
      footer={<SummaryActions result={result} />}
    >
      <CatPanel
        mood="happy"
        title={getSummaryTitle(record)}
        message={getSummaryMessage(record, previousHistory)}
      />
      <StatTiles
        statistics={[
          { label: t('practice.summary.accuracy'), value: formatPercent(getAccuracy(totals)) },
          { label: t('practice.summary.time'), value: formatDuration(totals.activeMs) },
          { label: t('practice.summary.speed'), value: getCharactersPerMinute(totals) },
        ]}
      />
      <MissedKeysCard
        misses={record.misses}
        mainPattern={findMainPattern(session.plan.items, record.misses, session.arrangement)}
      />
      {record.mode !== 'listening' && <FewerHintsOffer totals={totals} />}
    </Screen>
  );
}
