import { getPrivacyPagePath } from '@foyer/contracts/privacy-links';
import { Button } from '@foyer/web-ui/button';
import { Dialog } from '@foyer/web-ui/dialog';
import { PressGuard } from '@foyer/web-ui/press-guard';
import { useLingui } from '@lingui/react';
import { QRCodeSVG } from 'qrcode.react';
import { createContext, type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { PolicyLoader } from '../privacy-policies/policy-loader';
import { PolicySections } from '../privacy-policies/policy-sections';

/** The next visitor must not find the dialog open. */
const CLOSE_TIMEOUT_MS = 90_000;

/** Its value opens the dialog. */
export const PrivacyDialogContext = createContext<(() => void) | undefined>(undefined);

function PrivacyDialog({
  communityId,
  onClose,
}: {
  communityId: string;
  onClose: () => void;
}): ReactElement {
  const { i18n } = useLingui();
  return (
    <Dialog
      title={i18n.t('Privacy')}
      className="sm:max-w-3xl"
      onClose={onClose}
      footer={
        <Button size="extraLarge" onClick={onClose}>
          {i18n.t('Done')}
        </Button>
      }
    >
      <div className="mb-6 flex items-center gap-5">
        <QRCodeSVG
          value={window.location.origin + getPrivacyPagePath(communityId)}
          marginSize={4}
          title={i18n.t('QR code of the privacy page')}
          className="size-36 shrink-0 rounded-small"
        />
        <p className="text-balance font-semibold text-xl">
          {i18n.t('Scan to read this on your own phone.')}
        </p>
      </div>
      <PolicyLoader communityId={communityId}>
        {(policy) => <PolicySections policy={policy} />}
      </PolicyLoader>
    </Dialog>
  );
}

interface PrivacyDialogProviderProps {
  /** undefined until the directory has loaded. */
  communityId: string | undefined;
  children: ReactNode;
}

/** A link would take the tablet away from the kiosk, so the privacy page opens in a dialog. */
export function PrivacyDialogProvider({
  communityId,
  children,
}: PrivacyDialogProviderProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => {
    if (!isOpen) return;
    const timer = setTimeout(() => setIsOpen(false), CLOSE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isOpen]);

  return (
    <PrivacyDialogContext value={() => setIsOpen(true)}>
      <PressGuard contentKey={isOpen}>{children}</PressGuard>
      {isOpen && communityId && (
        <PrivacyDialog communityId={communityId} onClose={() => setIsOpen(false)} />
      )}
    </PrivacyDialogContext>
  );
}
