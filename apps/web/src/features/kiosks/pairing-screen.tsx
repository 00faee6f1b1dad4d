import { ApiError, getErrorReason } from '@foyer/api-client/api-error';
import { createApiClient, unwrapResponse } from '@foyer/api-client/client';
import { Button } from '@foyer/web-ui/button';
import { TextField } from '@foyer/web-ui/text-field';
import { type FormEvent, type ReactElement, useState } from 'react';
import { MessagePage } from '../../components/message-page';

export function PairingScreen({ onPaired }: { onPaired: (token: string) => void }): ReactElement {
  const [pairingCode, setPairingCode] = useState('');
  const [failureReason, setFailureReason] = useState<string>();
  const [isPairing, setIsPairing] = useState(false);

  async function handleSubmit(event: FormEvent): Promise<void> {
    event.preventDefault();
    setIsPairing(true);
    try {
      const { token } = await unwrapResponse(
        createApiClient({ origin: '' }).POST('/api/v1/kiosk-devices', { body: { pairingCode } }),
      );
      onPaired(token);
    } catch (error) {
      const fieldError = error instanceof ApiError ? error.fieldErrors.pairingCode : undefined;
      setFailureReason(fieldError ?? getErrorReason(error));
      setIsPairing(false);
    }
  }

  return (
    <MessagePage
      title="Set up this kiosk"
      message="Enter the pairing code from your property manager, then allow the camera and microphone."
    >
      <form onSubmit={handleSubmit} className="flex w-full flex-col gap-4">
        <TextField
          label="Pairing code"
          placeholder="XXXX-XXXX-XXXX"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect="off"
          spellCheck={false}
          value={pairingCode}
          error={failureReason}
          onChange={(event) => setPairingCode(event.target.value)}
          inputClassName="min-h-16 rounded-control text-center font-bold text-[length:min(1.5rem,6.6vw)] uppercase tracking-widest"
        />
        <Button type="submit" size="extraLarge" isLoading={isPairing}>
          Pair kiosk
        </Button>
      </form>
    </MessagePage>
  );
}
