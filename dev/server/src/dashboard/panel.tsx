import { format } from 'date-fns/format';
import type { ReactElement, ReactNode } from 'react';

interface PanelProps {
  /** refresh.js finds the panel by it. */
  id: string;
  title: string;
  emptyText?: string;
  children: ReactElement[];
}

interface RowProps {
  title: string;
  detail: string;
  children?: ReactNode;
}

export function formatTime(time: Date): string {
  return format(time, 'h:mm:ss a');
}

export function Panel({ id, title, emptyText, children }: PanelProps): ReactElement {
  return (
    <section id={id}>
      <h2>{title}</h2>
      {children.length > 0 ? (
        <ul className="card">{children}</ul>
      ) : (
        <p className="card empty">{emptyText}</p>
      )}
    </section>
  );
}

export function Row({ title, detail, children }: RowProps): ReactElement {
  return (
    <li className="row">
      <div>
        <strong>{title}</strong>
        <span className="detail">{detail}</span>
      </div>
      {children}
    </li>
  );
}
