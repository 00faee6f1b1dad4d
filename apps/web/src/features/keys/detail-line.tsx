import type { LucideIcon } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';

interface DetailLineProps {
  icon: LucideIcon;
  children: ReactNode;
}

export function DetailLine({ icon: Icon, children }: DetailLineProps): ReactElement {
  return (
    <li className="flex gap-2.5">
      <Icon aria-hidden className="h-lh w-4.5 shrink-0 text-text-muted" />
      <span className="min-w-0">{children}</span>
    </li>
  );
}
