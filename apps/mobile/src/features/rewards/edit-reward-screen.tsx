import { hasErrorCode } from '@foyer/api-client/api-error';
import { useReward, useUpdateReward } from '@foyer/api-client/rewards';
import { type CreateRewardInput, type Reward, STOCK_CHANGED_CODE } from '@foyer/contracts/rewards';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { ScreenLoader } from '../../navigation/screen-loader';
import { useCurrentMembership } from '../memberships/current-membership';
import { RewardForm } from './reward-form';

interface RewardEditorProps {
  reward: Reward;
  refetchReward: () => Promise<{ data: Reward | undefined }>;
}

function RewardEditor({ reward, refetchReward }: RewardEditorProps): ReactElement {
  const updateReward = useUpdateReward(reward.communityId, reward.id);
  // The stock that the manager was last shown. Background refetches must not change it.
  const [expectedStock, setExpectedStock] = useState(reward.stock);

  async function saveReward(
    { stock }: CreateRewardInput,
    changes: Partial<CreateRewardInput> | undefined,
  ): Promise<void> {
    const isStockEdited = stock !== expectedStock;
    const { stock: _editedStock, ...fields } = changes ?? {};
    if (!isStockEdited && Object.keys(fields).length === 0) return;
    try {
      // An unedited stock is left out, so that redemptions made during the edit stay counted.
      await updateReward.mutateAsync(isStockEdited ? { ...fields, stock, expectedStock } : fields);
    } catch (error) {
      if (hasErrorCode(error, STOCK_CHANGED_CODE)) {
        const { data: currentReward } = await refetchReward();
        if (currentReward) setExpectedStock(currentReward.stock);
      }
      throw error;
    }
  }

  return <RewardForm reward={reward} onSubmit={saveReward} />;
}

export function EditRewardScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useReward(useCurrentMembership().communityId, id);
  return (
    <ScreenLoader title="Edit reward" notFoundTitle="This reward was removed" query={query}>
      {(reward) => <RewardEditor reward={reward} refetchReward={query.refetch} />}
    </ScreenLoader>
  );
}
