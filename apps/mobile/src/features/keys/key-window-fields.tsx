import { getLatestKeyEnd, type KeyWindow, MAX_KEY_WINDOW_DAYS } from '@foyer/contracts/key-window';
import { ChipGroup, DateTimeField } from '@foyer/mobile-ui';
import { type ReactElement, useState } from 'react';
import { useCurrentMembership } from '../memberships/current-membership';
import { getPresetWindow, KEY_PRESETS, type KeyPreset } from './key-presets';

interface KeyWindowFieldsProps {
  value: KeyWindow;
  onChange: (value: KeyWindow) => void;
  initialPreset: KeyPreset;
  error: string | undefined;
}

export function KeyWindowFields({
  value,
  onChange,
  initialPreset,
  error,
}: KeyWindowFieldsProps): ReactElement {
  const { name: communityName, timezone } = useCurrentMembership().community;
  const [selectedPreset, setSelectedPreset] = useState<KeyPreset | null>(initialPreset);

  function applyPreset(preset: KeyPreset): void {
    setSelectedPreset(preset);
    onChange(getPresetWindow(preset, timezone, new Date()));
  }

  /** Keeps the window's duration, as calendar apps do. */
  function changeStart(startsAt: Date): void {
    const durationMs = value.endsAt.getTime() - value.startsAt.getTime();
    const endsAt = durationMs > 0 ? new Date(startsAt.getTime() + durationMs) : value.endsAt;
    setSelectedPreset(null);
    onChange({ startsAt, endsAt });
  }

  function changeEnd(endsAt: Date): void {
    setSelectedPreset(null);
    onChange({ startsAt: value.startsAt, endsAt });
  }

  return (
    <>
      <ChipGroup label="When" options={KEY_PRESETS} value={selectedPreset} onChange={applyPreset} />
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
