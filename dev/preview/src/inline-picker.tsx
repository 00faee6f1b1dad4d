import {
  type InlinePickerProps,
  MIN_TOUCH_TARGET,
  RADII,
  SPACING,
  useTheme,
} from '@foyer/mobile-ui';
import type { ChangeEvent, ReactElement } from 'react';

/** Stands in for the native date picker, which renders nothing in a browser. */
export function BrowserInlinePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: InlinePickerProps): ReactElement {
  const { colors, scheme } = useTheme();

  /** "2027-03-05T15:05", or "15:05" for a time. */
  function formatInputValue(date: Date): string {
    return date.toISOString().slice(mode === 'time' ? 11 : 0, 16);
  }

  function handleChange({ target: input }: ChangeEvent<HTMLInputElement>): void {
    if (!input.validity.valid) return;
    const datePrefix = mode === 'time' ? value.toISOString().slice(0, 11) : '';
    onChange(new Date(`${datePrefix}${input.value}Z`));
  }

  return (
    <input
      required
      type={mode === 'time' ? 'time' : 'datetime-local'}
      aria-label={mode === 'time' ? 'Time' : 'Date and time'}
      defaultValue={formatInputValue(value)}
      min={formatInputValue(minimumDate ?? new Date('1900-01-01T00:00Z'))}
      max={formatInputValue(maximumDate ?? new Date('2999-12-31T23:59Z'))}
      onChange={handleChange}
      style={{
        minHeight: MIN_TOUCH_TARGET,
        paddingInline: SPACING.md,
        border: `1px solid ${colors.border}`,
        borderRadius: RADII.control,
        background: colors.surface,
        color: colors.text,
        colorScheme: scheme,
        font: '1rem system-ui',
      }}
    />
  );
}
