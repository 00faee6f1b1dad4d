import { useDeleteNotices, useManagedNotices } from '@foyer/api-client/notices';
import { describeAudience } from '@foyer/contracts/notice-text';
import type { ManagedNoticeQuery, Notice, NoticeKind } from '@foyer/contracts/notices';
import { isUpcomingEvent } from '@foyer/contracts/notices';
import { formatDateTime } from '@foyer/contracts/time-format';
import type { EmptyStateProps } from '@foyer/web-ui/empty-state';
import type { TableColumn } from '@foyer/web-ui/table';
import { CalendarDays, Hammer, type LucideIcon, Megaphone, SearchX } from 'lucide-react';
import type { ReactElement } from 'react';
import { BulkActionBar, useRowSelection } from '../../components/bulk-actions';
import { ConfirmedActionButton } from '../../components/confirmed-action-button';
import { QueryTable } from '../../components/query-table';
import { setSearchParam } from '../../components/search-params';
import { formatCount } from '../../components/text-format';
import { PictureTitle } from '../photos/picture';
import { useCommunity } from '../portal/community-context';
import { NoticeChip } from './notice-chip';

const ICON_BY_KIND: Record<NoticeKind, LucideIcon> = {
  general: Megaphone,
  maintenance: Hammer,
  event: CalendarDays,
};

const NO_MATCHES: EmptyStateProps = {
  icon: SearchX,
  title: 'No matching posts',
  message: 'Try other words. Past events are under Notices.',
};
const NO_NOTICES: EmptyStateProps = {
  icon: Megaphone,
  title: 'No notices yet',
  message: 'Choose New post to tell residents about news or planned maintenance.',
};
const NO_EVENTS: EmptyStateProps = {
  icon: CalendarDays,
  title: 'No upcoming events',
  message: 'Choose New post to invite residents to a get-together.',
};

function BulkDeleteButton({ notices }: { notices: readonly Notice[] }): ReactElement {
  const deleteNotices = useDeleteNotices(useCommunity().id);
  const countLabel = formatCount(notices.length, 'post');
  const hasUpcomingEvent = notices.some((notice) => isUpcomingEvent(notice, new Date()));
  return (
    <ConfirmedActionButton
      label="Delete"
      buttonProps={{ variant: 'danger' }}
      title={`Delete ${countLabel}?`}
      description={
        hasUpcomingEvent
          ? 'Each disappears from Community, and residents are told that the event is cancelled.'
          : 'Each disappears from Community.'
      }
      successMessage={`${countLabel} deleted`}
      onConfirm={() => deleteNotices.mutateAsync(notices.map(({ id }) => id))}
    />
  );
}

interface NoticesTableProps {
  section: 'notices' | 'upcoming_events';
  filter: Pick<ManagedNoticeQuery, 'search' | 'sort'>;
}

export function NoticesTable({ section, filter }: NoticesTableProps): ReactElement {
  const { id: communityId, timezone } = useCommunity();
  const query = useManagedNotices(communityId, { section, ...filter });
  const selection = useRowSelection(query.data ?? [], ({ title }) => title);
  const isEventList = section === 'upcoming_events';
  const emptyList = isEventList ? NO_EVENTS : NO_NOTICES;

  const columns: TableColumn<Notice>[] = [
    {
      header: 'Post',
      stackedAs: 'title',
      className: 'w-1/3',
      renderCell: ({ picture, kind, title }) => (
        <PictureTitle picture={picture} icon={ICON_BY_KIND[kind]} title={title} />
      ),
    },
    isEventList
      ? {
          header: 'Starts',
          renderCell: ({ startsAt }) => startsAt && formatDateTime(startsAt, timezone),
        }
      : { header: 'Posted', renderCell: ({ createdAt }) => formatDateTime(createdAt, timezone) },
    { header: 'For', renderCell: describeAudience },
    {
      header: 'Reach',
      renderCell: ({ pushSent }) => (pushSent ? 'Sent to all' : 'Not sent to all'),
    },
    {
      header: 'Kind',
      stackedAs: 'status',
      className: 'w-32',
      renderCell: (notice) => <NoticeChip notice={notice} />,
    },
  ];

  return (
    <>
      <QueryTable
        label={isEventList ? 'Events' : 'Notices'}
        query={query}
        columns={columns}
        totalLabel={formatCount(query.totalCount, isEventList ? 'upcoming event' : 'post')}
        selection={selection}
        empty={filter.search ? NO_MATCHES : emptyList}
        onRowSelect={({ id }) => setSearchParam('post', id)}
      />
      <BulkActionBar selection={selection}>
        <BulkDeleteButton notices={selection.checkedRows} />
      </BulkActionBar>
    </>
  );
}
