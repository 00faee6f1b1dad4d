import { Checkbox } from '@foyer/web-ui/checkbox';
import { TextField } from '@foyer/web-ui/text-field';
import type { ComponentProps, ReactElement } from 'react';

export function CallPhoneField(
  fieldProps: Omit<ComponentProps<typeof TextField>, 'label'>,
): ReactElement {
  return (
    <TextField
      type="tel"
      autoComplete="off"
      label="Telephone for calls (optional)"
      hint="Kiosk calls can ring this number, and whoever answers can open the door."
      {...fieldProps}
    />
  );
}

export function DirectoryCheckbox(
  inputProps: Omit<ComponentProps<typeof Checkbox>, 'label'>,
): ReactElement {
  return <Checkbox label="They want their name in the kiosk’s directory" {...inputProps} />;
}
