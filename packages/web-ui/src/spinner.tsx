import { LoaderCircle } from 'lucide-react';
import type { ReactElement } from 'react';
import { mergeClassNames } from './class-names';

/** Hidden from screen readers: adjacent text or `aria-busy` must state what is loading. */
export function Spinner({ className }: { className?: string }): ReactElement {
  return (
    <LoaderCircle
      aria-hidden
      className={mergeClassNames('size-5 motion-safe:animate-spin', className)}
    />
  );
}
