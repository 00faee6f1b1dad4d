import type { ComponentProps, ReactElement } from 'react';
import { mergeClassNames } from './class-names';

interface CardProps extends ComponentProps<'div'> {
  /** `panel` has the portal's tighter corners. */
  variant?: 'card' | 'panel';
}

export function Card({ variant = 'card', className, ...divProps }: CardProps): ReactElement {
  const radiusClass = variant === 'panel' ? 'rounded-panel' : 'rounded-card';
  return (
    <div
      className={mergeClassNames('border bg-surface p-5 shadow-card', radiusClass, className)}
      {...divProps}
    />
  );
}
