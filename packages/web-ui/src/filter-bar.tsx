import type { ReactElement, ReactNode } from 'react';

export function FilterBar({ children }: { children: ReactNode }): ReactElement {
  return (
    <search
      aria-label="Filters"
      className="flex flex-wrap items-end gap-3 *:max-w-full max-sm:*:grow print:hidden"
    >
      {children}
    </search>
  );
}
