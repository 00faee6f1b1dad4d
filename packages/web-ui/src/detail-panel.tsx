import type { ReactElement, ReactNode } from 'react';
import { Dialog, type DialogProps } from './dialog';

/** Shows the selected row of a table at the right edge of the window. */
export function DetailPanel(props: Omit<DialogProps, 'placement' | 'role'>): ReactElement {
  return <Dialog placement="right" {...props} />;
}

interface DetailSectionProps {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

export function DetailSection({ title, action, children }: DetailSectionProps): ReactElement {
  return (
    <section className="space-y-3 border-t pt-5 text-sm">
      <div className="flex flex-wrap items-center justify-between gap-3">
        <h3 className="font-bold text-base">{title}</h3>
        {action}
      </div>
      {children}
    </section>
  );
}

interface DetailListProps {
  items: { label: string; value: ReactNode }[];
}

export function DetailList({ items }: DetailListProps): ReactElement {
  return (
    <dl className="space-y-3 text-sm">
      {items.map(({ label, value }) => (
        <div key={label} className="flex flex-wrap items-baseline gap-x-4">
          <dt className="w-[8.5em] shrink-0 text-text-muted">{label}</dt>
          <dd className="min-w-0 flex-1 basis-[10em]">{value}</dd>
        </div>
      ))}
    </dl>
  );
}
