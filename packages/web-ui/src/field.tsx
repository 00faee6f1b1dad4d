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

interface FieldMessageProps extends Pick<FieldOptions, 'hint' | 'error'> {
  id?: string;
}

export function FieldMessage({ id, hint, error }: FieldMessageProps): ReactElement | null {
  if (!error && !hint) return null;
  return (
    <p
      id={id}
      role={error ? 'alert' : undefined}
      className={error ? 'text-danger text-sm' : 'text-sm text-text-muted'}
    >
      {error || hint}
    </p>
  );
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

  return (
    <div className={mergeClassNames('flex min-w-0 flex-col gap-2 text-left text-sm', className)}>
      <label htmlFor={controlId} className={isLabelHidden ? 'sr-only' : 'font-semibold'}>
        {label}
      </label>
      {children({
        id: controlId,
        'aria-invalid': Boolean(error),
        'aria-describedby': error || hint ? messageId : undefined,
      })}
      <FieldMessage id={messageId} hint={hint} error={error} />
    </div>
  );
}
