import { type ComponentProps, type ReactElement, useId } from 'react';
import { FieldMessage } from './field';

export interface RadioOption {
  value: string;
  label: string;
  description?: string;
}

interface RadioGroupProps extends Omit<ComponentProps<'input'>, 'type' | 'className' | 'value'> {
  label: string;
  options: readonly RadioOption[];
  error?: string;
}

/** `inputProps` go to every radio button, as react-hook-form's `register` expects. */
export function RadioGroup({
  label,
  options,
  error,
  ...inputProps
}: RadioGroupProps): ReactElement {
  const errorId = useId();
  return (
    <fieldset aria-describedby={error ? errorId : undefined} className="min-w-0 space-y-2 text-sm">
      <legend className="font-semibold">{label}</legend>
      <FieldMessage id={errorId} error={error} />
      {options.map((option) => (
        <label
          key={option.value}
          className="flex min-h-11 cursor-pointer items-center gap-3 rounded-panel border px-3 py-2 has-checked:border-accent"
        >
          <input
            type="radio"
            value={option.value}
            className="size-5 shrink-0 accent-accent"
            {...inputProps}
          />
          <span className="min-w-0">
            <span className="block font-semibold">{option.label}</span>
            {option.description && <span className="text-text-muted">{option.description}</span>}
          </span>
        </label>
      ))}
    </fieldset>
  );
}
