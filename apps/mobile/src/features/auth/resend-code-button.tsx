import { getErrorReason } from '@foyer/api-client/api-error';
import { useRequestCode } from '@foyer/api-client/auth';
import { Button, showToast } from '@foyer/mobile-ui';
import { type ReactElement, useState } from 'react';
import { useCountdown } from '../../use-countdown';

const RESEND_DELAY_MS = 30_000;

interface ResendCodeButtonProps {
  identifier: string;
  onSent: () => void;
}

export function ResendCodeButton({ identifier, onSent }: ResendCodeButtonProps): ReactElement {
  const requestCode = useRequestCode();
  const [sentAtMs, setSentAtMs] = useState(Date.now);
  const remainingSeconds = useCountdown(sentAtMs + RESEND_DELAY_MS);

  async function resendCode(): Promise<void> {
    try {
      await requestCode.mutateAsync({ identifier });
      setSentAtMs(Date.now());
      onSent();
      showToast('success', 'We sent you a new code');
    } catch (error) {
      showToast('error', getErrorReason(error));
    }
  }

  return (
    <Button
      label={remainingSeconds > 0 ? `Resend code in ${remainingSeconds} s` : 'Resend code'}
      variant="ghost"
      disabled={remainingSeconds > 0}
      isLoading={requestCode.isPending}
      onPress={resendCode}
    />
  );
}
