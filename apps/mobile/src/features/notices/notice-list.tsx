import { useNotices } from '@foyer/api-client/notices';
import { type EmptyStateProps, PagedList, type ScreenHeaderProps } from '@foyer/mobile-ui';
import type { ReactElement, ReactNode } from 'react';
import { useCurrentMembership } from '../memberships/current-membership';
import { NoticeCard } from './notice-card';

export type NoticeSection = 'notices' | 'upcoming_events';

const EMPTY_STATES: Record<NoticeSection, EmptyStateProps> = {
  notices: {
    icon: 'megaphone-outline',
    title: 'No notices yet',
    message: 'News and planned maintenance will appear here.',
  },
  upcoming_events: {
    icon: 'calendar-outline',
    title: 'No upcoming events',
    message: 'The next get-together will appear here.',
  },
};

interface NoticeListProps {
  section: NoticeSection;
  tabHeader: ScreenHeaderProps;
  header: ReactNode;
  emptyAction?: EmptyStateProps['action'];
}

export function NoticeList({
  section,
  emptyAction,
  ...headerProps
}: NoticeListProps): ReactElement {
  const notices = useNotices(useCurrentMembership().communityId, section);
  return (
    <PagedList
      {...headerProps}
      query={notices}
      renderItem={(notice) => (
        <NoticeCard notice={notice} isKindHidden={section === 'upcoming_events'} />
      )}
      empty={{ ...EMPTY_STATES[section], action: emptyAction }}
    />
  );
}
