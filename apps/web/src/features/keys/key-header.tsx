import { DELIVERY_DURATION_MINUTES, KEY_STATE_CHIPS } from '@foyer/contracts/key-state';
import type { ValidGuestKey } from '@foyer/contracts/keys';
import { TONE_CLASSES } from '@foyer/web-ui/tone-classes';
import { useLingui } from '@lingui/react';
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
  const { i18n } = useLingui();
  const { label, tone } = KEY_STATE_CHIPS[guestKey.state];
  const { holderName, issuerName, community } = guestKey;
  return (
    <header className="mt-3 mb-1">
      <div className="flex flex-wrap-reverse items-center gap-x-3 gap-y-2">
        <p className="min-w-0 flex-1 basis-[12em] font-bold text-accent text-xs uppercase tracking-wider">
          {guestKey.isPass
            ? i18n.t('Pass for {holderName}', { holderName })
            : i18n.t('Key for {holderName}', { holderName })}
        </p>
        <span
          className={`shrink-0 rounded-full px-3 py-1 font-semibold text-xs ${TONE_CLASSES[tone]}`}
        >
          {i18n.t(label)}
        </span>
      </div>
      <h1 className="mt-1 font-bold text-3xl tracking-tight">{community.name}</h1>
      {issuerName && (
        <p className="mt-1 text-text-muted">{i18n.t('Shared by {issuerName}', { issuerName })}</p>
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
              ? i18n.t('Opens one of these doors, once. Tap when you’re at the door.')
              : i18n.t('Works once. Tap when you’re at the door.')}
          </DetailLine>
        )}
        {guestKey.delivery && (
          <DetailLine icon={Package}>
            {i18n.t('Works for {minuteCount} minutes after you open the first door.', {
              minuteCount: DELIVERY_DURATION_MINUTES,
            })}
          </DetailLine>
        )}
      </ul>
    </header>
  );
}
