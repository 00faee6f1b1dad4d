import { DELIVERY_DURATION_MINUTES, KEY_STATE_CHIPS } from '@foyer/contracts/key-state';
import type { ValidGuestKey } from '@foyer/contracts/keys';
import { TONE_CLASSES } from '@foyer/web-ui/tone-classes';
import { MapPin, Package, Zap } from 'lucide-react';
import type { ReactElement } from 'react';
import { DetailLine } from './detail-line';

/** Each platform opens its own vendor's link in the installed maps app. */
function getMapsUrl(address: string): string {
  const query = encodeURIComponent(address);
  return /iPhone|iPad|Macintosh/.test(navigator.userAgent)
    ? `https://maps.apple.com/?q=${query}`
    : `https://www.google.com/maps/search/?api=1&query=${query}`;
}

export function KeyHeader({ guestKey }: { guestKey: ValidGuestKey }): ReactElement {
  const { label, tone } = KEY_STATE_CHIPS[guestKey.state];
  const { holderName, community } = guestKey;
  return (
    <header className="mt-3 mb-1">
      <div className="flex flex-wrap-reverse items-center gap-x-3 gap-y-2">
        <p className="min-w-0 flex-1 basis-[12em] font-bold text-accent text-xs uppercase tracking-wider">
          {guestKey.isPass ? `Pass for ${holderName}` : `Key for ${holderName}`}
        </p>
        <span
          className={`shrink-0 rounded-full px-3 py-1 font-semibold text-xs ${TONE_CLASSES[tone]}`}
        >
          {label}
        </span>
      </div>
      <h1 className="mt-1 font-bold text-3xl tracking-tight">{community.name}</h1>
      {guestKey.issuerName && (
        <p className="mt-1 text-text-muted">Shared by {guestKey.issuerName}</p>
      )}
      <ul className="mt-4 space-y-2 text-sm">
        <DetailLine icon={MapPin}>
          <a
            href={getMapsUrl(community.address)}
            target="_blank"
            rel="noreferrer"
            className="-my-3 inline-block py-3 underline underline-offset-4 active:opacity-70"
          >
            {community.address}
          </a>
        </DetailLine>
        {guestKey.singleUse && (
          <DetailLine icon={Zap}>
            {guestKey.doors.length > 1
              ? 'Opens one of these doors, once. Tap when you’re at the door.'
              : 'Works once. Tap when you’re at the door.'}
          </DetailLine>
        )}
        {guestKey.delivery && (
          <DetailLine icon={Package}>
            Works for {DELIVERY_DURATION_MINUTES} minutes after you open the first door.
          </DetailLine>
        )}
      </ul>
    </header>
  );
}
