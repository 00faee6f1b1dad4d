import { useRevokeKey } from '@foyer/api-client/keys';
import { isCurrentKey } from '@foyer/contracts/key-state';
import type { SharedKey } from '@foyer/contracts/keys';
import { confirmAction, showToast } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { useKeyState } from './use-key-state';

interface KeyRevocation {
  canRevoke: boolean;
  isRevoking: boolean;
  /** Asks first. Resolves once the user has answered. */
  requestRevocation: () => Promise<void>;
}

export function useKeyRevocation(sharedKey: SharedKey): KeyRevocation {
  const { i18n } = useLingui();
  const state = useKeyState(sharedKey);
  const revokeKey = useRevokeKey(sharedKey.communityId);

  async function requestRevocation(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: i18n.t('Revoke this key?'),
      message: i18n.t(
        '{holderName} won’t be able to open any door with it. This can’t be undone.',
        { holderName: sharedKey.holderName },
      ),
      confirmLabel: i18n.t('Revoke'),
    });
    if (!isConfirmed) return;
    revokeKey.mutate(sharedKey.id, {
      onSuccess: () => showToast('success', i18n.t('Key revoked')),
    });
  }

  return {
    canRevoke: isCurrentKey(state, sharedKey),
    isRevoking: revokeKey.isPending,
    requestRevocation,
  };
}
