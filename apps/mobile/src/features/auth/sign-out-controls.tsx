import { Button, confirmAction, Row } from '@foyer/mobile-ui';
import type { ReactElement } from 'react';
import { useSignOut } from './session';

function useConfirmedSignOut(): () => Promise<void> {
  const signOut = useSignOut();
  return async () => {
    const isConfirmed = await confirmAction({
      title: 'Sign out?',
      message: 'This phone won’t open doors until you sign in again.',
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) await signOut();
  };
}

export function SignOutButton(): ReactElement {
  return (
    <Button label="Sign out" variant="secondary" size="small" onPress={useConfirmedSignOut()} />
  );
}

export function SignOutRow(): ReactElement {
  return (
    <Row
      title="Sign out"
      icon="log-out-outline"
      tone="danger"
      trailing={null}
      onPress={useConfirmedSignOut()}
    />
  );
}
