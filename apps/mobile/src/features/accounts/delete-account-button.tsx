import { useDeleteAccount } from '@foyer/api-client/accounts';
import { Button, confirmAction, showToast } from '@foyer/mobile-ui';
import type { ReactElement } from 'react';
import { useSignOut } from '../auth/session';

/** Needs no membership, so that someone who has moved out can delete their account too. */
export function DeleteAccountButton({ variant }: { variant: 'danger' | 'ghost' }): ReactElement {
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccount(() => {
    showToast('success', 'Your account was deleted');
    void signOut();
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete your account?',
      message:
        'Your personal data and your access to every door are removed. This can’t be undone.',
      confirmLabel: 'Delete',
    });
    if (isConfirmed) deleteAccount.mutate();
  }

  return (
    <Button
      label="Delete my account"
      variant={variant}
      isLoading={deleteAccount.isPending}
      onPress={confirmDeletion}
    />
  );
}
