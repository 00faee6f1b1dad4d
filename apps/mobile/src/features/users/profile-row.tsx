import { useCurrentUser } from '@foyer/api-client/users';
import { Row } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

export function ProfileRow(): ReactElement | null {
  const { i18n } = useLingui();
  const { data: user } = useCurrentUser({ refetchOnMount: 'always' });
  if (!user) return null;

  return (
    <Row
      title={user.displayName}
      subtitle={[user.email, user.phone].filter(Boolean).join('\n')}
      icon="person-outline"
      accessibilityLabel={i18n.t('Edit profile, {name}', { name: user.displayName })}
      onPress={() => router.navigate('/edit-profile')}
    />
  );
}
