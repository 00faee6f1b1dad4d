import { parseInviteLink } from '@foyer/contracts/invite-links';
import { Button, FormScreen } from '@foyer/mobile-ui';
import { type ReactElement, useState } from 'react';
import * as z from 'zod';
import { FormTextField } from '../../forms/form-text-field';
import { useApiForm } from '../../forms/use-api-form';
import { AuthHeader } from '../auth/auth-header';
import { ScannerPanel } from '../qr-codes/scanner-panel';
import { parseServerOrigin } from './server-address';

const addressSchema = z.object({
  address: z
    .string()
    .refine((text) => !/^\s*http:/i.test(text), 'Foyer connects only to https addresses')
    .refine(
      parseServerOrigin,
      'Paste your invite’s link, or type an address like foyer.example.com',
    ),
});

function parseScannedLink(text: string): string | null {
  return parseInviteLink(text) && parseServerOrigin(text) ? text : null;
}

interface AddressFormProps {
  initialAddress: string;
  /** Receives an invite link or a server's address. */
  onSubmit: (address: string) => void;
}

export function AddressForm({ initialAddress, onSubmit }: AddressFormProps): ReactElement {
  const [isScanning, setIsScanning] = useState(false);
  const { form, screenProps } = useApiForm({
    schema: addressSchema,
    defaultValues: { address: initialAddress },
    onSubmit: async ({ address }) => onSubmit(address),
  });

  return (
    <FormScreen {...screenProps} submitLabel="Continue" hasNativeHeader={false}>
      <AuthHeader
        title="Find your building"
        subtitle="Scan the QR code on your letter, or use the link in your invite email."
      />
      {isScanning ? (
        <ScannerPanel
          instruction="Point the camera at your invite."
          parseCode={parseScannedLink}
          mismatchMessage="That QR code isn’t a Foyer invite."
          onCode={onSubmit}
        />
      ) : (
        <Button
          variant="secondary"
          icon="qr-code-outline"
          label="Scan QR code"
          onPress={() => setIsScanning(true)}
        />
      )}
      <FormTextField
        control={form.control}
        name="address"
        label="Invite link or address"
        hint="Your manager can tell you the address."
        placeholder="foyer.example.com"
        keyboardType="url"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={screenProps.onSubmit}
      />
    </FormScreen>
  );
}
