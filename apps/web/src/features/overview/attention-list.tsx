import { Button } from '@foyer/web-ui/button';
import { IconCircle } from '@foyer/web-ui/icon-circle';
import { Check, ChevronRight } from 'lucide-react';
import Link from 'next/link';
import { type ReactElement, useState } from 'react';
import { addCommunityToHref } from '../portal/portal-hrefs';
import { listAttentionItems } from './attention-items';
import type { CommunityStatus } from './use-community-status';

const COLLAPSED_ITEM_COUNT = 7;

export function AttentionList({ status }: { status: CommunityStatus }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const items = listAttentionItems(status);
  const visibleItems = isExpanded ? items : items.slice(0, COLLAPSED_ITEM_COUNT);

  if (items.length === 0) {
    return (
      <p className="flex items-center gap-3 px-5 py-3 text-sm">
        <IconCircle icon={Check} tone="success" className="size-9" />
        Nothing needs attention right now.
      </p>
    );
  }
  return (
    <>
      <ul aria-label="Needs attention" className="divide-y">
        {visibleItems.map(({ id, icon, tone, title, detail, href }) => (
          <li key={id}>
            <Link
              href={addCommunityToHref(href, status.community.id)}
              prefetch={false}
              className="flex items-center gap-3 px-5 py-3 text-sm hover:bg-background focus-visible:-outline-offset-2"
            >
              <IconCircle icon={icon} tone={tone} className="size-9" />
              <div className="wrap-anywhere min-w-0 flex-1">
                <p className="font-semibold">{title}</p>
                <p className="text-text-muted">{detail}</p>
              </div>
              <ChevronRight aria-hidden className="size-4 shrink-0 text-text-muted" />
            </Link>
          </li>
        ))}
      </ul>
      {visibleItems.length < items.length && (
        <div className="flex justify-center border-t p-2">
          <Button variant="ghost" onClick={() => setIsExpanded(true)}>
            Show all {items.length}
          </Button>
        </div>
      )}
    </>
  );
}
