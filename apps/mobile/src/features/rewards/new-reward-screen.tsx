import { hasFieldValues } from '@foyer/api-client/has-field-values';
import { useCreateReward } from '@foyer/api-client/rewards';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useIdempotentRequest } from '../../api/use-idempotent-request';
import { useCurrentMembership } from '../memberships/current-membership';
import { RewardForm } from './reward-form';

export function NewRewardScreen(): ReactElement {
  const createReward = useIdempotentRequest({
    sendRequest: useCreateReward(useCurrentMembership().communityId).mutateAsync,
    // Residents may have redeemed it since the earlier attempt.
    matchesInput: (reward, input) =>
      hasFieldValues({ ...reward, stock: reward.stock + reward.redemptionCount }, input),
  });
  return (
    <>
      <Stack.Screen options={{ title: 'New reward' }} />
      <RewardForm onSubmit={createReward} />
    </>
  );
}
