import { formatPin } from '@foyer/contracts/key-pin';
import type { ValidGuestKey } from '@foyer/contracts/keys';
import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';
import { CARD_CLASSES } from './card-classes';

export function PinCard({ guestKey }: { guestKey: ValidGuestKey }): ReactElement | null {
  const { i18n } = useLingui();
  if (!guestKey.pin) return null;
  const doorNames = guestKey.doors.filter((door) => door.hasKiosk).map((door) => door.name);
  return (
    <section className={`${CARD_CLASSES} p-4`}>
      <h2 className="font-semibold">{i18n.t('No signal at the door?')}</h2>
      <p className="mt-0.5 text-sm text-text-muted">
        {i18n.t('Enter this PIN on the kiosk at {doorNames}.', {
          doorNames: new Intl.ListFormat(i18n.locale, { type: 'disjunction' }).format(doorNames),
        })}
      </p>
      <p className="mt-3 rounded-control bg-surface-muted py-3 text-center font-bold text-3xl tabular-nums tracking-widest">
        {formatPin(guestKey.pin)}
      </p>
    </section>
  );
}
