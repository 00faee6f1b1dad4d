import { formatDateTime, formatTime } from '@foyer/contracts/time-format';
import { SPACING } from '@foyer/design-tokens';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { SpringPressable } from '../actions/spring-pressable';
import { Icon } from '../content/icon';
import { Text } from '../content/text';
import { useTheme } from '../theme/theme-provider';
import { Field, type FieldText } from './field';
import { useInputStyles } from './input-styles';

interface DateTimeFieldProps extends FieldText {
  label: string;
  value: Date;
  onChange: (value: Date) => void;
  /** The IANA time zone in which `value` is shown and entered. */
  timeZone: string;
  mode?: 'datetime' | 'time';
  minimumDate?: Date;
  maximumDate?: Date;
}

export function DateTimeField({
  value,
  onChange,
  timeZone,
  mode = 'datetime',
  minimumDate,
  maximumDate,
  ...fieldText
}: DateTimeFieldProps): ReactElement {
  const { scheme } = useTheme();
  const inputStyles = useInputStyles();
  const [isInlinePickerOpen, setIsInlinePickerOpen] = useState(false);
  const valueText = mode === 'time' ? formatTime(value, timeZone) : formatDateTime(value, timeZone);

  function openAndroidTimeDialog(date: Date): void {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: date,
      timeZoneName: timeZone,
      onValueChange: (_event, dateTime) => onChange(dateTime),
    });
  }

  // Android has no combined dialog, so the date dialog is followed by the time dialog.
  function openAndroidDateDialog(): void {
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      timeZoneName: timeZone,
      minimumDate,
      maximumDate,
      onValueChange: (_event, date) => openAndroidTimeDialog(date),
    });
  }

  function handlePress(): void {
    Keyboard.dismiss();
    if (Platform.OS !== 'android') setIsInlinePickerOpen(!isInlinePickerOpen);
    else if (mode === 'time') openAndroidTimeDialog(value);
    else openAndroidDateDialog();
  }

  return (
    <Field {...fieldText}>
      <SpringPressable
        aria-label={fieldText.label}
        aria-valuetext={valueText}
        onPress={handlePress}
        style={[
          inputStyles.input,
          styles.button,
          isInlinePickerOpen && inputStyles.focused,
          Boolean(fieldText.error) && inputStyles.invalid,
        ]}
      >
        <Icon
          name={mode === 'time' ? 'time-outline' : 'calendar-outline'}
          size={20}
          color="accent"
        />
        <Text style={styles.value}>{valueText}</Text>
        <Icon
          name={isInlinePickerOpen ? 'chevron-up' : 'chevron-down'}
          size={18}
          color="textMuted"
        />
      </SpringPressable>
      {isInlinePickerOpen && (
        <DateTimePicker
          testID="date-time-picker"
          mode={mode}
          display="spinner"
          value={value}
          timeZoneName={timeZone}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          themeVariant={scheme}
          onValueChange={(_event, dateTime) => onChange(dateTime)}
          style={styles.picker}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  value: { flex: 1 },
  picker: { alignSelf: 'center' },
});
