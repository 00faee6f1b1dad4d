import { getButtonClasses } from '@foyer/web-ui/button-classes';
import { Card } from '@foyer/web-ui/card';
import { IconCircle } from '@foyer/web-ui/icon-circle';
import { WifiOff } from 'lucide-react';
import Link from 'next/link';
import type { ReactElement } from 'react';
import { formatLastSeen } from '../devices/device-status';
import { useCommunity } from '../portal/community-context';
import type { PairedDevice } from './paired-devices';

export function OfflineDevices({
  pairedDevices,
}: {
  pairedDevices: PairedDevice[];
}): ReactElement | null {
  const { timezone } = useCommunity();
  const offlineDevices = pairedDevices.filter(({ status }) => !status.online);
  if (offlineDevices.length === 0) return null;

  return (
    <Card variant="panel" className="p-0">
      <div className="flex flex-wrap items-center justify-between gap-3 py-3 pr-3 pl-5">
        <h2 className="font-bold text-xl tracking-tight">Offline devices</h2>
        <Link href="/manage/doors" className={getButtonClasses({ variant: 'ghost' })}>
          See all<span className="sr-only"> devices</span>
        </Link>
      </div>
      <ul aria-label="Offline devices">
        {offlineDevices.map(({ id, name, kindLabel, status }) => (
          <li key={id} className="flex items-center gap-3 border-t px-5 py-3 text-sm">
            <IconCircle icon={WifiOff} tone="danger" className="size-9" />
            <div className="min-w-0">
              <p className="font-semibold">{name}</p>
              <p className="text-balance text-text-muted">
                {kindLabel} ·{' '}
                {status.lastSeenAt
                  ? `Last seen: ${formatLastSeen(status, timezone)}`
                  : 'Has never connected'}
              </p>
            </div>
          </li>
        ))}
      </ul>
    </Card>
  );
}
