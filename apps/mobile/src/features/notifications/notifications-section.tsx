import { useMemberships } from '@foyer/api-client/memberships';
import { useNotificationSettings } from '@foyer/api-client/notifications';
import { listStaffNotificationTypes, NOTIFICATION_TYPES } from '@foyer/contracts/notifications';
import { Banner, QueryState, Row, RowGroup, SectionHeader } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { useAdapters } from '../../adapters/adapters';
import { NOTIFICATION_APPEARANCES } from './notification-types';
import { TypeSwitchRow } from './type-switch-row';

function PermissionBanner(): ReactElement | null {
  const { i18n } = useLingui();
  const { notifications } = useAdapters();
  // A stale query is read again when the user returns from the system's settings.
  const { data: hasPermission = true } = useQuery({
    queryKey: ['notification-permission'],
    queryFn: () => notifications.hasPermission(),
    staleTime: 0,
  });
  if (hasPermission) return null;
  return (
    <Banner
      tone="warning"
      title={i18n.t('Alerts are off on this phone')}
      message={i18n.t('Updates still appear under the bell on Home.')}
      action={{ label: i18n.t('Open phone settings'), onPress: () => Linking.openSettings() }}
    />
  );
}

export function NotificationsSection(): ReactElement {
  const { i18n } = useLingui();
  const settings = useNotificationSettings();
  const { data: memberships = [] } = useMemberships();
  const hasUnit = memberships.some((membership) => membership.unit);
  const staffTypes = memberships.flatMap(listStaffNotificationTypes);
  const types = NOTIFICATION_TYPES.filter(
    (type) => staffTypes.includes(type) || (hasUnit && !NOTIFICATION_APPEARANCES[type].isStaffOnly),
  );

  return (
    <>
      <SectionHeader title={i18n.t('Notifications')} />
      <PermissionBanner />
      <QueryState query={settings}>
        {({ mutedTypes }) => (
          <RowGroup>
            {types.map((type) => (
              <TypeSwitchRow
                key={type}
                type={type}
                setting="isEnabled"
                value={!mutedTypes.includes(type)}
              />
            ))}
            {hasUnit && (
              <Row
                title={i18n.t('Email notifications')}
                icon="mail-outline"
                tone="info"
                onPress={() => router.navigate('/email-notifications')}
              />
            )}
          </RowGroup>
        )}
      </QueryState>
    </>
  );
}
