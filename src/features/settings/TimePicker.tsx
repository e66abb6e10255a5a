import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Clock from 'lucide-react-native/icons/clock';
import { Platform } from 'react-native';

import { formatTimeOfDay, parseTimeOfDay } from '../../core/records/localDate';
import { t } from '../../i18n/i18n';
import { Chip } from '../../ui/Chip';
import type { TimePickerProps } from './TimePicker.types';

/** The system's picker: inline on iOS, and a dialog on Android. */
export function TimePicker({ label, value, locale, onChange }: TimePickerProps) {
  const { hour, minute } = parseTimeOfDay(value);
  const pickerProps = {
    mode: 'time',
    // The date is arbitrary, but has no daylight-saving change that would skip an hour.
    value: new Date(2020, 0, 1, hour, minute),
    onValueChange: (_event: unknown, date: Date) => onChange(formatTimeOfDay(date)),
  } as const;

  if (Platform.OS === 'ios') {
    return <DateTimePicker {...pickerProps} locale={locale} accessibilityLabel={label} />;
  }
  return (
    <Chip
      icon={Clock}
      label={t('reminder.timeValue', { time: pickerProps.value })}
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
    />
  );
}
