import { formatPoints } from '@foyer/contracts/points';
import type { Reward } from '@foyer/contracts/rewards';
import { Button, Card, CardHeader, SPACING, Text } from '@foyer/mobile-ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCurrentMembership } from '../memberships/current-membership';
import { getStockChip } from './stock-chip';

interface RewardCardProps {
  reward: Reward;
  isRedeeming: boolean;
  onRedeem: () => void;
}

export function RewardCard({ reward, isRedeeming, onRedeem }: RewardCardProps): ReactElement {
  const missingPointCount = reward.pointsCost - useCurrentMembership().pointsBalance;
  const isAffordable = missingPointCount <= 0;
  return (
    <Card>
      <CardHeader title={reward.title} chip={getStockChip(reward.stock)} />
      <View style={styles.footer}>
        <View style={styles.cost}>
          <Text variant="heading">{formatPoints(reward.pointsCost)}</Text>
          {!isAffordable && (
            <Text
              variant="secondary"
              color="textMuted"
            >{`${formatPoints(missingPointCount)} to go`}</Text>
          )}
        </View>
        <Button
          variant={isAffordable ? 'tonal' : 'secondary'}
          size="small"
          label="Redeem"
          accessibilityLabel={`Redeem ${reward.title}`}
          disabled={reward.stock === 0}
          isLoading={isRedeeming}
          onPress={onRedeem}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  cost: { flex: 1 },
});
