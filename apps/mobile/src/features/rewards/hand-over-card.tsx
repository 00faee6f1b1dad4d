import type { CommunityRedemption } from '@foyer/contracts/rewards';
import { formatDateTime } from '@foyer/contracts/time-format';
import { Button, Card, CardHeader, CodePanel, Text } from '@foyer/mobile-ui';
import type { ReactElement } from 'react';
import { useTimeZone } from '../memberships/current-membership';
import { getResidentName, getResidentUnit } from '../points/resident-label';

interface HandOverCardProps {
  redemption: CommunityRedemption;
  isSaving: boolean;
  onHandOver: () => void;
}

export function HandOverCard({
  redemption,
  isSaving,
  onHandOver,
}: HandOverCardProps): ReactElement {
  const timeZone = useTimeZone();
  const { rewardTitle, claimCode, redeemedAt, handedOverAt } = redemption;
  const resident = `${getResidentName(redemption)} · ${getResidentUnit(redemption)}`;
  return (
    <Card>
      <CardHeader
        title={rewardTitle}
        subtitle={`${resident}\nRedeemed: ${formatDateTime(redeemedAt, timeZone)}`}
      />
      <CodePanel label="Claim code" code={claimCode} />
      {handedOverAt ? (
        <Text
          variant="label"
          color="success"
        >{`Handed over: ${formatDateTime(handedOverAt, timeZone)}`}</Text>
      ) : (
        <Button
          variant="tonal"
          size="small"
          label="Mark handed over"
          accessibilityLabel={`Mark handed over: ${claimCode}`}
          isLoading={isSaving}
          onPress={onHandOver}
        />
      )}
    </Card>
  );
}
