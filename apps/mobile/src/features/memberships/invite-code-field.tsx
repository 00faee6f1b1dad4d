import { parseInviteCode } from '@foyer/contracts/invite-links';
import type { AcceptInviteInput } from '@foyer/contracts/invites';
import { Button } from '@foyer/mobile-ui';
import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { CODE_INPUT_STYLE } from '../../forms/code-input-style';
import { FormTextField } from '../../forms/form-text-field';
import { ScannerPanel } from '../qr-codes/scanner-panel';

interface InviteCodeFieldProps {
  control: Control<AcceptInviteInput>;
  onSubmit: () => void;
}

/** Takes a typed code, a pasted invite link or a scanned QR code. A scan submits the form. */
export function InviteCodeField({ control, onSubmit }: InviteCodeFieldProps): ReactElement {
  const { field } = useController({ control, name: 'inviteCode' });
  const [isScanning, setIsScanning] = useState(false);

  function submitScannedCode(inviteCode: string): void {
    setIsScanning(false);
    field.onChange(inviteCode);
    onSubmit();
  }

  function extractCodeFromLink(text: string): void {
    const inviteCode = text.includes('#') && parseInviteCode(text);
    if (inviteCode) field.onChange(inviteCode);
  }

  if (isScanning) {
    return (
      <>
        <ScannerPanel
          instruction="Point the camera at your invite."
          parseCode={parseInviteCode}
          mismatchMessage="That QR code isn’t a Foyer invite."
          onCode={submitScannedCode}
        />
        <Button
          variant="secondary"
          label="Type the code instead"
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
        label="Invite code"
        hint="It’s in your welcome email or letter."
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
        label="Scan QR code"
        onPress={() => setIsScanning(true)}
      />
    </>
  );
}
