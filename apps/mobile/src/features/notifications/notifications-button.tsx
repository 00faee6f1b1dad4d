import { useHomeSummary } from '@foyer/api-client/home';
import { IconButton } from '@foyer/mobile-ui';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useCurrentMembership } from '../memberships/current-membership';

export function NotificationsButton(): ReactElement {
  const { data: summary } = useHomeSummary(useCurrentMembership().communityId);
  const unreadCount = summary?.unreadNotificationCount ?? 0;
  return (
    <IconButton
      icon="notifications-outline"
      accessibilityLabel={
        unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'
      }
      badgeCount={unreadCount}
      onPress={() => router.navigate('/notifications')}
    />
  );
}
