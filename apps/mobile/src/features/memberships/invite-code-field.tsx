import type { AcceptInviteInput } from '@foyer/contracts/invites';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { CODE_INPUT_STYLE } from '../../forms/code-input-style';
import { FormTextField } from '../../forms/form-text-field';

interface InviteCodeFieldProps {
  control: Control<AcceptInviteInput>;
  onSubmit: () => void;
}

export function InviteCodeField({ control, onSubmit }: InviteCodeFieldProps): ReactElement {
  return (
    <FormTextField
      control={control}
      name="inviteCode"
      label="Invite code"
      hint="It’s in your welcome email or letter."
      placeholder="XXXX-XXXX-XXXX"
      autoComplete="off"
      autoCapitalize="characters"
      autoCorrect={false}
      returnKeyType="go"
      onSubmitEditing={onSubmit}
      style={CODE_INPUT_STYLE}
    />
  );
}
