import { EVENT_CHECK_IN_POINTS } from '@foyer/contracts/event-check-ins';
import { QRCodeSVG } from 'qrcode.react';
import type { ReactElement } from 'react';
import { createPrintI18n } from '../languages/print-i18n';
import { useCommunity } from '../portal/community-context';

export function CheckInSheet({ title, code }: { title: string; code: string }): ReactElement {
  const { locale } = useCommunity();
  const i18n = createPrintI18n(locale);
  return (
    <article
      lang={locale}
      data-theme="light"
      className="mx-auto w-full max-w-2xl space-y-6 rounded-panel border bg-surface p-6 text-center text-text sm:p-12 print:border-0"
    >
      <h2 className="font-bold text-4xl tracking-tight">{title}</h2>
      <QRCodeSVG
        value={code}
        marginSize={4}
        level="M"
        title={i18n.t('Check-in QR code')}
        className="mx-auto h-auto w-full max-w-sm"
      />
      <p className="text-lg">
        {i18n.t('Open this event in the Foyer app and scan the code to earn {pointCount} points.', {
          pointCount: EVENT_CHECK_IN_POINTS,
        })}
      </p>
    </article>
  );
}
