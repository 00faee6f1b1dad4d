import { i18n } from '@foyer/contracts/i18n';
import DateTimePicker from '@react-native-community/datetimepicker';
import { type ComponentType, createContext, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../theme/theme-provider';

// The phone's own time-zone rules may be stale, so a picker edits a wall-clock value in UTC.
export const PICKER_TIME_ZONE = 'UTC';

/** Every date is a wall-clock value in PICKER_TIME_ZONE. */
export interface InlinePickerProps {
  mode: 'datetime' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange: (value: Date) => void;
}

export function NativeInlinePicker({ onChange, ...pickerProps }: InlinePickerProps): ReactElement {
  const { scheme } = useTheme();
  return (
    <DateTimePicker
      testID="date-time-picker"
      display="spinner"
      {...pickerProps}
      timeZoneName={PICKER_TIME_ZONE}
      locale={i18n.locale}
      themeVariant={scheme}
      onValueChange={(_event, value) => onChange(value)}
      style={styles.picker}
    />
  );
}

/** The picker that DateTimeField expands. Android shows system dialogs instead. */
export const InlinePickerContext =
  createContext<ComponentType<InlinePickerProps>>(NativeInlinePicker);

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
