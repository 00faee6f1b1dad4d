import { useHomeSummary } from '@foyer/api-client/home';
import { SectionHeader } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useActiveView, useCurrentMembership } from '../memberships/current-membership';
import { NoticeCard } from './notice-card';

export function LatestNoticeSection(): ReactElement | null {
  const { i18n } = useLingui();
  const { data: summary } = useHomeSummary(useCurrentMembership().communityId);
  const listRoute = useActiveView() === 'manager' ? '/posts' : '/community';
  if (!summary?.latestNotice) return null;
  return (
    <>
      <SectionHeader
        title={i18n.t('Latest notice')}
        action={{ label: i18n.t('See all'), onPress: () => router.navigate(listRoute) }}
      />
      <NoticeCard notice={summary.latestNotice} />
    </>
  );
}
