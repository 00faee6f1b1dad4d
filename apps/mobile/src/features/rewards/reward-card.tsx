import { formatPoints } from '@foyer/contracts/points';
import type { Reward } from '@foyer/contracts/rewards';
import { Button, Card, CardHeader, ProgressBar, SPACING, Text } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCurrentMembership } from '../memberships/current-membership';
import { Picture } from '../photos/picture';
import { getStockChip } from './stock-chip';

interface RewardCardProps {
  reward: Reward;
  isRedeeming: boolean;
  onRedeem: () => void;
}

export function RewardCard({ reward, isRedeeming, onRedeem }: RewardCardProps): ReactElement {
  const { i18n } = useLingui();
  const { pointsBalance } = useCurrentMembership();
  const missingPointCount = reward.pointsCost - pointsBalance;
  const isAffordable = missingPointCount <= 0;
  return (
    <Card>
      <Picture picture={reward.picture} />
      <CardHeader title={reward.title} chip={getStockChip(reward.stock)} />
      {!isAffordable && reward.stock > 0 && (
        <ProgressBar
          progress={pointsBalance / reward.pointsCost}
          accessibilityLabel={i18n.t('Points toward {title}', { title: reward.title })}
        />
      )}
      <View style={styles.footer}>
        <View style={styles.cost}>
          <Text variant="heading">{formatPoints(reward.pointsCost)}</Text>
          {!isAffordable && (
            <Text variant="secondary" color="textMuted">
              {i18n.t('{points} to go', { points: formatPoints(missingPointCount) })}
            </Text>
          )}
        </View>
        <Button
          variant={isAffordable ? 'tonal' : 'secondary'}
          size="small"
          label={i18n.t('Redeem')}
          accessibilityLabel={i18n.t('Redeem {title}', { title: reward.title })}
          disabled={reward.stock === 0}
          isLoading={isRedeeming}
          onPress={onRedeem}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  cost: { flexGrow: 1 },
});
