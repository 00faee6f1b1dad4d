import { type ReactElement, type ReactNode, useId } from 'react';
import { mergeClassNames } from './class-names';

export const CONTROL_CLASSES = [
  'min-h-11 w-full rounded-panel border border-border-strong bg-surface px-4 text-base text-text placeholder:text-text-muted',
  'focus-visible:-outline-offset-1 disabled:bg-surface-muted aria-invalid:border-danger aria-invalid:outline-danger',
];

export interface FieldOptions {
  label: string;
  hint?: string;
  /** Replaces `hint` while it is set. */
  error?: string;
  /** Keeps `label` for screen readers only, as in a search box. */
  isLabelHidden?: boolean;
  /** Applies to the whole field, not to its control. */
  className?: string;
}

interface ControlProps {
  id: string;
  'aria-invalid': boolean;
  'aria-describedby': string | undefined;
}

interface FieldProps extends FieldOptions {
  children: (controlProps: ControlProps) => ReactNode;
}

/** Lays out a label, a control and a message, and associates them for screen readers. */
export function Field({
  label,
  hint,
  error,
  isLabelHidden,
  className,
  children,
}: FieldProps): ReactElement {
  const controlId = useId();
  const messageId = useId();
  const message = error || hint;
  return (
    <div className={mergeClassNames('flex min-w-0 flex-col gap-2 text-left text-sm', className)}>
      <label htmlFor={controlId} className={isLabelHidden ? 'sr-only' : 'font-semibold'}>
        {label}
      </label>
      {children({
        id: controlId,
        'aria-invalid': Boolean(error),
        'aria-describedby': message ? messageId : undefined,
      })}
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
