import {
  matchesAdjustmentInput,
  useAdjustPoints,
  useResidentBalance,
} from '@foyer/api-client/points';
import { ADJUSTMENT_DIRECTIONS, adjustmentFormSchema } from '@foyer/contracts/perk-forms';
import { describeAdjustment, getResidentName, getResidentUnit } from '@foyer/contracts/perk-text';
import {
  formatPoints,
  MAX_ADJUSTMENT_NOTE_LENGTH,
  type ResidentBalance,
} from '@foyer/contracts/points';
import { FormScreen, Row, RowGroup, SegmentedControl, showToast } from '@foyer/mobile-ui';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useIdempotentRequest } from '../../api/use-idempotent-request';
import { FormTextField } from '../../forms/form-text-field';
import { useModalForm } from '../../forms/use-modal-form';
import { ScreenLoader } from '../../navigation/screen-loader';
import { useCurrentMembership } from '../memberships/current-membership';

function AdjustmentForm({ resident }: { resident: ResidentBalance }): ReactElement {
  const adjustPoints = useIdempotentRequest({
    sendRequest: useAdjustPoints(useCurrentMembership().communityId).mutateAsync,
    matchesInput: matchesAdjustmentInput,
  });
  const { form, screenProps } = useModalForm({
    schema: adjustmentFormSchema,
    defaultValues: { direction: 'credit', pointCount: '', note: '' },
    onSubmit: async ({ delta, note }) => {
      await adjustPoints({ membershipId: resident.id, delta, note });
      showToast('success', describeAdjustment(delta));
    },
  });
  const direction = useController({ control: form.control, name: 'direction' }).field;
  const isCredit = direction.value === 'credit';

  return (
    <FormScreen {...screenProps} submitLabel={isCredit ? 'Add points' : 'Deduct points'}>
      <RowGroup>
        <Row
          title={getResidentName(resident)}
          subtitle={getResidentUnit(resident)}
          value={formatPoints(resident.pointsBalance)}
          icon="person-outline"
        />
      </RowGroup>
      <SegmentedControl
        options={ADJUSTMENT_DIRECTIONS}
        value={direction.value}
        onChange={direction.onChange}
      />
      <FormTextField
        control={form.control}
        name="pointCount"
        label="Number of points"
        keyboardType="number-pad"
      />
      <FormTextField
        control={form.control}
        name="note"
        label="Note"
        hint="The resident sees this."
        counterLimit={MAX_ADJUSTMENT_NOTE_LENGTH}
        multiline
      />
    </FormScreen>
  );
}

export function AdjustPointsScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useResidentBalance(useCurrentMembership().communityId, id);
  return (
    <ScreenLoader title="Adjust points" notFoundTitle="This resident has moved out" query={query}>
      {(resident) => <AdjustmentForm resident={resident} />}
    </ScreenLoader>
  );
}
