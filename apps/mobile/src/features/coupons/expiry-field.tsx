import { getPresetExpiry } from '@foyer/contracts/perk-forms';
import { ChipGroup, DateTimeField, SPACING } from '@foyer/mobile-ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTimeZone } from '../memberships/current-membership';

const PRESET_DAY_COUNTS = [7, 30, 90];

interface ExpiryFieldProps {
  /** An ISO 8601 instant. */
  value: string;
  onChange: (value: string) => void;
  error: string | undefined;
}

export function ExpiryField({ value, onChange, error }: ExpiryFieldProps): ReactElement {
  const timeZone = useTimeZone();
  const presets = PRESET_DAY_COUNTS.map((dayCount) => ({
    value: getPresetExpiry(dayCount, timeZone),
    label: `${dayCount} days`,
  }));
  return (
    <View style={styles.field}>
      <DateTimeField
        label="Expires"
        value={new Date(value)}
        onChange={(expiresAt) => onChange(expiresAt.toISOString())}
        timeZone={timeZone}
        error={error}
      />
      <ChipGroup options={presets} value={value} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
});
