import { useMemberships } from '@foyer/api-client/memberships';
import { useCurrentUser } from '@foyer/api-client/users';
import { RowGroup, TabScreen } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ActivityLinkRow } from '../activity/activity-link-row';
import { AuthenticatorBanner } from '../authenticators/authenticator-banner';
import { AutoUnlockBanner } from '../ble/auto-unlock-banner';
import { DoorsSection } from '../doors/doors-section';
import { WaitingRequestsRow } from '../household-requests/waiting-requests-row';
import { LockdownBanner } from '../lockdown/lockdown-banner';
import { LockdownRow } from '../lockdown/lockdown-row';
import {
  useActiveView,
  useCurrentMembership,
  useHasMovedIn,
  useHasPermission,
  useHasStaffPermission,
} from '../memberships/current-membership';
import { DoNotDisturbRow } from '../memberships/do-not-disturb-row';
import { getMembershipLabel } from '../memberships/membership-label';
import { AccessEndedBanner, MoveInCard, MoveOutBanner } from '../memberships/move-notices';
import { LatestNoticeSection } from '../notices/latest-notice-section';
import { NotificationsButton } from '../notifications/notifications-button';
import { PassesRow } from '../passes/passes-row';
import { PointsBalanceRow } from '../points/points-balance-row';
import { PrivacyBanner } from '../privacy-policies/privacy-banner';
import { RingPhoneBanner } from '../ringing/ring-phone-controls';
import { SettingsButton } from '../settings/settings-button';
import { MissedCallsBanner } from '../visits/missed-calls-banner';
import { getGreetingName } from './greeting-name';

export function HomeScreen(): ReactElement {
  const { i18n } = useLingui();
  const queryClient = useQueryClient();
  const membership = useCurrentMembership();
  const activeView = useActiveView();
  const hasMovedIn = useHasMovedIn();
  const canOpenDoors = useHasPermission('doors.open');
  const canDecideRequests = useHasStaffPermission('residents.manage');
  const { data: user } = useCurrentUser();
  const { data: memberships = [] } = useMemberships();
  const switchCommunityAction = {
    label: i18n.t('Switch community'),
    onPress: () => router.navigate('/switch-community'),
  };

  return (
    <TabScreen
      label={activeView === 'manager' ? i18n.t('Management') : i18n.t('Welcome home')}
      title={i18n.t('Hi, {name}', { name: getGreetingName(user?.displayName ?? '') })}
      subtitle={`${getMembershipLabel(membership)} · ${membership.community.name}`}
      isSubtitleCompact
      subtitleAction={memberships.length > 1 ? switchCommunityAction : undefined}
      action={
        <>
          <NotificationsButton />
          <SettingsButton />
        </>
      }
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      <AccessEndedBanner />
      <LockdownBanner />
      <AuthenticatorBanner />
      {hasMovedIn && canOpenDoors && <DoorsSection />}
      {!hasMovedIn && <MoveInCard />}
      <MoveOutBanner />
      <MissedCallsBanner />
      <AutoUnlockBanner />
      <PrivacyBanner />
      <RingPhoneBanner />
      {canDecideRequests && <WaitingRequestsRow />}
      <PassesRow />
      <LockdownRow />
      {hasMovedIn && membership.unit && (
        <RowGroup>
          <DoNotDisturbRow />
          <PointsBalanceRow />
          <ActivityLinkRow />
        </RowGroup>
      )}
      <LatestNoticeSection />
    </TabScreen>
  );
}
