import { getErrorReason } from '@foyer/api-client/api-error';
import { Button, showToast } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useCountdown } from '../../use-countdown';

const RESEND_DELAY_MS = 30_000;

interface ResendCodeButtonProps {
  requestCode: () => Promise<unknown>;
  onSent: () => void;
}

export function ResendCodeButton({ requestCode, onSent }: ResendCodeButtonProps): ReactElement {
  const { i18n } = useLingui();
  const resendMutation = useMutation({ mutationFn: requestCode, meta: { hasInlineError: true } });
  const [sentAtMs, setSentAtMs] = useState(Date.now);
  const remainingSeconds = useCountdown(sentAtMs + RESEND_DELAY_MS);

  async function resendCode(): Promise<void> {
    try {
      await resendMutation.mutateAsync();
      setSentAtMs(Date.now());
      onSent();
      showToast('success', i18n.t('We sent you a new code'));
    } catch (error) {
      showToast('error', getErrorReason(error));
    }
  }

  return (
    <Button
      label={
        remainingSeconds > 0
          ? i18n.t('Resend code in {remainingSeconds} s', { remainingSeconds })
          : i18n.t('Resend code')
      }
      variant="ghost"
      disabled={remainingSeconds > 0}
      isLoading={resendMutation.isPending}
      onPress={resendCode}
    />
  );
}
