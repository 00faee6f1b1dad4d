import type { VariantProps } from 'class-variance-authority';
import type { ComponentProps, MouseEvent, ReactElement, ReactNode } from 'react';
import { getButtonClasses } from './button-classes';
import { mergeClassNames } from './class-names';
import { Spinner } from './spinner';

interface ButtonProps extends ComponentProps<'button'>, VariantProps<typeof getButtonClasses> {
  icon?: ReactNode;
  /** Set on a button that sends a request. While true, it shows a spinner and ignores clicks. */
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
  function handleClick(event: MouseEvent<HTMLButtonElement>): void {
    // The second click of a double click can precede the render that sets isLoading.
    const isRepeatedRequest = isLoading !== undefined && event.detail > 1;
    if (isLoading || isRepeatedRequest) event.preventDefault();
    else onClick?.(event);
  }

  return (
    <button
      type={type}
      // Unlike `disabled`, this keeps the keyboard focus on the button while its action runs.
      aria-disabled={isLoading}
      onClick={handleClick}
      aria-busy={isLoading}
      className={mergeClassNames(getButtonClasses({ variant, size }), className)}
      {...buttonProps}
    >
      {isLoading ? <Spinner /> : icon}
      {children}
    </button>
  );
}
