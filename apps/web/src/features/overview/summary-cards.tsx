import { Card } from '@foyer/web-ui/card';
import { IconCircle } from '@foyer/web-ui/icon-circle';
import Link from 'next/link';
import type { ReactElement } from 'react';
import { listSummaries } from './summaries';
import type { CommunityStatus } from './use-community-status';

export function SummaryCards({ status }: { status: CommunityStatus }): ReactElement {
  return (
    <div className="grid gap-4 md:grid-cols-3">
      {listSummaries(status).map(({ title, href, value, detail, icon, tone }) => (
        <Card
          key={title}
          variant="panel"
          role="group"
          aria-label={title}
          className="relative grid grid-cols-[minmax(0,1fr)_auto] content-start gap-x-3 gap-y-1 hover:border-accent"
        >
          <div className="space-y-1">
            <h2 className="font-semibold text-sm">
              <Link href={href} className="after:absolute after:inset-0">
                {title}
              </Link>
            </h2>
            <p className="font-bold text-3xl tracking-tight">{value}</p>
          </div>
          <IconCircle icon={icon} tone={tone} />
          <p className="col-span-full text-sm text-text-muted">{detail}</p>
        </Card>
      ))}
    </div>
  );
}
