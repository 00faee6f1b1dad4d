import { useConfirmAuthenticator } from '@foyer/api-client/authenticators';
import {
  type AuthenticatorSetup,
  confirmAuthenticatorSchema,
} from '@foyer/contracts/authenticators';
import { TextField } from '@foyer/web-ui/text-field';
import { QRCodeSVG } from 'qrcode.react';
import type { ReactElement } from 'react';
import { FormDialog } from '../../components/form-dialog';
import { useApiForm } from '../../components/use-api-form';
import { AuthenticatorCodeField } from './authenticator-code-field';
import { RecoveryCodesDialog } from './recovery-codes-dialog';

interface SetupDialogProps {
  setup: AuthenticatorSetup;
  isReplacement: boolean;
  onClose: () => void;
}

export function SetupDialog({ setup, isReplacement, onClose }: SetupDialogProps): ReactElement {
  const confirmSetup = useConfirmAuthenticator();
  const { formProps, registerField } = useApiForm({
    schema: confirmAuthenticatorSchema,
    defaultValues: { setupCode: '', authenticatorCode: undefined },
    onSubmit: (input) => confirmSetup.mutateAsync(input),
  });

  if (confirmSetup.data) return <RecoveryCodesDialog {...confirmSetup.data} onClose={onClose} />;
  return (
    <FormDialog
      title="Set up an authenticator app"
      description="Scan this with any authenticator app, then enter the code that it shows. Your other devices will be signed out."
      submitLabel="Turn on"
      onClose={onClose}
      {...formProps}
    >
      <div className="flex flex-col items-center gap-3 text-center text-sm">
        <QRCodeSVG
          value={setup.uri}
          size={184}
          marginSize={4}
          title="Setup QR code"
          className="rounded-panel border"
        />
        <p className="text-text-muted">
          Or type this key:
          <code className="block select-all break-all font-mono text-text">{setup.secret}</code>
        </p>
      </div>
      <TextField
        label="6-digit code"
        inputMode="numeric"
        autoComplete="one-time-code"
        {...registerField('setupCode')}
      />
      {isReplacement && (
        <AuthenticatorCodeField
          label="Code from your previous app"
          {...registerField('authenticatorCode')}
        />
      )}
    </FormDialog>
  );
}
