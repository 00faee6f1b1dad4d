import type { ReactElement, ReactNode } from 'react';

interface PageHeaderProps {
  title: string;
  description?: ReactNode;
  /** The main action comes last. */
  actions?: ReactNode;
}

export function PageHeader({ title, description, actions }: PageHeaderProps): ReactElement {
  return (
    <div className="flex flex-wrap items-start justify-between gap-4 print:hidden">
      <div className="min-w-0 flex-1 basis-72 space-y-1">
        <h1 className="font-bold text-3xl tracking-tight">{title}</h1>
        {description && <p className="text-sm text-text-muted">{description}</p>}
      </div>
      {actions && <div className="flex flex-wrap gap-3 max-sm:w-full max-sm:*:grow">{actions}</div>}
    </div>
  );
}
