import { useDoors } from '@foyer/api-client/doors';
import { getDoorStatus } from '@foyer/contracts/door-rules';
import type { Door } from '@foyer/contracts/doors';
import { Banner } from '@foyer/mobile-ui';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTimeDependentValue } from '../doors/use-time-dependent-value';
import { useCurrentMembership, useHasStaffPermission } from '../memberships/current-membership';

const EXIT_MESSAGE = 'Only managers can open a locked-down door. You can always get out.';

function findLockdownMessage(doors: Door[], now: Date): string | null {
  const lockdowns = doors
    .map((door) => getDoorStatus(door, now))
    .filter(({ state }) => state === 'locked_down');
  if (lockdowns.length === 0) return null;
  const notes = new Set(lockdowns.flatMap(({ note }) => note ?? []));
  return [...notes, EXIT_MESSAGE].join('\n');
}

export function LockdownBanner(): ReactElement | null {
  const { data: doors = [] } = useDoors(useCurrentMembership().communityId);
  const canLockDown = useHasStaffPermission('doors.lock_down');
  const message = useTimeDependentValue((now) => findLockdownMessage(doors, now));
  if (!message) return null;

  const action = { label: 'Manage lockdown', onPress: () => router.navigate('/lockdown') };
  return (
    <Banner
      tone="danger"
      icon="shield-outline"
      title="Lockdown"
      message={message}
      action={canLockDown ? action : undefined}
    />
  );
}
