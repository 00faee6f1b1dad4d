import { useDoors } from '@foyer/api-client/doors';
import { getDoorStatus } from '@foyer/contracts/door-rules';
import type { Door } from '@foyer/contracts/doors';
import { Banner } from '@foyer/mobile-ui';
import type { I18n } from '@lingui/core';
import { useLingui } from '@lingui/react';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTimeDependentValue } from '../../use-time-dependent-value';
import { useCurrentMembership, useHasStaffPermission } from '../memberships/current-membership';

const EXIT_MESSAGE =
  /* i18n */ 'Only managers can open a locked-down door. You can always get out.';

function findLockdownMessage(i18n: I18n, doors: Door[], now: Date): string | null {
  const lockdowns = doors
    .map((door) => getDoorStatus(door, now))
    .filter(({ state }) => state === 'locked_down');
  if (lockdowns.length === 0) return null;
  const notes = new Set(lockdowns.flatMap(({ note }) => note ?? []));
  return [...notes, i18n.t(EXIT_MESSAGE)].join('\n');
}

export function LockdownBanner(): ReactElement | null {
  const { i18n } = useLingui();
  const { data: doors = [] } = useDoors(useCurrentMembership().communityId);
  const canLockDown = useHasStaffPermission('doors.lock_down');
  const message = useTimeDependentValue((now) => findLockdownMessage(i18n, doors, now));
  if (!message) return null;

  const action = { label: i18n.t('Manage lockdown'), onPress: () => router.navigate('/lockdown') };
  return (
    <Banner
      tone="danger"
      icon="shield-outline"
      title={i18n.t('Lockdown')}
      message={message}
      action={canLockDown ? action : undefined}
    />
  );
}
