import { formatPin } from '@foyer/contracts/key-pin';
import type { Locale } from '@foyer/contracts/locales';
import { Button } from '@foyer/web-ui/button';
import { FoyerMark } from '@foyer/web-ui/foyer-mark';
import { Printer } from 'lucide-react';
import type { ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { createPrintI18n } from '../languages/print-i18n';

const INSTRUCTIONS_BY_KIND = {
  personal:
    /* i18n */ 'Type this PIN on the kiosk’s keypad. Keep it as you would a key. If the card gets lost, tell the office.',
  pass: /* i18n */ 'Type this PIN on the kiosk’s keypad. If the card gets lost, tell the office.',
  carrier:
    /* i18n */ 'On the kiosk, press Delivery and type this PIN. Then tick the units that got a parcel.',
};

interface PinCardProps {
  holderName: string;
  pin: string;
  kind: keyof typeof INSTRUCTIONS_BY_KIND;
  locale: Locale;
}

/** The size of a bank card. It names no building or unit, so whoever finds it cannot tell what it opens. */
function PinCard({ holderName, pin, kind, locale }: PinCardProps): ReactElement {
  const i18n = createPrintI18n(locale);
  return (
    <article
      lang={locale}
      aria-label={i18n.t('PIN card for {holderName}', { holderName })}
      data-theme="light"
      className="flex min-h-[54mm] w-[86mm] max-w-full flex-col justify-between gap-2 rounded-panel border border-border-strong bg-surface p-4 text-text [print-color-adjust:exact]"
    >
      <div className="flex items-center gap-2.5">
        <FoyerMark className="size-8" />
        <p className="min-w-0 font-semibold text-sm">{holderName}</p>
      </div>
      <p className="text-center font-bold text-4xl tabular-nums tracking-wider">{formatPin(pin)}</p>
      <p className="text-xs">{i18n.t(INSTRUCTIONS_BY_KIND[kind])}</p>
    </article>
  );
}

/** While it is mounted, printing the page prints only the card. */
export function PrintablePinCard(props: PinCardProps): ReactElement {
  return (
    <div className="flex flex-col items-center gap-3">
      <PinCard {...props} />
      <Button variant="tonal" icon={<Printer aria-hidden />} onClick={() => window.print()}>
        Print card
      </Button>
      {createPortal(
        <div data-print-only className="hidden print:block">
          <PinCard {...props} />
        </div>,
        document.body,
      )}
    </div>
  );
}
