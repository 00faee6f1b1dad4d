import type { Tone } from '@foyer/design-tokens';
import type { LucideIcon } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { Card } from './card';
import { IconCircle } from './icon-circle';

export interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  action?: ReactNode;
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <div className="flex flex-col items-center gap-4 px-6 py-12 text-center">
      <IconCircle icon={icon} tone={tone} className="size-14" />
      <div role="status" className="w-full max-w-sm space-y-1">
        <p className="font-bold">{title}</p>
        <p className="text-pretty text-sm text-text-muted">{message}</p>
      </div>
      {action}
    </div>
  );
}

/** An EmptyState in place of a table or a list. */
export function EmptyCard(props: EmptyStateProps): ReactElement {
  return (
    <Card variant="panel" className="p-0">
      <EmptyState {...props} />
    </Card>
  );
}
