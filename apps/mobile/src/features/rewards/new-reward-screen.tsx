import { matchesRewardInput, useCreateReward } from '@foyer/api-client/rewards';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useIdempotentRequest } from '../../api/use-idempotent-request';
import { useCurrentMembership } from '../memberships/current-membership';
import { RewardForm } from './reward-form';

export function NewRewardScreen(): ReactElement {
  const createReward = useIdempotentRequest({
    sendRequest: useCreateReward(useCurrentMembership().communityId).mutateAsync,
    matchesInput: matchesRewardInput,
  });
  return (
    <>
      <Stack.Screen options={{ title: 'New reward' }} />
      <RewardForm onSubmit={createReward} />
    </>
  );
}
