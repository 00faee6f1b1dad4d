import { ChevronDown } from 'lucide-react';
import type { ComponentProps, ReactElement } from 'react';
import { mergeClassNames } from './class-names';
import { CONTROL_CLASSES, Field, type FieldOptions } from './field';

export interface SelectOption {
  value: string;
  label: string;
}

interface SelectProps extends Omit<ComponentProps<'select'>, 'id' | 'children'>, FieldOptions {
  options: readonly SelectOption[];
}

export function Select({
  label,
  hint,
  error,
  isLabelHidden,
  className,
  options,
  ...selectProps
}: SelectProps): ReactElement {
  return (
    <Field {...{ label, hint, error, isLabelHidden, className }}>
      {(controlProps) => (
        <div className="relative">
          <select
            className={mergeClassNames(CONTROL_CLASSES, 'appearance-none truncate pr-10')}
            {...controlProps}
            {...selectProps}
          >
            {options.map((option) => (
              <option key={option.value} value={option.value}>
                {option.label}
              </option>
            ))}
          </select>
          <ChevronDown
            aria-hidden
            className="pointer-events-none absolute inset-y-0 my-auto right-3.5 size-4 text-text-muted"
          />
        </div>
      )}
    </Field>
  );
}
