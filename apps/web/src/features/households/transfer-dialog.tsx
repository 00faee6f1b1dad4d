import { useUpdateMember } from '@foyer/api-client/members';
import type { Member } from '@foyer/contracts/households';
import { Banner } from '@foyer/web-ui/banner';
import { toast } from '@foyer/web-ui/toaster';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import * as z from 'zod';
import { FormDialog } from '../../components/form-dialog';
import { useApiForm } from '../../components/use-api-form';
import { useCommunity } from '../portal/community-context';
import { getPersonName } from './person-labels';
import { UnitField } from './unit-field';

const transferFormSchema = z.object({ unitId: z.uuid('Choose the new unit') });

interface TransferDialogProps {
  member: Member;
  currentUnitId: string;
  onClose: () => void;
}

export function TransferDialog({
  member,
  currentUnitId,
  onClose,
}: TransferDialogProps): ReactElement {
  const community = useCommunity();

  const updateMember = useUpdateMember(community.id, member.id);
  const name = getPersonName(member);
  const { form, formProps } = useApiForm({
    schema: transferFormSchema,
    defaultValues: { unitId: '' },
    onSubmit: async ({ unitId }) => {
      await updateMember.mutateAsync({ unitId });
      toast.success(`${name} was transferred`);
      onClose();
    },
  });

  const { field, fieldState } = useController({ control: form.control, name: 'unitId' });

  return (
    <FormDialog
      title={`Transfer ${name}`}
      description="They get the new unit’s doors and calls at once, and keep their points, requests and keys."
      submitLabel="Transfer"
      onClose={onClose}
      {...formProps}
    >
      {member.endsAt && <Banner>This also cancels their scheduled move-out.</Banner>}
      <UnitField
        label="New unit"
        excludedUnitId={currentUnitId}
        value={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
    </FormDialog>
  );
}
