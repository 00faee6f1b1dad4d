import type { DoorFault } from '@foyer/contracts/controller-status';
import { getDoorStatus } from '@foyer/contracts/door-rules';
import { describeDoorStatus, formatDoorStatus } from '@foyer/contracts/door-status-text';
import type { Door } from '@foyer/contracts/doors';
import type { I18n } from '@lingui/core';
import { useLingui } from '@lingui/react';
import { useIsOffline } from '../../api/connectivity';
import { useTimeDependentValue } from '../../use-time-dependent-value';
import { type DoorActivity, useDoorActivity } from './door-activity-store';
import type { TileState } from './door-tile-appearance';

interface TileStatus {
  state: TileState;
  text: string;
}

const STATUS_BY_FAULT: Record<DoorFault, TileStatus> = {
  relay_unresponsive: {
    state: 'faulty',
    text: /* i18n */ 'Out of order: the lock isn’t responding',
  },
  relay_refusing: { state: 'faulty', text: /* i18n */ 'Out of order: the lock refuses to open' },
  storage_failed: { state: 'faulty', text: /* i18n */ 'Out of order: it can’t record entries' },
  slow_link: { state: 'offline', text: /* i18n */ 'Slow connection – Bluetooth only' },
};

function getActivityText(i18n: I18n, activity: DoorActivity): string {
  if (activity.status === 'unlocking') return i18n.t('Unlocking…');
  if (activity.status === 'open') return i18n.t({ id: 'door_tile.open', message: 'Open' });
  return activity.reason;
}

function getIdleStatus(i18n: I18n, door: Door, isOffline: boolean, now: Date): TileStatus {
  const { controller, timeZone } = door;
  const status = getDoorStatus(door, now);
  // A lockdown's note is in LockdownBanner, since it is usually the same for every door.
  if (status.state === 'locked_down') {
    return { state: 'locked_down', text: formatDoorStatus(status, timeZone, now) };
  }
  if (status.state === 'closed' || status.state === 'outside_hours') {
    return { state: 'closed', text: describeDoorStatus(status, timeZone, now) };
  }
  if (isOffline) return { state: 'offline', text: i18n.t('Offline – BLE only') };
  if (controller?.fault) {
    const { state, text } = STATUS_BY_FAULT[controller.fault];
    return { state, text: i18n.t(text) };
  }
  const isHeldOpen = status.state === 'held_open' && controller?.online;
  return {
    state: 'idle',
    text: isHeldOpen ? formatDoorStatus(status, timeZone, now) : i18n.t('Tap to unlock'),
  };
}

export function useTileStatus(door: Door): TileStatus {
  const { i18n } = useLingui();
  const activity = useDoorActivity(door.id);
  const isOffline = useIsOffline();
  const state = useTimeDependentValue((now) => getIdleStatus(i18n, door, isOffline, now).state);
  const text = useTimeDependentValue((now) => getIdleStatus(i18n, door, isOffline, now).text);
  return activity
    ? { state: activity.status, text: getActivityText(i18n, activity) }
    : { state, text };
}
