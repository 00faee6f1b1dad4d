import { type ReactElement, useId } from 'react';
import { Checkbox } from './checkbox';
import { FieldMessage, type FieldOptions } from './field';
import type { SelectOption } from './select';

interface CheckboxGroupProps extends Omit<FieldOptions, 'className'> {
  options: readonly SelectOption[];
  /** The values of the checked options. */
  value: readonly string[];
  /** Sets short options side by side. */
  isInline?: boolean;
  onChange: (value: string[]) => void;
}

export function CheckboxGroup({
  label,
  hint,
  error,
  isLabelHidden,
  options,
  value,
  isInline,
  onChange,
}: CheckboxGroupProps): ReactElement {
  const messageId = useId();

  function setOptionChecked(optionValue: string, isChecked: boolean): void {
    const otherValues = value.filter((checkedValue) => checkedValue !== optionValue);
    onChange(isChecked ? [...otherValues, optionValue] : otherValues);
  }

  return (
    <fieldset aria-describedby={error || hint ? messageId : undefined} className="min-w-0">
      <legend className={isLabelHidden ? 'sr-only' : 'mb-1 font-semibold text-sm'}>{label}</legend>
      <div className={isInline ? 'flex flex-wrap gap-x-5' : undefined}>
        {options.map((option) => (
          <Checkbox
            key={option.value}
            label={option.label}
            checked={value.includes(option.value)}
            onChange={({ target }) => setOptionChecked(option.value, target.checked)}
          />
        ))}
      </div>
      <FieldMessage id={messageId} hint={hint} error={error} />
    </fieldset>
  );
}
