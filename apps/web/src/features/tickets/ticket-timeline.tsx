import { getTimelineEntryTitle } from '@foyer/contracts/ticket-text';
import type { TicketTimelineEntry } from '@foyer/contracts/tickets';
import { formatDateTime } from '@foyer/contracts/time-format';
import type { ReactElement } from 'react';
import { useCommunity } from '../portal/community-context';
import { PersonLink } from '../portal/portal-link';
import { PhotoLinks } from './ticket-photos';

export function TicketTimeline({ entries }: { entries: TicketTimelineEntry[] }): ReactElement {
  const { timezone } = useCommunity();
  return (
    <ol className="space-y-4 border-l-2 pl-4">
      {entries.map((entry) => (
        <li key={entry.id} className="space-y-1.5">
          <p>
            <span className="font-semibold">{getTimelineEntryTitle(entry, entries)}</span>
            <span className="text-text-muted">
              {' · '}
              <PersonLink id={entry.authorMembershipId} name={entry.authorName} />
              {` · ${formatDateTime(entry.at, timezone)}`}
            </span>
          </p>
          {entry.body && (
            <p
              className={`wrap-anywhere whitespace-pre-wrap rounded-panel p-3 ${entry.isInternal ? 'bg-warning-subtle' : 'bg-surface-muted'}`}
            >
              {entry.body}
            </p>
          )}
          <PhotoLinks photos={entry.photos} />
        </li>
      ))}
    </ol>
  );
}
