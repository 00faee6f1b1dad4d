import { useNotices } from '@foyer/api-client/notices';
import { Button, type ButtonAction, type IconName, PagedList } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';
import type { SegmentLayout } from '../../navigation/segmented-tab-screen';
import { useCurrentMembership } from '../memberships/current-membership';
import { NoticeCard } from './notice-card';

type NoticeSection = 'notices' | 'upcoming_events';

const EMPTY_STATES: Record<NoticeSection, { icon: IconName; title: string; message: string }> = {
  notices: {
    icon: 'megaphone-outline',
    title: /* i18n */ 'No notices yet',
    message: /* i18n */ 'News and planned maintenance will appear here.',
  },
  upcoming_events: {
    icon: 'calendar-outline',
    title: /* i18n */ 'No upcoming events',
    message: /* i18n */ 'The next get-together will appear here.',
  },
};

interface NoticeListProps extends SegmentLayout {
  section: NoticeSection;
  /** Set for staff who may post. */
  createAction?: ButtonAction;
}

export function NoticeList({
  section,
  createAction,
  tabHeader,
  header,
}: NoticeListProps): ReactElement {
  const { i18n } = useLingui();
  const notices = useNotices(useCurrentMembership().communityId, section);
  const { icon, title, message } = EMPTY_STATES[section];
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
        icon,
        title: i18n.t(title),
        message: i18n.t(message),
        action: createAction && { ...createAction, label: 'Write a post' },
      }}
    />
  );
}
