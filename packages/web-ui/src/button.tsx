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
  disabled,
  type = 'button',
  className,
  children,
  ...buttonProps
}: ButtonProps): ReactElement {
  return (
    <button
      type={type}
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      className={mergeClassNames(getButtonClasses({ variant, size }), className)}
      {...buttonProps}
    >
      {isLoading ? <Spinner /> : icon}
      {children}
    </button>
  );
}
