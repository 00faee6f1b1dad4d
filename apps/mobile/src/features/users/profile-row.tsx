import { useCurrentUser } from '@foyer/api-client/users';
import { Row } from '@foyer/mobile-ui';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

export function ProfileRow(): ReactElement | null {
  const { data: user } = useCurrentUser({ refetchOnMount: 'always' });
  if (!user) return null;

  return (
    <Row
      title={user.displayName}
      subtitle={[user.email, user.phone].filter(Boolean).join('\n')}
      icon="person-outline"
      accessibilityLabel={`Edit profile, ${user.displayName}`}
      onPress={() => router.navigate('/edit-profile')}
    />
  );
}
