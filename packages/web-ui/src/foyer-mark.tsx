import { MARK } from '@foyer/design-tokens';
import type { ReactElement } from 'react';

/** Matches the app icon, so it keeps the light scheme's colours in dark mode. */
export function FoyerMark({ className }: { className: string }): ReactElement {
  return (
    <svg
      aria-hidden="true"
      data-theme="light"
      viewBox={MARK.viewBox}
      className={`shrink-0 ${className}`}
    >
      <rect width="100%" height="100%" rx={MARK.cornerRadius} className="fill-accent" />
      <path d={MARK.path} className="fill-on-accent" />
    </svg>
  );
}

export function FoyerLogo(): ReactElement {
  return (
    <span className="inline-flex shrink-0 items-center gap-2.5 font-bold text-xl tracking-tight">
      <FoyerMark className="size-9" />
      Foyer
    </span>
  );
}
