import type { Overview } from '@foyer/contracts/overview';
import type { Tone } from '@foyer/design-tokens';
import { type LucideIcon, UsersRound, Wifi, WifiOff, Wrench } from 'lucide-react';
import { formatNumber } from '../../components/text-format';
import { listPairedDevices, type PairedDevice } from './paired-devices';
import type { CommunityStatus } from './use-community-status';

interface Figure {
  value: string;
  detail: string;
  icon: LucideIcon;
  tone: Tone;
}

function getUnitFigure({ unitCount, joinedUnitCount }: Overview): Figure {
  // Rounded down, so that 100% means every unit.
  const percentage = unitCount === 0 ? 0 : Math.floor((100 * joinedUnitCount) / unitCount);
  const detail =
    unitCount === 0
      ? 'No units yet'
      : `${formatNumber(joinedUnitCount)} of ${formatNumber(unitCount)} with a resident in Foyer`;
  return { value: `${percentage}%`, detail, icon: UsersRound, tone: 'info' };
}

function getDeviceFigure(pairedDevices: PairedDevice[]): Figure {
  if (pairedDevices.length === 0) {
    return { value: '0', detail: 'None paired yet', icon: Wifi, tone: 'neutral' };
  }
  const offlineCount = pairedDevices.filter(({ status }) => !status.online).length;
  const value = `${pairedDevices.length - offlineCount} of ${pairedDevices.length}`;
  return offlineCount === 0
    ? { value, detail: 'Every paired door and kiosk', icon: Wifi, tone: 'success' }
    : { value, detail: `${offlineCount} offline`, icon: WifiOff, tone: 'danger' };
}

function getTicketFigure({ overview, attention }: CommunityStatus): Figure {
  const detail =
    overview.openTicketCount === 0
      ? 'Nothing is waiting'
      : `${formatNumber(attention.unassignedTicketCount)} not assigned yet`;
  return { value: formatNumber(overview.openTicketCount), detail, icon: Wrench, tone: 'info' };
}

export function listSummaries(
  status: CommunityStatus,
): (Figure & { title: string; href: string })[] {
  const pairedDevices = listPairedDevices(status.devices);
  return [
    { title: 'Units joined', href: '/manage/units', ...getUnitFigure(status.overview) },
    { title: 'Devices online', href: '/manage/doors', ...getDeviceFigure(pairedDevices) },
    { title: 'Open tickets', href: '/manage/tickets', ...getTicketFigure(status) },
  ];
}
