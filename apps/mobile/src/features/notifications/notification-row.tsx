import type { Notification } from '@foyer/contracts/notifications';
import { formatTimeAgo } from '@foyer/contracts/time-format';
import {
  createThemedStyles,
  IconCircle,
  RADII,
  SPACING,
  Text,
  useHasLargeText,
} from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useTimeZone } from '../memberships/current-membership';
import { NOTIFICATION_APPEARANCES } from './notification-types';
import { openNotification } from './tap-store';

export function NotificationRow({ notification }: { notification: Notification }): ReactElement {
  const { i18n } = useLingui();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const { title, body, isRead } = notification;
  // A newer server can send a type that this build does not know.
  const { icon, tone } =
    NOTIFICATION_APPEARANCES[notification.type] ?? NOTIFICATION_APPEARANCES.general_notice;
  const timeAgo = formatTimeAgo(notification.createdAt, useTimeZone());
  const summary = `${title}, ${body}, ${timeAgo}`;

  return (
    <Pressable
      role="button"
      aria-label={isRead ? summary : i18n.t('Unread, {summary}', { summary })}
      onPress={() => openNotification(notification)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {!hasLargeText && <IconCircle name={icon} tone={isRead ? 'neutral' : tone} />}
      <View style={styles.text}>
        <Text variant={isRead ? 'body' : 'bodyStrong'} numberOfLines={3}>
          {title}
        </Text>
        <Text variant="secondary" color="textMuted" numberOfLines={2}>
          {body}
        </Text>
        <Text variant="caption" color={isRead ? 'textMuted' : 'accent'}>
          {timeAgo}
        </Text>
      </View>
      {!isRead && <View style={styles.unreadDot} />}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  pressed: { backgroundColor: colors.surfaceMuted },
  text: { flex: 1, gap: SPACING.xxs },
  unreadDot: {
    width: 10,
    height: 10,
    marginTop: 6,
    borderRadius: RADII.full,
    backgroundColor: colors.accent,
  },
}));
