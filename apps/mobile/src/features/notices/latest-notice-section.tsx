import { useHomeSummary } from '@foyer/api-client/home';
import { SectionHeader } from '@foyer/mobile-ui';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useActiveView, useCurrentMembership } from '../memberships/current-membership';
import { NoticeCard } from './notice-card';

export function LatestNoticeSection(): ReactElement | null {
  const { data: summary } = useHomeSummary(useCurrentMembership().communityId);
  const listRoute = useActiveView() === 'manager' ? '/posts' : '/community';
  if (!summary?.latestNotice) return null;
  return (
    <>
      <SectionHeader
        title="Latest notice"
        action={{ label: 'See all', onPress: () => router.navigate(listRoute) }}
      />
      <NoticeCard notice={summary.latestNotice} />
    </>
  );
}
