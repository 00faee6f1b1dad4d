import { formatDateValue } from '@foyer/contracts/date-styles';
import { toDateValue } from '@foyer/contracts/date-values';
import type { InviteLetter } from '@foyer/contracts/invites';
import { renderMessage } from '@foyer/contracts/messages';
import type { StoreLinks } from '@foyer/contracts/store-links';
import { createUnitNameMessage } from '@foyer/contracts/unit-name';
import { FoyerLogo } from '@foyer/web-ui/foyer-mark';
import { QRCodeSVG } from 'qrcode.react';
import type { ReactElement } from 'react';
import { createPrintI18n, pickHouseholdLocale } from '../languages/print-i18n';
import { useCommunity } from '../portal/community-context';
import { JoinSteps } from './join-steps';

function StoreAddresses({ appStoreUrl, playStoreUrl }: StoreLinks): ReactElement {
  return (
    <div className="break-all text-sm text-text-muted empty:hidden">
      {appStoreUrl && <p>iPhone: {appStoreUrl}</p>}
      {playStoreUrl && <p>Android: {playStoreUrl}</p>}
    </div>
  );
}

interface LetterSheetProps {
  letter: InviteLetter;
  storeLinks: StoreLinks | undefined;
}

/** Fits one page of Letter or A4 paper. */
export function LetterSheet({ letter, storeLinks }: LetterSheetProps): ReactElement {
  const community = useCommunity();
  const i18n = createPrintI18n(pickHouseholdLocale(letter.locales, community.locale));
  const unitName = renderMessage(i18n, createUnitNameMessage(letter.unit));
  const expiryDate = formatDateValue(
    i18n,
    toDateValue(letter.expiresAt, community.timezone, 'longDate'),
  );

  return (
    <article
      lang={i18n.locale}
      aria-label={i18n.t('Letter for {unitName}', { unitName })}
      data-theme="light"
      className="mx-auto w-full max-w-2xl break-inside-avoid not-last:break-after-page space-y-6 rounded-panel border bg-surface p-6 text-text shadow-card [print-color-adjust:exact] sm:p-12 print:border-0 print:shadow-none"
    >
      <div className="flex flex-wrap items-center gap-6 border-b pb-6">
        <FoyerLogo />
        <p className="min-w-0 flex-1 basis-[9em] text-right text-sm text-text-muted">
          <strong className="block text-text">{community.name}</strong>
          {community.address}
        </p>
      </div>
      <div className="space-y-3">
        <p className="font-bold text-accent text-sm uppercase tracking-wider">
          {i18n.t('To the residents of {unitName}', { unitName })}
        </p>
        <h2 className="font-bold text-4xl tracking-tight">{i18n.t('Your phone is your key')}</h2>
        <p className="text-text-muted">
          {i18n.t(
            '{communityName} uses Foyer. With it you open the doors, see who is visiting, share keys with guests and request repairs.',
            { communityName: community.name },
          )}
        </p>
      </div>
      <div className="flex flex-wrap items-center gap-6 rounded-panel border p-4">
        <QRCodeSVG
          value={letter.url}
          size={176}
          marginSize={4}
          level="M"
          title={i18n.t('Invite QR code for {unitName}', { unitName })}
        />
        <div className="min-w-0 flex-1 basis-60 space-y-1">
          <p className="text-sm text-text-muted">{i18n.t('Your invite code')}</p>
          <p className="font-bold text-2xl tracking-wider">{letter.inviteCode}</p>
          <p className="text-sm text-text-muted">
            {i18n.t(
              '{personCount, plural, one {For one person.} other {For # people.}} Use it before {expiryDate}.',
              { personCount: letter.maxUses, expiryDate },
            )}
          </p>
        </div>
      </div>
      <JoinSteps
        steps={[
          {
            text: i18n.t('Point your phone’s camera at the QR code, and install the Foyer app.'),
            details: storeLinks && <StoreAddresses {...storeLinks} />,
          },
          {
            text: i18n.t('Sign in. If the app asks for an address, it is {host}.', {
              host: new URL(letter.url).host,
            }),
          },
          { text: i18n.t('Scan the QR code in the app, or type the invite code.') },
        ]}
      />
      <p className="border-t pt-6 text-sm text-text-muted">
        {i18n.t(
          'Use the name that is on your lease. With another name, management has to approve you first. Keep this letter as you would a key. If it gets lost, tell management. To add someone to your unit later, open Settings in the app and choose Household.',
        )}
      </p>
    </article>
  );
}
