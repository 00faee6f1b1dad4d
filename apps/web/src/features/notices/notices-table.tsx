import { useManagedNotices } from '@foyer/api-client/notices';
import { describeAudience } from '@foyer/contracts/notice-text';
import type { Notice, NoticeKind } from '@foyer/contracts/notices';
import { formatDateTime } from '@foyer/contracts/time-format';
import type { EmptyStateProps } from '@foyer/web-ui/empty-state';
import type { TableColumn } from '@foyer/web-ui/table';
import { CalendarDays, Hammer, type LucideIcon, Megaphone, SearchX } from 'lucide-react';
import type { ReactElement } from 'react';
import { QueryTable } from '../../components/query-table';
import { setSearchParam } from '../../components/search-params';
import { formatCount } from '../../components/text-format';
import { PictureThumbnail } from '../photos/picture';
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

interface NoticesTableProps {
  section: 'notices' | 'upcoming_events';
  search: string | undefined;
}

export function NoticesTable({ section, search }: NoticesTableProps): ReactElement {
  const { id: communityId, timezone } = useCommunity();
  const query = useManagedNotices(communityId, { section, search });
  const isEventList = section === 'upcoming_events';
  const emptyList = isEventList ? NO_EVENTS : NO_NOTICES;

  const columns: TableColumn<Notice>[] = [
    {
      header: 'Post',
      stackedAs: 'title',
      className: 'w-1/3',
      renderCell: ({ picture, kind, title }) => (
        <span className="flex items-center gap-3">
          <PictureThumbnail picture={picture} icon={ICON_BY_KIND[kind]} />
          {title}
        </span>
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
    <QueryTable
      label={isEventList ? 'Events' : 'Notices'}
      query={query}
      columns={columns}
      totalLabel={formatCount(query.totalCount, isEventList ? 'upcoming event' : 'post')}
      empty={search ? NO_MATCHES : emptyList}
      onRowSelect={({ id }) => setSearchParam('post', id)}
    />
  );
}
