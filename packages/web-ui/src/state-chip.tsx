import type { Tone } from '@foyer/design-tokens';
import type { ComponentProps, ReactElement } from 'react';
import { mergeClassNames } from './class-names';
import { TONE_CLASSES } from './tone-classes';

interface StateChipProps extends ComponentProps<'span'> {
  tone?: Tone;
}

export function StateChip({
  tone = 'neutral',
  className,
  ...spanProps
}: StateChipProps): ReactElement {
  return (
    <span
      className={mergeClassNames(
        'inline-flex w-fit shrink-0 items-center gap-1 whitespace-nowrap rounded-full px-3 py-1 font-semibold text-xs [&_svg]:size-3.5',
        TONE_CLASSES[tone],
        className,
      )}
      {...spanProps}
    />
  );
}
