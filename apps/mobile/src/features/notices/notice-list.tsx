import { useNotices } from '@foyer/api-client/notices';
import { Button, type ButtonAction, type EmptyStateProps, PagedList } from '@foyer/mobile-ui';
import type { ReactElement } from 'react';
import type { SegmentLayout } from '../../navigation/segmented-tab-screen';
import { useCurrentMembership } from '../memberships/current-membership';
import { NoticeCard } from './notice-card';

type NoticeSection = 'notices' | 'upcoming_events';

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

interface NoticeListProps extends SegmentLayout {
  section: NoticeSection;
  /** Given to managers only. */
  createAction?: ButtonAction;
}

export function NoticeList({
  section,
  createAction,
  tabHeader,
  header,
}: NoticeListProps): ReactElement {
  const notices = useNotices(useCurrentMembership().communityId, section);
  const action = createAction && <Button size="small" {...createAction} />;
  return (
    <PagedList
      tabHeader={{ ...tabHeader, action }}
      header={header}
      query={notices}
      renderItem={(notice) => (
        <NoticeCard notice={notice} isKindHidden={section === 'upcoming_events'} />
      )}
      empty={{
        ...EMPTY_STATES[section],
        action: createAction && { ...createAction, label: 'Write a post' },
      }}
    />
  );
}
