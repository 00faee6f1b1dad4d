import { useStartLockdown } from '@foyer/api-client/door-modes';
import { useDoors } from '@foyer/api-client/doors';
import { POLLING_OPTIONS } from '@foyer/api-client/polling';
import { type Door, type LockdownInput, lockdownSchema } from '@foyer/contracts/doors';
import { confirmAction, DetailScreen, FormScreen, Row, RowGroup } from '@foyer/mobile-ui';
import { type ReactElement, useState } from 'react';
import { FormTextField } from '../../forms/form-text-field';
import { useApiForm } from '../../forms/use-api-form';
import { ScreenLoader } from '../../navigation/screen-loader';
import { useCurrentMembership } from '../memberships/current-membership';
import { LockedDoors } from './locked-doors';

interface LockdownFormProps {
  lockedDoors: Door[];
  otherDoors: Door[];
}

function LockdownForm({ lockedDoors, otherDoors }: LockdownFormProps): ReactElement {
  const startLockdown = useStartLockdown(useCurrentMembership().communityId);
  const [selectedId, setSelectedId] = useState<string>();
  const selectedDoor = otherDoors.find(({ id }) => id === selectedId);

  async function confirmLockdown({ note }: LockdownInput): Promise<void> {
    const isConfirmed = await confirmAction({
      title: selectedDoor ? `Lock down ${selectedDoor.name}?` : 'Lock down all doors?',
      message: 'Holds end, and only managers can come in. Everyone can still get out.',
      confirmLabel: 'Lock down',
    });
    if (isConfirmed) await startLockdown.mutateAsync({ doorId: selectedDoor?.id, note });
  }

  const { form, screenProps } = useApiForm({
    schema: lockdownSchema,
    defaultValues: { note: '' },
    onSubmit: confirmLockdown,
  });

  return (
    <FormScreen
      {...screenProps}
      submitLabel={selectedDoor ? 'Lock down this door' : 'Lock down all doors'}
    >
      {lockedDoors.length > 0 && <LockedDoors doors={lockedDoors} />}
      <FormTextField
        control={form.control}
        name="note"
        label="Note"
        hint="Residents see it in the app, and visitors on the kiosk."
        multiline
      />
      <RowGroup>
        <Row
          title="All doors"
          isSelected={!selectedDoor}
          onPress={() => setSelectedId(undefined)}
        />
        {otherDoors.map(({ id, name }) => (
          <Row
            key={id}
            title={name}
            isSelected={id === selectedId}
            onPress={() => setSelectedId(id)}
          />
        ))}
      </RowGroup>
    </FormScreen>
  );
}

function LockdownContent({ doors }: { doors: Door[] }): ReactElement {
  const lockedDoors = doors.filter(({ mode }) => mode === 'locked_down');
  const otherDoors = doors.filter(({ mode }) => mode !== 'locked_down');
  if (lockedDoors.length === 0 || otherDoors.length > 0) {
    return <LockdownForm lockedDoors={lockedDoors} otherDoors={otherDoors} />;
  }
  return (
    <DetailScreen>
      <LockedDoors doors={lockedDoors} />
    </DetailScreen>
  );
}

export function LockdownScreen(): ReactElement {
  const doorsQuery = useDoors(useCurrentMembership().communityId, POLLING_OPTIONS);
  return (
    <ScreenLoader title="Lockdown" notFoundTitle="No doors yet" query={doorsQuery}>
      {(doors) => <LockdownContent doors={doors} />}
    </ScreenLoader>
  );
}
