import { RADII } from '@foyer/design-tokens';
import { type ClassValue, clsx } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';

const mergeTailwindClasses = extendTailwindMerge({
  extend: { theme: { radius: Object.keys(RADII), shadow: ['card'] } },
});

/** Joins class names. Of two Tailwind classes that conflict, the later one is kept. */
export function mergeClassNames(...classNames: ClassValue[]): string {
  return mergeTailwindClasses(clsx(classNames));
}
