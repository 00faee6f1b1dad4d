import type { ComponentProps, ReactElement } from 'react';

interface CheckboxProps extends Omit<ComponentProps<'input'>, 'type' | 'className'> {
  label: string;
}

export function Checkbox({ label, ...inputProps }: CheckboxProps): ReactElement {
  return (
    <label className="flex min-h-11 w-fit cursor-pointer items-center gap-3 text-sm">
      <input type="checkbox" className="size-5 shrink-0 accent-accent" {...inputProps} />
      <span className="min-w-0">{label}</span>
    </label>
  );
}
