import { useCreateReward } from '@foyer/api-client/rewards';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useCurrentMembership } from '../memberships/current-membership';
import { RewardForm } from './reward-form';

export function NewRewardScreen(): ReactElement {
  const createReward = useCreateReward(useCurrentMembership().communityId);
  return (
    <>
      <Stack.Screen options={{ title: 'New reward' }} />
      <RewardForm onSubmit={createReward.mutateAsync} />
    </>
  );
}
