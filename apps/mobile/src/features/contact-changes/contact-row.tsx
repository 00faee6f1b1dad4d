import { useCurrentUser } from '@foyer/api-client/users';
import type { ContactChannel } from '@foyer/contracts/contact-changes';
import { Row } from '@foyer/mobile-ui';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { CONTACT_TEXTS } from './contact-texts';

export function ContactRow({ channel }: { channel: ContactChannel }): ReactElement | null {
  const { data: user } = useCurrentUser();
  if (!user) return null;

  return (
    <Row
      title={CONTACT_TEXTS[channel].title}
      subtitle={user[channel] ?? 'Not added yet'}
      icon={channel === 'email' ? 'mail-outline' : 'call-outline'}
      onPress={() => router.navigate({ pathname: '/change-contact', params: { channel } })}
    />
  );
}
