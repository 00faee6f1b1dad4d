import { getRedemptionState, getResidentName, getResidentUnit } from '@foyer/contracts/perk-text';
import type { CommunityRedemption } from '@foyer/contracts/rewards';
import { formatDateTime } from '@foyer/contracts/time-format';
import { Button, Card, CardHeader, CodePanel, Text } from '@foyer/mobile-ui';
import type { ReactElement } from 'react';
import { useHasStaffPermission, useTimeZone } from '../memberships/current-membership';

interface HandOverCardProps {
  redemption: CommunityRedemption;
  isSaving: boolean;
  onHandOver: () => void;
  onVoid: () => void;
}

export function HandOverCard({
  redemption,
  isSaving,
  onHandOver,
  onVoid,
}: HandOverCardProps): ReactElement {
  const timeZone = useTimeZone();
  const { rewardTitle, claimCode, redeemedAt, handedOverAt, voidedAt } = redemption;
  const isPending = getRedemptionState(redemption) === 'pending';
  const canVoid = useHasStaffPermission('perks.manage');
  const resident = `${getResidentName(redemption)} · ${getResidentUnit(redemption)}`;
  return (
    <Card>
      <CardHeader
        title={rewardTitle}
        subtitle={`${resident}\nRedeemed: ${formatDateTime(redeemedAt, timeZone)}`}
      />
      <CodePanel label="Claim code" code={claimCode} />
      {voidedAt && (
        <Text
          variant="label"
          color="textMuted"
        >{`Voided: ${formatDateTime(voidedAt, timeZone)}`}</Text>
      )}
      {handedOverAt && (
        <Text
          variant="label"
          color="success"
        >{`Handed over: ${formatDateTime(handedOverAt, timeZone)}`}</Text>
      )}
      {isPending && (
        <Button
          variant="tonal"
          size="small"
          label="Mark handed over"
          accessibilityLabel={`Mark handed over: ${claimCode}`}
          isLoading={isSaving}
          onPress={onHandOver}
        />
      )}
      {isPending && canVoid && (
        <Button
          variant="secondary"
          size="small"
          label="Void and refund"
          accessibilityLabel={`Void and refund: ${claimCode}`}
          onPress={onVoid}
        />
      )}
    </Card>
  );
}
