import { useAdjustPoints, useResidentBalance } from '@foyer/api-client/points';
import {
  adjustPointsSchema,
  createPointCountSchema,
  formatPoints,
  MAX_ADJUSTMENT_NOTE_LENGTH,
  type ResidentBalance,
} from '@foyer/contracts/points';
import { FormScreen, Row, RowGroup, SegmentedControl, showToast } from '@foyer/mobile-ui';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useIdempotentRequest } from '../../api/use-idempotent-request';
import { FormTextField } from '../../forms/form-text-field';
import { createIntegerTextSchema } from '../../forms/integer-text-schema';
import { useModalForm } from '../../forms/use-modal-form';
import { ScreenLoader } from '../../navigation/screen-loader';
import { useCurrentMembership } from '../memberships/current-membership';
import { getResidentName, getResidentUnit } from './resident-label';

const DIRECTIONS = [
  { value: 'credit', label: 'Add' },
  { value: 'debit', label: 'Deduct' },
] as const;

const adjustmentFormSchema = adjustPointsSchema
  .pick({ note: true })
  .extend({ pointCount: createIntegerTextSchema(createPointCountSchema(1)) });

function AdjustmentForm({ resident }: { resident: ResidentBalance }): ReactElement {
  const adjustPoints = useIdempotentRequest({
    sendRequest: useAdjustPoints(useCurrentMembership().communityId).mutateAsync,
    matchesInput: (entry, { delta, note }) => entry.delta === delta && entry.description === note,
  });
  const [direction, setDirection] = useState<'credit' | 'debit'>('credit');
  const isCredit = direction === 'credit';
  const { form, screenProps } = useModalForm({
    schema: adjustmentFormSchema,
    defaultValues: { pointCount: '', note: '' },
    onSubmit: async ({ pointCount, note }) => {
      const delta = isCredit ? pointCount : -pointCount;
      await adjustPoints({ membershipId: resident.id, delta, note });
      showToast('success', `${formatPoints(pointCount)} ${isCredit ? 'added' : 'deducted'}`);
    },
  });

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
      <SegmentedControl options={DIRECTIONS} value={direction} onChange={setDirection} />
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
