import { useRequestContactChange } from '@foyer/api-client/contact-changes';
import type { ContactChange } from '@foyer/contracts/contact-changes';
import { useLingui } from '@lingui/react';
import { Stack, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { ContactCodesForm } from './contact-codes-form';
import { CONTACT_TEXTS } from './contact-texts';
import { NewContactForm } from './new-contact-form';

export function ChangeContactScreen(): ReactElement {
  const { i18n } = useLingui();
  const channel = useLocalSearchParams().channel === 'phone' ? 'phone' : 'email';
  const requestChange = useRequestContactChange();
  const [typedIdentifier, setTypedIdentifier] = useState('');
  const [change, setChange] = useState<ContactChange>();

  async function requestCodes(identifier: string): Promise<void> {
    setChange(await requestChange.mutateAsync({ channel, identifier }));
    setTypedIdentifier(identifier);
  }

  return (
    <>
      <Stack.Screen options={{ title: i18n.t(CONTACT_TEXTS[channel].title) }} />
      {change ? (
        <ContactCodesForm
          channel={channel}
          change={change}
          onResend={() => requestCodes(typedIdentifier)}
          onCorrect={() => setChange(undefined)}
        />
      ) : (
        <NewContactForm
          channel={channel}
          defaultIdentifier={typedIdentifier}
          onSubmit={requestCodes}
        />
      )}
    </>
  );
}
