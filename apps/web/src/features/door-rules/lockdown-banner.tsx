import { isAwaitingLockdown } from '@foyer/contracts/door-warnings';
import type { Door } from '@foyer/contracts/doors';
import { Banner } from '@foyer/web-ui/banner';
import type { ReactElement } from 'react';
import { EndLockdownButton } from './end-lockdown-button';

function formatDoorNames(doors: Door[]): string {
  return doors.map(({ name }) => name).join(', ');
}

export function LockdownBanner({ doors }: { doors: Door[] }): ReactElement | null {
  const lockedDoors = doors.filter(({ mode }) => mode === 'locked_down');
  const awaitingDoors = doors.filter(isAwaitingLockdown);
  if (lockedDoors.length === 0) return null;

  return (
    <>
      <Banner tone="danger" title="Locked down" action={<EndLockdownButton />}>
        {lockedDoors.length === doors.length ? 'All doors' : formatDoorNames(lockedDoors)}
      </Banner>
      {awaitingDoors.length > 0 && (
        <Banner
          tone="warning"
          title={`The lockdown has not reached ${formatDoorNames(awaitingDoors)}`}
        >
          An offline door receives it when it reconnects. Until then Bluetooth still opens it, and a
          hold continues.
        </Banner>
      )}
    </>
  );
}
