import { useReward, useSaveReward } from '@foyer/api-client/rewards';
import type { Reward } from '@foyer/contracts/rewards';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ScreenLoader } from '../../navigation/screen-loader';
import { useCurrentMembership } from '../memberships/current-membership';
import { RewardForm } from './reward-form';

function RewardEditor({ reward }: { reward: Reward }): ReactElement {
  return <RewardForm reward={reward} onSubmit={useSaveReward(reward)} />;
}

export function EditRewardScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useReward(useCurrentMembership().communityId, id);
  return (
    <ScreenLoader title="Edit reward" notFoundTitle="This reward was removed" query={query}>
      {(reward) => <RewardEditor reward={reward} />}
    </ScreenLoader>
  );
}
