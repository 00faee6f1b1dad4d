import type { ComponentProps, ReactElement } from 'react';
import { mergeClassNames } from './class-names';
import { CONTROL_CLASSES, Field, type FieldOptions } from './field';

interface TextAreaProps extends Omit<ComponentProps<'textarea'>, 'id'>, FieldOptions {}

export function TextArea({
  label,
  hint,
  error,
  isLabelHidden,
  className,
  ...textAreaProps
}: TextAreaProps): ReactElement {
  return (
    <Field {...{ label, hint, error, isLabelHidden, className }}>
      {(controlProps) => (
        <textarea
          rows={4}
          className={mergeClassNames(CONTROL_CLASSES, 'py-2.5')}
          {...controlProps}
          {...textAreaProps}
        />
      )}
    </Field>
  );
}
