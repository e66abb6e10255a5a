import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { t } from '../../i18n/i18n';
import type { ExactAlarmPermission } from '../../services/reminders';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

/** Links to the system setting for as long as `permission` is missing. */
export function ExactAlarmNotice({ permission }: { permission: ExactAlarmPermission }) {
  const [isGranted, setIsGranted] = useState(true);

  useEffect(() => {
    const checkPermission = () => void permission.isGranted().then(setIsGranted);
    checkPermission();
    const subscription = AppState.addEventListener('change', checkPermission);
    return () => subscription.remove();
  }, [permission]);

  if (isGranted) return null;
  return (
    <Notice message={t('reminder.mayBeLate')}>
      <Button
        variant="secondary"
        label={t('reminder.allowAlarms')}
        onPress={() => void permission.openSettings()}
      />
    </Notice>
  );
}
