import { createLocalTimeSchema } from '@foyer/contracts/local-time';
import type { ComponentProps, ReactElement } from 'react';
import * as z from 'zod';
import { LocalDateField } from '../../components/local-time-field';

/** Converts the value of MoveInField to the start of that day in `timeZone`, or to null. */
export function createMoveInSchema(timeZone: string): z.ZodType<string | null, string> {
  return z
    .string()
    .transform((date): string | null => (date ? `${date}T00:00` : null))
    .pipe(createLocalTimeSchema(timeZone).nullable());
}

export function MoveInField(
  fieldProps: Omit<ComponentProps<typeof LocalDateField>, 'label'>,
): ReactElement {
  return (
    <LocalDateField
      label="Move-in date (optional)"
      hint="They can join earlier, but nothing opens or rings for them before this day."
      {...fieldProps}
    />
  );
}
