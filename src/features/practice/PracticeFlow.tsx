import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { t } from '../../i18n/i18n';
import { useServices } from '../../services/services';
import { useStores } from '../../storage/stores';
import { Dialog } from '../../ui/Dialog';
import { useLeaveGuard } from '../../ui/useLeaveGuard';
import type { PracticePlan } from './practicePlan';
import { PracticeSession } from './PracticeSession';
import { Summary } from './summary/Summary';
import { TypingView } from './TypingView';
import { useSessionResult } from './useSessionResult';

/** Runs one session: typing, then the summary. */
export const PracticeFlow = observer(function PracticeFlow({ plan }: { plan: PracticePlan }) {
  const { haptics, HardwareKeyListener } = useServices();
  const { settings } = useStores();
  const [session] = useState(() => new PracticeSession(plan, settings.current, haptics));
  const result = useSessionResult(session);
  const leaveRequest = useLeaveGuard(!result || result.saveError !== null);
  const isConfirmingLeave = leaveRequest !== null;

  useEffect(() => {
    session.setPaused(isConfirmingLeave);
    const subscription = AppState.addEventListener('change', (appState) =>
      session.setPaused(isConfirmingLeave || appState !== 'active'),
    );
    return () => subscription.remove();
  }, [session, isConfirmingLeave]);

  return (
    <>
      {result ? <Summary result={result} /> : <TypingView session={session} />}
      {!result && !isConfirmingLeave && <HardwareKeyListener onKeyPress={session.pressKey} />}
      {leaveRequest && (
        <Dialog
          title={t('practice.leave.title')}
          message={t('practice.leave.message')}
          dismissLabel={result ? t('practice.leave.stayOnSummary') : t('practice.leave.stay')}
          onDismiss={leaveRequest.cancel}
          action={{
            label: t('practice.leave.confirm'),
            variant: 'danger',
            onPress: leaveRequest.confirm,
          }}
        />
      )}
    </>
  );
});
