import { createLocalTimeSchema, formatLocalTime } from '@foyer/contracts/local-time';
import type { Instant } from '@foyer/contracts/wall-clock';
import { TextField } from '@foyer/web-ui/text-field';
import type { ComponentProps, ReactElement } from 'react';
import * as z from 'zod';

/** Converts the value of HoldEndField to the last minute of that day in `timeZone`. */
export function createHoldEndSchema(timeZone: string): z.ZodType<string, string> {
  return z.iso
    .date('Enter a date')
    .transform((date) => `${date}T23:59`)
    .pipe(createLocalTimeSchema(timeZone));
}

export function formatHoldEndValue(endsAt: Instant, timeZone: string): string {
  return formatLocalTime(endsAt, timeZone).replace(/T.*/, '');
}

export function HoldEndField(
  fieldProps: Omit<ComponentProps<typeof TextField>, 'label'>,
): ReactElement {
  return (
    <TextField
      type="date"
      max="2999-12-31"
      label="End date"
      hint="After this day, the retention period applies again."
      {...fieldProps}
    />
  );
}
