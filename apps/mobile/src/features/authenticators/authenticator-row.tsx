import { useAuthenticatorStatus } from '@foyer/api-client/authenticators';
import { isStaffRole } from '@foyer/contracts/users';
import { Row } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useCurrentMembership } from '../memberships/current-membership';

/** Former staff see it too, until they remove their authenticator. */
export function AuthenticatorRow(): ReactElement | null {
  const { i18n } = useLingui();
  const { role } = useCurrentMembership();
  const { data: status } = useAuthenticatorStatus();
  if (!isStaffRole(role) && !status?.isEnabled) return null;
  return (
    <Row
      title={i18n.t('Authenticator app')}
      subtitle={
        status?.isEnabled
          ? i18n.t({ id: 'authenticator_state.on', message: 'On' })
          : i18n.t('A second step when you sign in')
      }
      icon="shield-checkmark-outline"
      onPress={() => router.navigate('/authenticator')}
    />
  );
}
