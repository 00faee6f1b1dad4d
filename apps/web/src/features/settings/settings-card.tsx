import { Card } from '@foyer/web-ui/card';
import type { ReactElement, ReactNode } from 'react';

interface SettingsCardProps {
  title: string;
  description: string;
  children: ReactNode;
}

export function SettingsCard({ title, description, children }: SettingsCardProps): ReactElement {
  return (
    <Card variant="panel" className="grid grid-cols-1 gap-x-10 gap-y-5 md:grid-cols-3 md:p-6">
      <div className="space-y-1">
        <h2 className="font-bold text-xl tracking-tight">{title}</h2>
        <p className="text-pretty text-sm text-text-muted">{description}</p>
      </div>
      <div className="self-center md:col-span-2">{children}</div>
    </Card>
  );
}
