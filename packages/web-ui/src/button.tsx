import type { VariantProps } from 'class-variance-authority';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { getButtonClasses } from './button-classes';
import { mergeClassNames } from './class-names';
import { Spinner } from './spinner';

interface ButtonProps extends ComponentProps<'button'>, VariantProps<typeof getButtonClasses> {
  icon?: ReactNode;
  /** Replaces `icon` with a spinner and ignores clicks. */
  isLoading?: boolean;
}

export function Button({
  variant,
  size,
  icon,
  isLoading,
  onClick,
  type = 'button',
  className,
  children,
  ...buttonProps
}: ButtonProps): ReactElement {
  return (
    <button
      type={type}
      // Unlike `disabled`, this keeps the keyboard focus on the button while its action runs.
      aria-disabled={isLoading}
      onClick={isLoading ? (event) => event.preventDefault() : onClick}
      aria-busy={isLoading}
      className={mergeClassNames(getButtonClasses({ variant, size }), className)}
      {...buttonProps}
    >
      {isLoading ? <Spinner /> : icon}
      {children}
    </button>
  );
}
