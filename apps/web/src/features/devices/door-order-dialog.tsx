import { useReorderDoors } from '@foyer/api-client/door-management';
import { type Door, doorOrderSchema } from '@foyer/contracts/doors';
import { Button } from '@foyer/web-ui/button';
import { toast } from '@foyer/web-ui/toaster';
import { ArrowDown, ArrowUp } from 'lucide-react';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FormDialog } from '../../components/form-dialog';
import { useApiForm } from '../../components/use-api-form';
import { useCommunity } from '../portal/community-context';

interface DoorOrderDialogProps {
  doors: Door[];
  onClose: () => void;
}

export function DoorOrderDialog({ doors, onClose }: DoorOrderDialogProps): ReactElement {
  const reorderDoors = useReorderDoors(useCommunity().id);
  const { form, formProps } = useApiForm({
    schema: doorOrderSchema,
    defaultValues: { doorIds: doors.map(({ id }) => id) },
    onSubmit: async (input) => {
      await reorderDoors.mutateAsync(input);
      toast.success('Order saved');
      onClose();
    },
  });
  const { field } = useController({ control: form.control, name: 'doorIds' });
  const sortedDoors = field.value.flatMap((doorId) => doors.filter(({ id }) => id === doorId));

  function moveDoor(doorId: string, newIndex: number): void {
    const doorIds = field.value.filter((id) => id !== doorId);
    doorIds.splice(Math.max(newIndex, 0), 0, doorId);
    field.onChange(doorIds);
  }

  return (
    <FormDialog
      title="Order of doors"
      description="Residents see their door tiles in this order."
      submitLabel="Save"
      onClose={onClose}
      {...formProps}
    >
      <ol className="divide-y text-sm">
        {sortedDoors.map(({ id, name }, index) => (
          <li key={id} className="flex items-center py-1">
            <span className="wrap-anywhere grow font-semibold">{name}</span>
            <Button
              variant="ghost"
              size="icon"
              aria-label={`Move ${name} up`}
              icon={<ArrowUp aria-hidden />}
              onClick={() => moveDoor(id, index - 1)}
            />
            <Button
              variant="ghost"
              size="icon"
              aria-label={`Move ${name} down`}
              icon={<ArrowDown aria-hidden />}
              onClick={() => moveDoor(id, index + 1)}
            />
          </li>
        ))}
      </ol>
    </FormDialog>
  );
}
