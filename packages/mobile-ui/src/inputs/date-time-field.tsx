import { formatDateTime, formatTime } from '@foyer/contracts/time-format';
import { fromWallClock, toWallClock } from '@foyer/contracts/wall-clock';
import { SPACING } from '@foyer/design-tokens';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, use, useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { SpringPressable } from '../actions/spring-pressable';
import { Icon } from '../content/icon';
import { Text } from '../content/text';
import { Field, type FieldText } from './field';
import { InlinePickerContext, PICKER_TIME_ZONE } from './inline-picker';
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
  const InlinePicker = use(InlinePickerContext);
  const inputStyles = useInputStyles();
  const [isInlinePickerOpen, setIsInlinePickerOpen] = useState(false);
  const valueText = mode === 'time' ? formatTime(value, timeZone) : formatDateTime(value, timeZone);
  const pickerProps = {
    value: toWallClock(value, timeZone),
    minimumDate: minimumDate && toWallClock(minimumDate, timeZone),
    maximumDate: maximumDate && toWallClock(maximumDate, timeZone),
  };

  function handlePickerChange(wallClock: Date): void {
    onChange(fromWallClock(wallClock, timeZone));
  }

  function openAndroidTimeDialog(wallClock: Date): void {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: wallClock,
      timeZoneName: PICKER_TIME_ZONE,
      onValueChange: (_event, date) => handlePickerChange(date),
    });
  }

  // Android has no combined dialog, so the date dialog is followed by the time dialog.
  function openAndroidDateDialog(): void {
    DateTimePickerAndroid.open({
      mode: 'date',
      ...pickerProps,
      timeZoneName: PICKER_TIME_ZONE,
      onValueChange: (_event, date) => openAndroidTimeDialog(date),
    });
  }

  function handlePress(): void {
    Keyboard.dismiss();
    if (Platform.OS !== 'android') setIsInlinePickerOpen(!isInlinePickerOpen);
    else if (mode === 'time') openAndroidTimeDialog(pickerProps.value);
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
        <InlinePicker mode={mode} {...pickerProps} onChange={handlePickerChange} />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  value: { flex: 1 },
});
