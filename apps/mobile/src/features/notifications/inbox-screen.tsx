import { useHomeSummary } from '@foyer/api-client/home';
import { useMarkInboxRead, useNotifications } from '@foyer/api-client/notifications';
import { Button, PagedList, SPACING, Text } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCurrentMembership } from '../memberships/current-membership';
import { NotificationRow } from './notification-row';

export function InboxScreen(): ReactElement {
  const { i18n } = useLingui();
  const { communityId } = useCurrentMembership();
  const notifications = useNotifications(communityId);
  const markInboxRead = useMarkInboxRead(communityId);
  const unreadCount = useHomeSummary(communityId).data?.unreadNotificationCount ?? 0;

  return (
    <>
      <Stack.Screen options={{ title: i18n.t('Notifications') }} />
      <PagedList
        query={notifications}
        layout="rows"
        header={
          unreadCount > 0 && (
            <View style={styles.header}>
              <Text variant="heading">{i18n.t('{unreadCount} unread', { unreadCount })}</Text>
              <Button
                variant="tonal"
                size="small"
                label={i18n.t('Mark all read')}
                isLoading={markInboxRead.isPending}
                onPress={() => markInboxRead.mutate()}
              />
            </View>
          )
        }
        renderItem={(notification) => <NotificationRow notification={notification} />}
        empty={{
          icon: 'notifications-outline',
          title: i18n.t('No notifications yet'),
          message: i18n.t('Updates land here, even when Foyer is closed.'),
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
});
