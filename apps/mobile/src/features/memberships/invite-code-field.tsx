import { parseInviteCode, parseInviteLink } from '@foyer/contracts/invite-links';
import type { AcceptInviteInput } from '@foyer/contracts/invites';
import { Button } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { type ReactElement, useEffect, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useAdapters } from '../../adapters/adapters';
import { CODE_INPUT_STYLE } from '../../forms/code-input-style';
import { FormTextField } from '../../forms/form-text-field';
import { useServerOrigin } from '../auth/session-store';
import { setPendingInvite, usePendingInvite } from '../invites/pending-invite';
import { ScannerPanel } from '../qr-codes/scanner-panel';

interface InviteCodeFieldProps {
  control: Control<AcceptInviteInput>;
  onSubmit: () => void;
}

/** Takes a typed code, a pasted invite link or a scanned QR code. A scan submits the form. */
export function InviteCodeField({ control, onSubmit }: InviteCodeFieldProps): ReactElement {
  const { i18n } = useLingui();
  const { field } = useController({ control, name: 'inviteCode' });
  const { fixedOrigin } = useAdapters().apiTransport;
  const origin = useServerOrigin();
  const pendingInvite = usePendingInvite();
  const [isScanning, setIsScanning] = useState(false);

  useEffect(() => {
    if (pendingInvite?.origin !== origin) return;
    field.onChange(pendingInvite.inviteCode);
    setPendingInvite(null);
  }, [pendingInvite, origin, field.onChange]);

  /** Returns false for another server's link, whose code this server must not receive. */
  function fillInCode(linkOrCode: string): boolean {
    const invite = parseInviteLink(linkOrCode);
    const isForOtherServer = !fixedOrigin && invite !== null && invite.origin !== origin;
    field.onChange(isForOtherServer ? '' : parseInviteCode(linkOrCode));
    if (isForOtherServer) setPendingInvite(invite);
    return !isForOtherServer;
  }

  function submitScannedCode(text: string): void {
    setIsScanning(false);
    if (fillInCode(text)) onSubmit();
  }

  function extractCodeFromLink(text: string): void {
    if (parseInviteLink(text)) fillInCode(text);
  }

  if (isScanning) {
    return (
      <>
        <ScannerPanel
          instruction={i18n.t('Point the camera at your invite.')}
          parseCode={(text) => (parseInviteCode(text) ? text : null)}
          mismatchMessage={i18n.t('That QR code isn’t a Foyer invite.')}
          onCode={submitScannedCode}
        />
        <Button
          variant="secondary"
          label={i18n.t('Type the code instead')}
          onPress={() => setIsScanning(false)}
        />
      </>
    );
  }
  return (
    <>
      <FormTextField
        control={control}
        name="inviteCode"
        label={i18n.t('Invite code')}
        hint={i18n.t('It’s in your welcome email or letter.')}
        placeholder="XXXX-XXXX-XXXX"
        autoComplete="off"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="go"
        onChangeText={extractCodeFromLink}
        onSubmitEditing={onSubmit}
        // At a font scale of 1, the code already fills a small phone's width.
        maxFontSizeMultiplier={1}
        style={CODE_INPUT_STYLE}
      />
      <Button
        variant="secondary"
        icon="qr-code-outline"
        label={i18n.t('Scan QR code')}
        onPress={() => setIsScanning(true)}
      />
    </>
  );
}
