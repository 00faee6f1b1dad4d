import { createLocalTimeSchema } from '@foyer/contracts/local-time';
import type { ComponentProps, ReactElement } from 'react';
import * as z from 'zod';
import { LocalDateField } from '../../components/local-time-field';

/** Converts the value of HoldEndField to the last minute of that day in `timeZone`. */
export function createHoldEndSchema(timeZone: string): z.ZodType<string, string> {
  return z.iso
    .date('Enter a date')
    .transform((date) => `${date}T23:59`)
    .pipe(createLocalTimeSchema(timeZone));
}

export function HoldEndField(
  fieldProps: Omit<ComponentProps<typeof LocalDateField>, 'label'>,
): ReactElement {
  return (
    <LocalDateField
      label="End date"
      hint="After this day, the retention period applies again."
      {...fieldProps}
    />
  );
}
