import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { TimePicker } from './TimePicker';

/** Returns the props that the platform's native picker received. */
function openNativePicker(onChange) {
  render(<TimePicker label="Time" value="20:05" onChange={onChange} />);
  if (Platform.OS === 'ios') return DateTimePicker.mock.lastCall[0];
  fireEvent.press(screen.getByRole('button'));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test('opens the native picker at the current time', () => {
  const { mode, value } = openNativePicker(jest.fn());
  expect([mode, value.getHours(), value.getMinutes()]).toEqual(['time', 20, 5]);
});

test('reports the picked time as HH:mm', () => {
  const onChange = jest.fn();
  openNativePicker(onChange).onValueChange({}, new Date(2020, 0, 1, 7, 30));
  expect(onChange).toHaveBeenCalledWith('07:30');
});
