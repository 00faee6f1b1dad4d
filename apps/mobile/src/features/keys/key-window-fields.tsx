import { getLatestKeyEnd, type KeyWindow, MAX_KEY_WINDOW_DAYS } from '@foyer/contracts/key-window';
import { ChipGroup, DateTimeField } from '@foyer/mobile-ui';
import type { ReactElement } from 'react';
import { useCurrentMembership } from '../memberships/current-membership';
import { getPresetWindow, KEY_PRESETS, type KeyPreset } from './key-presets';

interface KeyWindowFieldsProps {
  value: KeyWindow;
  /** The preset that `value` came from, if any. */
  preset: KeyPreset | null;
  onChange: (value: KeyWindow, preset: KeyPreset | null) => void;
  hasPresets: boolean;
  error: string | undefined;
}

export function KeyWindowFields({
  value,
  preset,
  onChange,
  hasPresets,
  error,
}: KeyWindowFieldsProps): ReactElement {
  const { name: communityName, timezone } = useCurrentMembership().community;

  function applyPreset(newPreset: KeyPreset): void {
    onChange(getPresetWindow(newPreset, timezone, new Date()), newPreset);
  }

  /** Keeps the window's duration, as calendar apps do. */
  function changeStart(startsAt: Date): void {
    const durationMs = value.endsAt.getTime() - value.startsAt.getTime();
    const endsAt = durationMs > 0 ? new Date(startsAt.getTime() + durationMs) : value.endsAt;
    onChange({ startsAt, endsAt }, null);
  }

  function changeEnd(endsAt: Date): void {
    onChange({ startsAt: value.startsAt, endsAt }, null);
  }

  return (
    <>
      {hasPresets && (
        <ChipGroup label="When" options={KEY_PRESETS} value={preset} onChange={applyPreset} />
      )}
      <DateTimeField
        label="Starts"
        value={value.startsAt}
        onChange={changeStart}
        timeZone={timezone}
      />
      <DateTimeField
        label="Ends"
        value={value.endsAt}
        onChange={changeEnd}
        timeZone={timezone}
        minimumDate={value.startsAt}
        maximumDate={getLatestKeyEnd(value.startsAt, timezone)}
        hint={`Up to ${MAX_KEY_WINDOW_DAYS} days, in local time at ${communityName}.`}
        error={error}
      />
    </>
  );
}
