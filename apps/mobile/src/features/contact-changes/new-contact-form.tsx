import { type ContactChannel, requestContactChangeSchema } from '@foyer/contracts/contact-changes';
import { FormScreen, Text } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';
import { FormTextField } from '../../forms/form-text-field';
import { useApiForm } from '../../forms/use-api-form';
import { useDiscardPrompt } from '../../forms/use-discard-prompt';
import { CONTACT_TEXTS } from './contact-texts';

const formSchema = requestContactChangeSchema.pick({ identifier: true });

interface NewContactFormProps {
  channel: ContactChannel;
  defaultIdentifier: string;
  onSubmit: (identifier: string) => Promise<void>;
}

export function NewContactForm({
  channel,
  defaultIdentifier,
  onSubmit,
}: NewContactFormProps): ReactElement {
  const { i18n } = useLingui();
  const { form, screenProps } = useApiForm({
    schema: formSchema,
    defaultValues: { identifier: defaultIdentifier },
    errorField: 'identifier',
    onSubmit: ({ identifier }) => onSubmit(identifier),
  });
  useDiscardPrompt(form.formState.isDirty);

  return (
    <FormScreen {...screenProps} submitLabel={i18n.t('Send codes')}>
      <FormTextField
        control={form.control}
        name="identifier"
        label={i18n.t(CONTACT_TEXTS[channel].fieldLabel)}
        hint={i18n.t(CONTACT_TEXTS[channel].fieldHint)}
        keyboardType={channel === 'email' ? 'email-address' : 'phone-pad'}
        autoComplete={channel === 'email' ? 'email' : 'tel'}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="go"
        onSubmitEditing={screenProps.onSubmit}
      />
      <Text color="textMuted">
        {i18n.t(
          'We’ll send one code there. To check that it’s you, a second goes to an address or number that your account already has.',
        )}
      </Text>
    </FormScreen>
  );
}
