import { MARK } from '@foyer/design-tokens';
import type { ReactElement } from 'react';

/** Matches the app icon, so it keeps the light scheme's colours in dark mode. */
export function FoyerMark({ size = 40 }: { size?: number }): ReactElement {
  return (
    <svg
      aria-hidden="true"
      data-theme="light"
      width={size}
      height={size}
      viewBox={MARK.viewBox}
      className="shrink-0"
    >
      <rect width="100%" height="100%" rx={MARK.cornerRadius} className="fill-accent" />
      <path d={MARK.path} className="fill-on-accent" />
    </svg>
  );
}

export function FoyerLogo(): ReactElement {
  return (
    <span className="inline-flex items-center gap-2.5 font-bold text-xl tracking-tight">
      <FoyerMark size={36} />
      Foyer
    </span>
  );
}
