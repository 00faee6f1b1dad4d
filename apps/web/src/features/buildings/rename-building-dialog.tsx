import { useRenameBuilding } from '@foyer/api-client/buildings';
import { type Building, renameBuildingSchema } from '@foyer/contracts/buildings';
import { TextField } from '@foyer/web-ui/text-field';
import { toast } from '@foyer/web-ui/toaster';
import type { ReactElement } from 'react';
import { FormDialog } from '../../components/form-dialog';
import { useApiForm } from '../../components/use-api-form';
import { useCommunity } from '../portal/community-context';

interface RenameBuildingDialogProps {
  building: Building;
  onClose: () => void;
}

export function RenameBuildingDialog({
  building,
  onClose,
}: RenameBuildingDialogProps): ReactElement {
  const renameBuilding = useRenameBuilding(useCommunity().id, building.id);
  const { formProps, registerField } = useApiForm({
    schema: renameBuildingSchema,
    defaultValues: { name: building.name },
    onSubmit: async (input) => {
      await renameBuilding.mutateAsync(input);
      toast.success('Building renamed');
      onClose();
    },
  });

  return (
    <FormDialog
      title="Rename building"
      description="Its units, doors and route take the new name at once. Everyone keeps their access."
      submitLabel="Save"
      onClose={onClose}
      {...formProps}
    >
      <TextField label="Name" autoComplete="off" {...registerField('name')} />
    </FormDialog>
  );
}
