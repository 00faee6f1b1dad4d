import { DOOR_FAULT_TEXTS } from '@foyer/contracts/controller-status';
import type { Move } from '@foyer/contracts/overview';
import { getPinAlertHref } from '@foyer/contracts/pin-alerts';
import { formatDateTime } from '@foyer/contracts/time-format';
import { formatUnitName } from '@foyer/contracts/unit-name';
import type { Tone } from '@foyer/design-tokens';
import {
  CalendarClock,
  Camera,
  FileUp,
  LogIn,
  LogOut,
  type LucideIcon,
  TriangleAlert,
  UserCheck,
  WifiOff,
  Wrench,
} from 'lucide-react';
import { formatCount } from '../../components/text-format';
import { formatLastSeen } from '../devices/device-status';
import { getDeviceHref, getPassHref, getUnitHref } from '../portal/portal-hrefs';
import { listPairedDevices } from './paired-devices';
import type { CommunityStatus } from './use-community-status';

export interface AttentionItem {
  id: string;
  icon: LucideIcon;
  tone: Tone;
  title: string;
  detail: string;
  href: string;
}

function listDeviceItems({ community, devices }: CommunityStatus): AttentionItem[] {
  return listPairedDevices(devices).flatMap(({ id, name, kindLabel, status }) => {
    const item = { id, tone: 'danger', href: getDeviceHref(id) } as const;
    if (status.fault) {
      const detail = DOOR_FAULT_TEXTS[status.fault].advice.message;
      return { ...item, icon: TriangleAlert, title: `${name} is out of order`, detail };
    }
    if (status.online) return [];
    const detail = `${kindLabel} · Last seen: ${formatLastSeen(status, community.timezone)}`;
    return { ...item, icon: WifiOff, title: `${name} is offline`, detail };
  });
}

function listPinAlertItems({ community, attention }: CommunityStatus): AttentionItem[] {
  return attention.pinAlerts.map((alert) => ({
    id: `${alert.kioskId}:${alert.alertedAt}`,
    icon: Camera,
    tone: 'warning',
    title: `Wrong PINs at ${alert.kioskName}`,
    detail: `${formatDateTime(alert.alertedAt, community.timezone)} · See the photos`,
    href: getPinAlertHref(alert),
  }));
}

function listPendingItems({ attention, proposals }: CommunityStatus): AttentionItem[] {
  const { pendingRequestCount, unassignedTicketCount } = attention;
  const items: (AttentionItem & { count: number })[] = [
    {
      id: 'household_requests',
      count: pendingRequestCount,
      icon: UserCheck,
      tone: 'warning',
      title: `${formatCount(pendingRequestCount, 'request')} to approve`,
      detail: 'People are waiting to join a household.',
      href: '/manage/units',
    },
    {
      id: 'roster_proposals',
      count: proposals.changes.length,
      icon: FileUp,
      tone: 'warning',
      title: `${formatCount(proposals.changes.length, 'roster change')} to review`,
      detail: 'Your property system sent a roster that differs from Foyer.',
      href: '/manage/import',
    },
    {
      id: 'unassigned_tickets',
      count: unassignedTicketCount,
      icon: Wrench,
      tone: 'warning',
      title: formatCount(unassignedTicketCount, 'unassigned ticket'),
      detail: 'Choose who does the work.',
      href: '/manage/tickets?assignee=none',
    },
  ];
  return items.filter(({ count }) => count > 0);
}

function getMoveTitle({ kind, displayName, hasJoined }: Move): string {
  if (kind === 'move_out') return `Move-out: ${displayName}`;
  return hasJoined ? `Move-in: ${displayName}` : `Move-in: ${displayName}, who hasn’t joined yet`;
}

function listMoveItems({ community, attention }: CommunityStatus): AttentionItem[] {
  return attention.moves.map((move) => ({
    id: `${move.id}:${move.kind}`,
    icon: move.kind === 'move_in' ? LogIn : LogOut,
    tone: 'info',
    title: getMoveTitle(move),
    detail: `${formatUnitName(move.unit)} · ${formatDateTime(move.at, community.timezone)}`,
    href: getUnitHref(move.unit.id),
  }));
}

function listPassItems({ community, attention }: CommunityStatus): AttentionItem[] {
  return attention.endingPasses.map(({ id, holderName, endsAt }) => ({
    id,
    icon: CalendarClock,
    tone: 'info',
    title: `The pass for ${holderName} ends soon`,
    detail: formatDateTime(endsAt, community.timezone),
    href: getPassHref(id),
  }));
}

/** Most urgent first. A feature adds its function here. */
const ITEM_SOURCES = [
  listDeviceItems,
  listPinAlertItems,
  listPendingItems,
  listPassItems,
  listMoveItems,
];

export function listAttentionItems(status: CommunityStatus): AttentionItem[] {
  return ITEM_SOURCES.flatMap((listItems) => listItems(status));
}
