import { Button, confirmAction, Row } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';
import { useSignOut } from './session';

function useConfirmedSignOut(): () => Promise<void> {
  const { i18n } = useLingui();
  const signOut = useSignOut();
  return async () => {
    const isConfirmed = await confirmAction({
      title: i18n.t('Sign out?'),
      message: i18n.t('This phone won’t open doors until you sign in again.'),
      confirmLabel: i18n.t('Sign out'),
    });
    if (isConfirmed) await signOut();
  };
}

export function SignOutButton(): ReactElement {
  const { i18n } = useLingui();
  return (
    <Button
      label={i18n.t('Sign out')}
      variant="secondary"
      size="small"
      onPress={useConfirmedSignOut()}
    />
  );
}

export function SignOutRow(): ReactElement {
  const { i18n } = useLingui();
  return (
    <Row
      title={i18n.t('Sign out')}
      icon="log-out-outline"
      tone="danger"
      trailing={null}
      onPress={useConfirmedSignOut()}
    />
  );
}
