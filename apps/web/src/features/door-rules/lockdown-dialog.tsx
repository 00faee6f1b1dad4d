import { useStartLockdown } from '@foyer/api-client/door-modes';
import { type Door, lockdownSchema } from '@foyer/contracts/doors';
import { TextArea } from '@foyer/web-ui/text-area';
import type { ReactElement } from 'react';
import { FormDialog } from '../../components/form-dialog';
import { useApiForm } from '../../components/use-api-form';
import { useCommunity } from '../portal/community-context';

interface LockdownDialogProps {
  /** Omitted to lock down every door. */
  door?: Door;
  onClose: () => void;
}

export function LockdownDialog({ door, onClose }: LockdownDialogProps): ReactElement {
  const startLockdown = useStartLockdown(useCommunity().id);
  const { formProps, registerField } = useApiForm({
    schema: lockdownSchema,
    defaultValues: { note: '' },
    onSubmit: async ({ note }) => {
      await startLockdown.mutateAsync({ doorId: door?.id, note });
      onClose();
    },
  });

  return (
    <FormDialog
      title={door ? `Lock down ${door.name}?` : 'Lock down all doors?'}
      description="Holds end, and only managers can come in until you end the lockdown. Everyone can still get out."
      submitLabel="Lock down now"
      onClose={onClose}
      {...formProps}
    >
      <TextArea
        label="Note"
        hint="Residents see it in the app, and visitors on the kiosk."
        rows={2}
        {...registerField('note')}
      />
    </FormDialog>
  );
}
