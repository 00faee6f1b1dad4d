import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

function confirmAndroidDialogs(date) {
  const [dialog] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall;
  act(() => void dialog.onValueChange({}, date));
  if (dialog.mode === 'date') confirmAndroidDialogs(date);
}

/** Sets the DateTimeField named `label` to `localTime`, such as "2027-03-05T15:05". */
export function selectDateTime(label, localTime) {
  const date = new Date(`${localTime}Z`);
  const field = screen.getByRole('button', { name: label });
  fireEvent.press(field);
  if (Platform.OS === 'android') {
    confirmAndroidDialogs(date);
    return;
  }
  fireEvent(screen.getByTestId('date-time-picker'), 'change', {
    nativeEvent: { timestamp: date.getTime() },
  });
  fireEvent.press(field);
}
