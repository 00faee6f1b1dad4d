import type { ReactElement, ReactNode } from 'react';

interface PageSectionProps {
  title: string;
  children: ReactNode;
}

export function PageSection({ title, children }: PageSectionProps): ReactElement {
  return (
    <section className="flex flex-col gap-3">
      <h2 className="font-bold text-xl tracking-tight">{title}</h2>
      {children}
    </section>
  );
}
