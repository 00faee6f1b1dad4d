import { formatPoints } from '@foyer/contracts/points';
import { createThemedStyles, Icon, RADII, SPACING, Text } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCurrentMembership } from '../memberships/current-membership';

export function BalancePanel(): ReactElement {
  const { i18n } = useLingui();
  const styles = useStyles();
  const balanceText = formatPoints(useCurrentMembership().pointsBalance);
  return (
    <View
      accessible
      aria-label={i18n.t('Your balance: {points}', { points: balanceText })}
      style={styles.panel}
    >
      <View style={styles.text}>
        <Text variant="label" color="onInfo">
          {i18n.t('Your balance')}
        </Text>
        <Text variant="title" color="onInfo">
          {balanceText}
        </Text>
      </View>
      <Icon name="sparkles-outline" size={32} color="onInfo" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    borderCurve: 'continuous',
    backgroundColor: colors.info,
  },
  text: { flex: 1 },
}));
