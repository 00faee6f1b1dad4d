import { DELIVERY_DURATION_MINUTES, KEY_STATE_CHIPS } from '@foyer/contracts/key-state';
import { formatWeeklyHours } from '@foyer/contracts/key-text';
import type { ValidGuestKey } from '@foyer/contracts/keys';
import { formatDateTimeRange, formatTime } from '@foyer/contracts/time-format';
import { getOffsetMinutes } from '@foyer/contracts/wall-clock';
import { TONE_CLASSES } from '@foyer/web-ui/tone-classes';
import { Clock, type LucideIcon, MapPin, Package, Repeat, Zap } from 'lucide-react';
import type { ReactElement } from 'react';

function DetailLine({ icon: Icon, text }: { icon: LucideIcon; text: string }): ReactElement {
  return (
    <li className="flex gap-2.5">
      <Icon aria-hidden className="h-lh w-4.5 shrink-0 text-text-muted" />
      <span className="min-w-0">{text}</span>
    </li>
  );
}

function formatWindow(guestKey: ValidGuestKey): string {
  const { timezone } = guestKey.community;
  const now = new Date(guestKey.serverTime);
  const range = formatDateTimeRange(guestKey, timezone, now);
  const hasDeviceOffset = getOffsetMinutes(now, timezone) === -now.getTimezoneOffset();
  return hasDeviceOffset ? range : `${range} (building’s local time)`;
}

function describeDelivery({ usedAt, community }: ValidGuestKey): string {
  return usedAt
    ? `Delivery under way. Works until ${formatTime(usedAt, community.timezone)}.`
    : `Works for ${DELIVERY_DURATION_MINUTES} minutes after you open the first door.`;
}

export function KeyHeader({ guestKey }: { guestKey: ValidGuestKey }): ReactElement {
  const { label, tone } = KEY_STATE_CHIPS[guestKey.state];
  return (
    <header className="mt-3 mb-1">
      <div className="flex flex-wrap-reverse items-center gap-x-3 gap-y-2">
        <p className="min-w-0 flex-1 basis-[12em] font-bold text-accent text-xs uppercase tracking-wider">
          Key for {guestKey.holderName}
        </p>
        <span
          className={`shrink-0 rounded-full px-3 py-1 font-semibold text-xs ${TONE_CLASSES[tone]}`}
        >
          {label}
        </span>
      </div>
      <h1 className="mt-1 font-bold text-3xl tracking-tight">{guestKey.community.name}</h1>
      {guestKey.issuerName && (
        <p className="mt-1 text-text-muted">Shared by {guestKey.issuerName}</p>
      )}
      <ul className="mt-4 space-y-2 text-sm">
        <DetailLine icon={Clock} text={formatWindow(guestKey)} />
        {guestKey.weeklyHours && (
          <DetailLine icon={Repeat} text={formatWeeklyHours(guestKey.weeklyHours)} />
        )}
        <DetailLine icon={MapPin} text={guestKey.community.address} />
        {guestKey.singleUse && (
          <DetailLine icon={Zap} text="Works once. Tap when you’re at the door." />
        )}
        {guestKey.delivery && <DetailLine icon={Package} text={describeDelivery(guestKey)} />}
      </ul>
    </header>
  );
}
