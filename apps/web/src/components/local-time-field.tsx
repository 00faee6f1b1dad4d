import { formatLocalTime } from '@foyer/contracts/local-time';
import type { Instant } from '@foyer/contracts/wall-clock';
import { mergeClassNames } from '@foyer/web-ui/class-names';
import { TextField } from '@foyer/web-ui/text-field';
import type { ComponentProps, ReactElement } from 'react';

/** Without a maximum, Chromium accepts six digits for the year. */
const MAX_LOCAL_DATE = '2999-12-31';

/** Read its value with createLocalTimeSchema, which applies the community's time zone. */
export function LocalTimeField({
  inputClassName,
  ...fieldProps
}: ComponentProps<typeof TextField>): ReactElement {
  return (
    <TextField
      type="datetime-local"
      max={`${MAX_LOCAL_DATE}T23:59`}
      // With large text, a narrow window would clip the time.
      inputClassName={mergeClassNames('text-[length:min(1rem,5vw)]', inputClassName)}
      {...fieldProps}
    />
  );
}

export function LocalDateField(fieldProps: ComponentProps<typeof TextField>): ReactElement {
  return <TextField type="date" max={MAX_LOCAL_DATE} {...fieldProps} />;
}

/** The value of LocalDateField for the day of `instant` in `timeZone`. */
export function formatLocalDateValue(
  instant: Instant | null | undefined,
  timeZone: string,
): string {
  return instant ? formatLocalTime(instant, timeZone).replace(/T.*/, '') : '';
}
