import { useDeleteAccount } from '@foyer/api-client/accounts';
import { DELETION_CONFIRMATION } from '@foyer/contracts/account-deletion-text';
import { confirmAction, showToast } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { useSignOut } from '../auth/session';

interface AccountDeletion {
  confirmDeletion: () => Promise<void>;
  isDeleting: boolean;
}

/** Needs no membership, so that someone who has moved out can delete their account too. */
export function useAccountDeletion(): AccountDeletion {
  const { i18n } = useLingui();
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccount(() => {
    showToast('success', i18n.t('Your account was deleted'));
    void signOut();
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: i18n.t(DELETION_CONFIRMATION.title),
      message: i18n.t(DELETION_CONFIRMATION.message),
      confirmLabel: i18n.t('Delete'),
    });
    if (isConfirmed) deleteAccount.mutate();
  }

  return { confirmDeletion, isDeleting: deleteAccount.isPending };
}
