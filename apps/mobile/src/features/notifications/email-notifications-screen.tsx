import { useNotificationSettings } from '@foyer/api-client/notifications';
import { useCurrentUser } from '@foyer/api-client/users';
import { EMAIL_DELAY_MINUTES, NOTIFICATION_TYPES } from '@foyer/contracts/notifications';
import { Banner, DetailScreen, QueryState, RowGroup, Text } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { router, Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { NOTIFICATION_APPEARANCES } from './notification-types';
import { TypeSwitchRow } from './type-switch-row';

const RESIDENT_TYPES = NOTIFICATION_TYPES.filter(
  (type) => !NOTIFICATION_APPEARANCES[type].isStaffOnly,
);

export function EmailNotificationsScreen(): ReactElement {
  const { i18n } = useLingui();
  const settings = useNotificationSettings();
  const { data: user } = useCurrentUser();
  return (
    <DetailScreen>
      <Stack.Screen options={{ title: i18n.t('Email notifications') }} />
      <Text color="textMuted">
        {i18n.t(
          'Get an email when a notification stays unread for {minuteCount} minutes. Urgent notices are always sent.',
          { minuteCount: EMAIL_DELAY_MINUTES },
        )}
      </Text>
      {user?.email === null && (
        <Banner
          tone="warning"
          message={i18n.t('Your account has no email address.')}
          action={{
            label: i18n.t('Add an email address'),
            onPress: () =>
              router.navigate({ pathname: '/change-contact', params: { channel: 'email' } }),
          }}
        />
      )}
      <QueryState query={settings}>
        {({ mutedTypes, emailedTypes }) => (
          <RowGroup>
            {RESIDENT_TYPES.filter((type) => !mutedTypes.includes(type)).map((type) => (
              <TypeSwitchRow
                key={type}
                type={type}
                setting="isEmailed"
                value={emailedTypes.includes(type)}
              />
            ))}
          </RowGroup>
        )}
      </QueryState>
    </DetailScreen>
  );
}
