import { useHomeSummary } from '@foyer/api-client/home';
import { SectionHeader } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import {
  useActiveView,
  useCurrentMembership,
  useHasStaffPermission,
} from '../memberships/current-membership';
import { NoticeCard } from './notice-card';

export function LatestNoticeSection(): ReactElement | null {
  const { i18n } = useLingui();
  const { data: summary } = useHomeSummary(useCurrentMembership().communityId);
  const hasCommunityTab = useActiveView() === 'resident';
  const hasPostsTab = useHasStaffPermission('notices.post');
  if (!summary?.latestNotice) return null;
  const action = {
    label: i18n.t('See all'),
    onPress: () => router.navigate(hasPostsTab ? '/posts' : '/community'),
  };

  return (
    <>
      <SectionHeader
        title={i18n.t('Latest notice')}
        action={hasCommunityTab || hasPostsTab ? action : undefined}
      />
      <NoticeCard notice={summary.latestNotice} />
    </>
  );
}
