import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';

import { t } from '../../i18n/i18n';
import { useServices } from '../../services/services';
import { useStores } from '../../storage/stores';
import { Dialog } from '../../ui/Dialog';
import { useLeaveGuard } from '../../ui/navigation/useLeaveGuard';
import { hideToast } from '../../ui/toast';
import type { PracticePlan } from './practicePlan';
import { PracticeSession } from './PracticeSession';
import { Summary } from './summary/Summary';
import { TypingView } from './TypingView';
import { useSessionClock } from './useSessionClock';
import { useSessionResult } from './useSessionResult';

/** Runs one session: typing, then the summary. */
export const PracticeFlow = observer(function PracticeFlow({ plan }: { plan: PracticePlan }) {
  const { haptics, HardwareKeyListener } = useServices();
  const { settings } = useStores();
  const [session] = useState(
    () => new PracticeSession(plan, settings.keyboardArrangement, haptics),
  );
  const result = useSessionResult(session);
  const leaveRequest = useLeaveGuard(!result || result.saveError !== null);
  const isConfirmingLeave = leaveRequest !== null;
  // The last item has no successor, so it stays on screen until the summary can replace it.
  const isSaving = session.isFinished && result === null;
  useSessionClock(session, isConfirmingLeave || isSaving);
  const showsSummary = result !== null && session.finishedItem === null;

  // A toast from the previous screen would cover keys.
  useEffect(hideToast, []);

  return (
    <>
      {showsSummary ? (
        <Summary session={session} result={result} />
      ) : (
        <TypingView session={session} />
      )}
      {!showsSummary && !isConfirmingLeave && (
        <HardwareKeyListener onKeyPress={session.pressHardwareKey} />
      )}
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
