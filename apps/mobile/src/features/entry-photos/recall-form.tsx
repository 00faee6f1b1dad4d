import {
  includeLastMinute,
  MAX_RECALL_DAYS,
  recallFilterSchema,
} from '@foyer/contracts/entry-photos';
import type { Kiosk } from '@foyer/contracts/kiosks';
import { Button, ChipGroup, type ChoiceOption, DateTimeField } from '@foyer/mobile-ui';
import { startOfMinute } from 'date-fns/startOfMinute';
import { subHours } from 'date-fns/subHours';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTimeZone } from '../memberships/current-membership';

/** A number of hours up to now, or the range in the two date fields. */
type Period = number | 'custom';

const DEFAULT_PERIOD_HOURS = 24;

const PERIOD_OPTIONS: ChoiceOption<Period>[] = [
  { value: DEFAULT_PERIOD_HOURS, label: 'Last 24 hours' },
  { value: 3 * 24, label: 'Last 3 days' },
  { value: MAX_RECALL_DAYS * 24, label: `Last ${MAX_RECALL_DAYS} days` },
  { value: 'custom', label: 'Choose dates' },
];

function getRangeUntil(end: Date, hours: number): { from: string; to: string } {
  return { from: subHours(end, hours).toISOString(), to: end.toISOString() };
}

function toKioskOption({ id, name, retiredAt }: Kiosk): ChoiceOption<string> {
  return { value: id, label: retiredAt ? `${name} (removed)` : name };
}

export function RecallForm({ kiosks }: { kiosks: Kiosk[] }): ReactElement {
  const timeZone = useTimeZone();
  const [kioskId, setKioskId] = useState(
    (kiosks.find((kiosk) => !kiosk.retiredAt) ?? kiosks[0])?.id,
  );
  const [period, setPeriod] = useState<Period>(DEFAULT_PERIOD_HOURS);
  const [customRange, setCustomRange] = useState(() =>
    getRangeUntil(startOfMinute(new Date()), DEFAULT_PERIOD_HOURS),
  );
  const rangeError = recallFilterSchema.safeParse({ kioskId, ...customRange }).error?.issues[0]
    ?.message;

  function showPhotos(): void {
    const range =
      period === 'custom' ? includeLastMinute(customRange) : getRangeUntil(new Date(), period);
    router.navigate({ pathname: '/recalled-photos', params: { kioskId, ...range } });
  }

  return (
    <>
      <ChipGroup
        label="Kiosk"
        options={kiosks.map(toKioskOption)}
        value={kioskId}
        onChange={setKioskId}
      />
      <ChipGroup label="When" options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />
      {period === 'custom' && (
        <>
          <DateTimeField
            label="From"
            value={new Date(customRange.from)}
            timeZone={timeZone}
            onChange={(date) => setCustomRange({ ...customRange, from: date.toISOString() })}
          />
          <DateTimeField
            label="To"
            value={new Date(customRange.to)}
            timeZone={timeZone}
            hint={`Up to ${MAX_RECALL_DAYS} days at a time`}
            error={rangeError}
            onChange={(date) => setCustomRange({ ...customRange, to: date.toISOString() })}
          />
        </>
      )}
      <Button
        label="Show photos"
        icon="images-outline"
        disabled={period === 'custom' && rangeError !== undefined}
        onPress={showPhotos}
      />
    </>
  );
}
