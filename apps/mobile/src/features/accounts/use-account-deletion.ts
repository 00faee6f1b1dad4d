import { useDeleteAccount } from '@foyer/api-client/accounts';
import { DELETION_CONFIRMATION } from '@foyer/contracts/account-deletion-text';
import { confirmAction, showToast } from '@foyer/mobile-ui';
import { useSignOut } from '../auth/session';

interface AccountDeletion {
  confirmDeletion: () => Promise<void>;
  isDeleting: boolean;
}

/** Needs no membership, so that someone who has moved out can delete their account too. */
export function useAccountDeletion(): AccountDeletion {
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccount(() => {
    showToast('success', 'Your account was deleted');
    void signOut();
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({ ...DELETION_CONFIRMATION, confirmLabel: 'Delete' });
    if (isConfirmed) deleteAccount.mutate();
  }

  return { confirmDeletion, isDeleting: deleteAccount.isPending };
}
