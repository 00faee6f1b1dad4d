import type { ReactElement } from 'react';
import { mergeClassNames } from './class-names';

export function Skeleton({ className }: { className?: string }): ReactElement {
  return (
    <div
      aria-hidden
      className={mergeClassNames(
        'h-4 rounded-small bg-border motion-safe:animate-pulse',
        className,
      )}
    />
  );
}
