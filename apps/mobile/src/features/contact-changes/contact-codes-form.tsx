import { useConfirmContactChange } from '@foyer/api-client/contact-changes';
import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@foyer/contracts/auth';
import {
  type ContactChange,
  type ContactChannel,
  confirmContactChangeSchema,
} from '@foyer/contracts/contact-changes';
import { Button, FormScreen, showToast, Text } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { CODE_INPUT_STYLE } from '../../forms/code-input-style';
import { FormTextField } from '../../forms/form-text-field';
import { useModalForm } from '../../forms/use-modal-form';
import { ResendCodeButton } from '../auth/resend-code-button';
import { CONTACT_TEXTS } from './contact-texts';

interface ContactCodesFormProps {
  channel: ContactChannel;
  change: ContactChange;
  onResend: () => Promise<void>;
  onCorrect: () => void;
}

export function ContactCodesForm({
  channel,
  change,
  onResend,
  onCorrect,
}: ContactCodesFormProps): ReactElement {
  const { i18n } = useLingui();
  const confirmChange = useConfirmContactChange(change.id);
  const { form, screenProps } = useModalForm({
    schema: confirmContactChangeSchema,
    defaultValues: { code: '', approvalCode: '' },
    onSubmit: (codes) => confirmChange.mutateAsync(codes),
    onSaved: () => {
      showToast('success', i18n.t(CONTACT_TEXTS[channel].savedMessage));
      router.back();
    },
  });

  return (
    <FormScreen {...screenProps} submitLabel={i18n.t('Confirm')}>
      <Text color="textMuted">
        {i18n.t('We sent two codes. They work for {minuteCount} minutes.', {
          minuteCount: SIGN_IN_CODE_LIFETIME_MINUTES,
        })}
      </Text>
      <FormTextField
        control={form.control}
        name="code"
        label={i18n.t('Code sent to {identifier}', { identifier: change.identifier })}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        autoFocus
        style={CODE_INPUT_STYLE}
      />
      <FormTextField
        control={form.control}
        name="approvalCode"
        label={i18n.t('Code sent to {identifier}', { identifier: change.approvingIdentifier })}
        hint={i18n.t('Can’t get this one any more? Ask the office for a new invite.')}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        style={CODE_INPUT_STYLE}
      />
      <ResendCodeButton requestCode={onResend} onSent={() => form.reset()} />
      <Button
        label={i18n.t(CONTACT_TEXTS[channel].correctionLabel)}
        variant="ghost"
        onPress={onCorrect}
      />
    </FormScreen>
  );
}
