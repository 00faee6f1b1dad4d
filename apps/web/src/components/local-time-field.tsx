import { mergeClassNames } from '@foyer/web-ui/class-names';
import { TextField } from '@foyer/web-ui/text-field';
import type { ComponentProps, ReactElement } from 'react';

/** Without a maximum, Chromium accepts six digits for the year before it moves to the hour. */
const MAX_LOCAL_TIME = '2999-12-31T23:59';

/** Read its value with createLocalTimeSchema, which applies the community's time zone. */
export function LocalTimeField({
  inputClassName,
  ...fieldProps
}: ComponentProps<typeof TextField>): ReactElement {
  return (
    <TextField
      type="datetime-local"
      max={MAX_LOCAL_TIME}
      // With large text, a narrow window would clip the time.
      inputClassName={mergeClassNames('text-[length:min(1rem,5vw)]', inputClassName)}
      {...fieldProps}
    />
  );
}
