import type { ComponentProps, ReactElement } from 'react';
import { mergeClassNames } from './class-names';
import { CONTROL_CLASSES, Field, type FieldOptions } from './field';

interface TextFieldProps extends Omit<ComponentProps<'input'>, 'id'>, FieldOptions {
  inputClassName?: string;
}

export function TextField({
  label,
  hint,
  error,
  isLabelHidden,
  className,
  inputClassName,
  ...inputProps
}: TextFieldProps): ReactElement {
  return (
    <Field {...{ label, hint, error, isLabelHidden, className }}>
      {(controlProps) => (
        <input
          className={mergeClassNames(CONTROL_CLASSES, inputClassName)}
          {...controlProps}
          {...inputProps}
        />
      )}
    </Field>
  );
}
