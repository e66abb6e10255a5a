import { t } from '../../i18n/i18n';
import { Dialog } from '../Dialog';
import type { LeaveRequest } from './useLeaveGuard';

export function DiscardDialog({ request }: { request: LeaveRequest }) {
  return (
    <Dialog
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      dismissLabel={t('common.discard.stay')}
      onDismiss={request.cancel}
      action={{ label: t('common.discard.confirm'), variant: 'danger', onPress: request.confirm }}
    />
  );
}
