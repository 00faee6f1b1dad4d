import { type ComponentProps, type ReactElement, useId } from 'react';
import { mergeClassNames } from './class-names';

interface TextFieldProps extends Omit<ComponentProps<'input'>, 'id'> {
  label: string;
  hint?: string;
  /** Replaces `hint` while it is set. */
  error?: string;
  /** Keeps `label` for screen readers only, as in a search box. */
  isLabelHidden?: boolean;
  /** Applies to the input element; `className` applies to the whole field. */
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
  const inputId = useId();
  const messageId = useId();
  const message = error || hint;
  return (
    <div className={mergeClassNames('flex flex-col gap-2 text-left text-sm', className)}>
      <label htmlFor={inputId} className={isLabelHidden ? 'sr-only' : 'font-semibold'}>
        {label}
      </label>
      <input
        id={inputId}
        aria-invalid={Boolean(error)}
        aria-describedby={message ? messageId : undefined}
        className={mergeClassNames(
          'min-h-11 w-full rounded-panel border border-border-strong bg-surface px-4 text-base text-text placeholder:text-text-muted',
          'focus-visible:-outline-offset-1 disabled:bg-surface-muted aria-invalid:border-danger aria-invalid:outline-danger',
          inputClassName,
        )}
        {...inputProps}
      />
      {message && (
        <p
          id={messageId}
          role={error ? 'alert' : undefined}
          className={error ? 'text-danger' : 'text-text-muted'}
        >
          {message}
        </p>
      )}
    </div>
  );
}
