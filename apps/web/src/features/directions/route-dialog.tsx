import { useSetBuildingRoute } from '@foyer/api-client/community-map';
import { createPointTextSchema, createRouteTextSchema } from '@foyer/contracts/coordinates-form';
import { formatCoordinates } from '@foyer/contracts/coordinates-text';
import type { Coordinates } from '@foyer/contracts/directions';
import { Button } from '@foyer/web-ui/button';
import { TextArea } from '@foyer/web-ui/text-area';
import { toast } from '@foyer/web-ui/toaster';
import { Plus, Undo2 } from 'lucide-react';
import type { ReactElement } from 'react';
import * as z from 'zod';
import { FormDialog } from '../../components/form-dialog';
import { useApiForm } from '../../components/use-api-form';
import { useCommunity } from '../portal/community-context';
import { PointPicker } from './point-picker';
import type { SiteBuilding, SitePlan } from './site-plan';

interface RouteDialogProps {
  building: SiteBuilding;
  plan: SitePlan;
  onClose: () => void;
}

export function RouteDialog({ building, plan, onClose }: RouteDialogProps): ReactElement {
  const community = useCommunity();
  const setRoute = useSetBuildingRoute(community.id);
  const { form, formProps, registerField } = useApiForm({
    schema: z.object({ points: createRouteTextSchema(community) }),
    defaultValues: { points: building.route?.points.map(formatCoordinates).join('\n') ?? '' },
    onSubmit: async ({ points }) => {
      await setRoute.mutateAsync({ building: building.name, points });
      toast.success('Route saved');
      onClose();
    },
  });
  const { isSubmitted } = form.formState;
  const lines = form
    .watch('points')
    .split('\n')
    .filter((line) => line.trim() !== '');
  const pointSchema = createPointTextSchema(community);
  const route = lines.flatMap((line) => pointSchema.safeParse(line).data ?? []);
  const entrances = plan.doors.flatMap(({ id, name, entrance }) =>
    entrance ? { id, name, point: entrance } : [],
  );

  function setLines(newLines: string[]): void {
    form.setValue('points', newLines.join('\n'), {
      shouldDirty: true,
      shouldValidate: isSubmitted,
    });
  }

  function appendPoint(point: Coordinates): void {
    setLines([...lines, formatCoordinates(point)]);
  }

  return (
    <FormDialog
      isWide
      title={`Route to ${building.title}`}
      description="Start at the entrance that guests should use, and add a point at each turn."
      submitLabel="Save route"
      onClose={onClose}
      {...formProps}
    >
      <div className="grid grid-cols-1 items-start gap-6 md:grid-cols-[18rem_1fr]">
        <div className="space-y-3">
          <TextArea
            label="Points, in walking order"
            hint="One on each line: a latitude and longitude, or a link from a map site."
            rows={7}
            wrap="off"
            spellCheck={false}
            {...registerField('points')}
          />
          <Button
            variant="secondary"
            icon={<Undo2 aria-hidden />}
            onClick={() => setLines(lines.slice(0, -1))}
          >
            Remove last point
          </Button>
        </div>
        <PointPicker
          geometry={{ entrance: route[0] ?? null, route }}
          mapboxToken={plan.mapboxToken}
          onPick={appendPoint}
        />
      </div>
      {entrances.length > 0 && (
        <fieldset className="min-w-0 flex flex-wrap gap-2">
          <legend className="mb-2 font-semibold text-sm">Add a door as the next point</legend>
          {entrances.map(({ id, name, point }) => (
            <Button
              key={id}
              variant="tonal"
              icon={<Plus aria-hidden />}
              onClick={() => appendPoint(point)}
            >
              {name}
            </Button>
          ))}
        </fieldset>
      )}
    </FormDialog>
  );
}
