import { useHomeSummary } from '@foyer/api-client/home';
import { IconButton } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useCurrentMembership } from '../memberships/current-membership';

export function NotificationsButton(): ReactElement {
  const { i18n } = useLingui();
  const { data: summary } = useHomeSummary(useCurrentMembership().communityId);
  const unreadCount = summary?.unreadNotificationCount ?? 0;
  return (
    <IconButton
      icon="notifications-outline"
      accessibilityLabel={
        unreadCount > 0
          ? i18n.t('Notifications, {unreadCount} unread', { unreadCount })
          : i18n.t('Notifications')
      }
      badgeCount={unreadCount}
      onPress={() => router.navigate('/notifications')}
    />
  );
}
