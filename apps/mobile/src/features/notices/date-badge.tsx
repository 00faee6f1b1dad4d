import { formatInstant } from '@foyer/contracts/time-format';
import { toWallClock } from '@foyer/contracts/wall-clock';
import { createThemedStyles, RADII, SPACING, Text } from '@foyer/mobile-ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTimeZone } from '../memberships/current-membership';

/** Hidden from screen readers: adjacent text states the date in full. */
export function DateBadge({ instant }: { instant: string }): ReactElement {
  const styles = useStyles();
  const timeZone = useTimeZone();
  return (
    <View aria-hidden style={styles.badge}>
      <Text variant="overline" color="info">
        {formatInstant(instant, timeZone, 'month')}
      </Text>
      <Text variant="heading">{toWallClock(instant, timeZone).getDate()}</Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    alignItems: 'center',
    minWidth: 56,
    padding: SPACING.xs,
    borderRadius: RADII.control,
    backgroundColor: colors.infoSubtle,
  },
}));
