import { createLocalTimeSchema, formatLocalTime } from '@foyer/contracts/local-time';
import { TextField } from '@foyer/web-ui/text-field';
import type { ComponentProps, ReactElement } from 'react';
import * as z from 'zod';

/** Converts the value of MoveInField to the start of that day in `timeZone`, or to null. */
export function createMoveInSchema(timeZone: string): z.ZodType<string | null, string> {
  return z
    .string()
    .transform((date): string | null => (date ? `${date}T00:00` : null))
    .pipe(createLocalTimeSchema(timeZone).nullable());
}

export function formatMoveInValue(startsAt: string | null | undefined, timeZone: string): string {
  return startsAt ? formatLocalTime(startsAt, timeZone).replace(/T.*/, '') : '';
}

export function MoveInField(
  fieldProps: Omit<ComponentProps<typeof TextField>, 'label'>,
): ReactElement {
  return (
    <TextField
      type="date"
      max="2999-12-31"
      label="Move-in date (optional)"
      hint="They can join earlier, but nothing opens or rings for them before this day."
      {...fieldProps}
    />
  );
}
