import type { Overview } from '@foyer/contracts/overview';
import type { Tone } from '@foyer/design-tokens';
import { Card } from '@foyer/web-ui/card';
import { IconCircle } from '@foyer/web-ui/icon-circle';
import { type LucideIcon, UsersRound, Wifi, WifiOff, Wrench } from 'lucide-react';
import type { ReactElement } from 'react';
import { formatNumber } from '../../components/text-format';
import type { PairedDevice } from './paired-devices';

interface Summary {
  value: string;
  detail: string;
  icon: LucideIcon;
  tone: Tone;
}

function getUnitSummary({ unitCount, joinedUnitCount }: Overview): Summary {
  // Rounded down, so that 100% means every unit.
  const percentage = unitCount === 0 ? 0 : Math.floor((100 * joinedUnitCount) / unitCount);
  const detail =
    unitCount === 0
      ? 'No units yet'
      : `${formatNumber(joinedUnitCount)} of ${formatNumber(unitCount)} with a resident in Foyer`;
  return { value: `${percentage}%`, detail, icon: UsersRound, tone: 'accent' };
}

function getDeviceSummary(pairedDevices: PairedDevice[]): Summary {
  if (pairedDevices.length === 0) {
    return { value: '0', detail: 'None paired yet', icon: Wifi, tone: 'neutral' };
  }
  const offlineCount = pairedDevices.filter(({ status }) => !status.online).length;
  const value = `${pairedDevices.length - offlineCount} of ${pairedDevices.length}`;
  return offlineCount === 0
    ? { value, detail: 'Every paired door and kiosk', icon: Wifi, tone: 'success' }
    : { value, detail: `${offlineCount} offline`, icon: WifiOff, tone: 'danger' };
}

function SummaryCard({
  title,
  value,
  detail,
  icon,
  tone,
}: Summary & { title: string }): ReactElement {
  return (
    <Card
      variant="panel"
      role="group"
      aria-label={title}
      className="grid grid-cols-[minmax(0,1fr)_auto] content-start gap-x-3 gap-y-1"
    >
      <div className="space-y-1">
        <h2 className="font-semibold text-sm">{title}</h2>
        <p className="font-bold text-3xl tracking-tight">{value}</p>
      </div>
      <IconCircle icon={icon} tone={tone} />
      <p className="col-span-full text-sm text-text-muted">{detail}</p>
    </Card>
  );
}

interface SummaryCardsProps {
  overview: Overview;
  pairedDevices: PairedDevice[];
}

export function SummaryCards({ overview, pairedDevices }: SummaryCardsProps): ReactElement {
  return (
    <div className="grid gap-4 md:grid-cols-3">
      <SummaryCard title="Units joined" {...getUnitSummary(overview)} />
      <SummaryCard title="Devices online" {...getDeviceSummary(pairedDevices)} />
      <SummaryCard
        title="Open tickets"
        value={formatNumber(overview.openTicketCount)}
        detail={
          overview.openTicketCount === 0 ? 'Nothing is waiting' : 'Work on them in the phone app'
        }
        icon={Wrench}
        tone="info"
      />
    </div>
  );
}
