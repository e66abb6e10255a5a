import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';

import { t } from '../../i18n/i18n';
import { useServices } from '../../services/services';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/layout';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { ExactAlarmNotice } from './ExactAlarmNotice';
import { TimePicker } from './TimePicker';
import { useSettings } from './useSettings';

/** Only changes the settings. The shell schedules the notification to match them. */
export const ReminderSettings = observer(function ReminderSettings() {
  const { reminders } = useServices();
  const [current, updateSettings] = useSettings();
  return (
    <Card>
      <SwitchRow
        label={t('reminder.setting')}
        description={reminders.requiresOpenApp ? t('reminder.browserLimit') : undefined}
        value={current.reminderOn}
        onChange={(reminderOn) => updateSettings({ reminderOn })}
      />
      {current.reminderOn && (
        <Row style={styles.timeRow}>
          <Text>{t('reminder.time')}</Text>
          <TimePicker
            label={t('reminder.time')}
            value={current.reminderTime}
            locale={current.language ?? undefined}
            onChange={(reminderTime) => void updateSettings({ reminderTime })}
          />
        </Row>
      )}
      {current.reminderOn && reminders.exactAlarmPermission && (
        <ExactAlarmNotice permission={reminders.exactAlarmPermission} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({ timeRow: { justifyContent: 'space-between' } });
