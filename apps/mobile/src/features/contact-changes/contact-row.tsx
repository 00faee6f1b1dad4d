import { useCurrentUser } from '@foyer/api-client/users';
import type { ContactChannel } from '@foyer/contracts/contact-changes';
import { Row } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { CONTACT_TEXTS } from './contact-texts';

export function ContactRow({ channel }: { channel: ContactChannel }): ReactElement | null {
  const { i18n } = useLingui();
  const { data: user } = useCurrentUser();
  if (!user) return null;

  return (
    <Row
      title={i18n.t(CONTACT_TEXTS[channel].title)}
      subtitle={user[channel] ?? i18n.t('Not added yet')}
      icon={channel === 'email' ? 'mail-outline' : 'call-outline'}
      onPress={() => router.navigate({ pathname: '/change-contact', params: { channel } })}
    />
  );
}
