import { parseInviteLink } from '@foyer/contracts/invite-links';
import { Button, FormScreen } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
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
    .refine((text) => !/^\s*http:/i.test(text), /* i18n */ 'Foyer connects only to https addresses')
    .refine(
      parseServerOrigin,
      /* i18n */ 'Paste your invite’s link, or type an address like foyer.example.com',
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
  const { i18n } = useLingui();
  const [isScanning, setIsScanning] = useState(false);
  const { form, screenProps } = useApiForm({
    schema: addressSchema,
    defaultValues: { address: initialAddress },
    onSubmit: async ({ address }) => onSubmit(address),
  });

  return (
    <FormScreen {...screenProps} submitLabel={i18n.t('Continue')} hasNativeHeader={false}>
      <AuthHeader
        title={i18n.t('Find your building')}
        subtitle={i18n.t('Scan the QR code on your letter, or use the link in your invite email.')}
      />
      {isScanning ? (
        <ScannerPanel
          instruction={i18n.t('Point the camera at your invite.')}
          parseCode={parseScannedLink}
          mismatchMessage={i18n.t('That QR code isn’t a Foyer invite.')}
          onCode={onSubmit}
        />
      ) : (
        <Button
          variant="secondary"
          icon="qr-code-outline"
          label={i18n.t('Scan QR code')}
          onPress={() => setIsScanning(true)}
        />
      )}
      <FormTextField
        control={form.control}
        name="address"
        label={i18n.t('Invite link or address')}
        hint={i18n.t('Your manager can tell you the address.')}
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
