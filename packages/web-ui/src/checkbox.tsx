import type { ComponentProps, ReactElement } from 'react';
import { mergeClassNames } from './class-names';

interface CheckboxProps extends Omit<ComponentProps<'input'>, 'type'> {
  label: string;
  isLabelHidden?: boolean;
}

export function Checkbox({
  label,
  isLabelHidden,
  className,
  ...inputProps
}: CheckboxProps): ReactElement {
  return (
    <label
      className={mergeClassNames(
        'relative flex min-h-11 w-fit min-w-11 cursor-pointer items-center gap-3 text-sm',
        className,
      )}
    >
      <input type="checkbox" className="size-5 shrink-0 accent-accent" {...inputProps} />
      <span className={isLabelHidden ? 'sr-only' : undefined}>{label}</span>
    </label>
  );
}
