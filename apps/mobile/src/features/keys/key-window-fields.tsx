import type { WindowPreset } from '@foyer/contracts/key-presets';
import { getLatestKeyEnd, type KeyWindow, type WindowLimit } from '@foyer/contracts/key-window';
import { DateTimeField } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { min } from 'date-fns/min';
import type { ReactElement } from 'react';
import { useTimeZone } from '../memberships/current-membership';

export interface KeyWindowControls {
  value: KeyWindow;
  /** null once a time has been edited. */
  preset: WindowPreset | null;
  limit: WindowLimit;
  error: string | undefined;
  setWindow: (value: KeyWindow) => void;
  applyPreset: (preset: WindowPreset) => void;
}

interface KeyWindowFieldsProps {
  controls: KeyWindowControls;
  hint: string;
}

export function KeyWindowFields({ controls, hint }: KeyWindowFieldsProps): ReactElement {
  const { i18n } = useLingui();
  const { value, limit, error, setWindow } = controls;
  const timeZone = useTimeZone();

  /** Keeps the window's duration, as calendar apps do. */
  function changeStart(startsAt: Date): void {
    const durationMs = value.endsAt.getTime() - value.startsAt.getTime();
    const endsAt = durationMs > 0 ? new Date(startsAt.getTime() + durationMs) : value.endsAt;
    setWindow({ startsAt, endsAt: min([endsAt, getLatestKeyEnd(startsAt, timeZone, limit)]) });
  }

  return (
    <>
      <DateTimeField
        label={i18n.t('Starts')}
        value={value.startsAt}
        onChange={changeStart}
        timeZone={timeZone}
      />
      <DateTimeField
        label={i18n.t('Ends')}
        value={value.endsAt}
        onChange={(endsAt) => setWindow({ ...value, endsAt })}
        timeZone={timeZone}
        minimumDate={value.startsAt}
        maximumDate={getLatestKeyEnd(value.startsAt, timeZone, limit)}
        hint={hint}
        error={error}
      />
    </>
  );
}
