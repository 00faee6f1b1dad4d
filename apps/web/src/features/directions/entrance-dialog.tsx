import { useSetEntrance } from '@foyer/api-client/community-map';
import { createPointTextSchema } from '@foyer/contracts/coordinates-form';
import { formatCoordinates } from '@foyer/contracts/coordinates-text';
import { TextField } from '@foyer/web-ui/text-field';
import { toast } from '@foyer/web-ui/toaster';
import type { ReactElement } from 'react';
import * as z from 'zod';
import { FormDialog } from '../../components/form-dialog';
import { useApiForm } from '../../components/use-api-form';
import { useCommunity } from '../portal/community-context';
import { PointPicker } from './point-picker';
import type { SiteDoor } from './site-plan';

interface EntranceDialogProps {
  door: SiteDoor;
  mapboxToken: string | null;
  onClose: () => void;
}

export function EntranceDialog({ door, mapboxToken, onClose }: EntranceDialogProps): ReactElement {
  const community = useCommunity();
  const setEntrance = useSetEntrance(community.id);
  const pointSchema = createPointTextSchema(community);
  const { form, formProps, registerField } = useApiForm({
    schema: z.object({ point: pointSchema }),
    defaultValues: { point: door.entrance ? formatCoordinates(door.entrance) : '' },
    onSubmit: async ({ point }) => {
      await setEntrance.mutateAsync({ doorId: door.id, ...point });
      toast.success('Location saved');
      onClose();
    },
  });
  const entrance = pointSchema.safeParse(form.watch('point')).data ?? null;

  return (
    <FormDialog
      isWide
      title={`Location of ${door.name}`}
      description="Guests see this point as a pin in their directions."
      submitLabel="Save location"
      onClose={onClose}
      {...formProps}
    >
      <div className="grid grid-cols-1 items-start gap-6 md:grid-cols-[18rem_1fr]">
        <TextField
          label="Coordinates"
          hint="Paste a latitude and longitude, or a link from a map site. In Google Maps, right-click the spot to copy them."
          placeholder={formatCoordinates(community)}
          autoComplete="off"
          spellCheck={false}
          {...registerField('point')}
        />
        <PointPicker
          geometry={{ entrance, route: [] }}
          mapboxToken={mapboxToken}
          onPick={(point) =>
            form.setValue('point', formatCoordinates(point), {
              shouldDirty: true,
              shouldValidate: true,
            })
          }
        />
      </div>
    </FormDialog>
  );
}
