import { useCancelMoveOuts } from '@foyer/api-client/households';
import type { ExpectedResident, Member } from '@foyer/contracts/households';
import type { ReactElement } from 'react';
import { ConfirmedActionButton } from '../../components/confirmed-action-button';
import { DialogButton } from '../../components/dialog-button';
import { useCommunity } from '../portal/community-context';
import { MoveOutDialog, type MoveOutScope } from './move-out-dialog';
import { getPersonName } from './person-labels';

interface CancelButtonProps {
  label: string;
  title: string;
  unitId: string;
  personId?: string;
}

function CancelButton({ label, title, unitId, personId }: CancelButtonProps): ReactElement {
  const cancelMoveOuts = useCancelMoveOuts(useCommunity().id, unitId, personId);
  return (
    <ConfirmedActionButton
      label="Keep access"
      buttonProps={{ children: label }}
      title={title}
      description="Their access continues, and they are told."
      isDestructive={false}
      successMessage="The move-out was cancelled"
      onConfirm={cancelMoveOuts.mutateAsync}
    />
  );
}

export function PersonMoveOutButtons({
  unitId,
  person,
}: {
  unitId: string;
  person: Member | ExpectedResident;
}): ReactElement {
  const name = getPersonName(person);
  const scope: MoveOutScope =
    'role' in person
      ? { unitId, members: [person], expectedResidents: [] }
      : { unitId, members: [], expectedResidents: [person] };
  return (
    <>
      <DialogButton
        variant={person.endsAt ? 'secondary' : 'danger'}
        renderDialog={(onClose) => (
          <MoveOutDialog title={`Move ${name} out?`} onClose={onClose} {...scope} />
        )}
      >
        {person.endsAt ? 'Change move-out' : 'Move out'}
      </DialogButton>
      {person.endsAt && (
        <CancelButton
          label="Cancel move-out"
          title={`Cancel the move-out of ${name}?`}
          unitId={unitId}
          personId={person.id}
        />
      )}
    </>
  );
}

export function HouseholdMoveOutButtons(scope: MoveOutScope): ReactElement | null {
  const people = [...scope.members, ...scope.expectedResidents];
  if (people.length < 2) return null;
  const scheduledCount = people.filter(({ endsAt }) => endsAt).length;
  return (
    <div className="flex flex-wrap gap-2 max-sm:*:grow">
      <DialogButton
        variant="danger"
        renderDialog={(onClose) => (
          <MoveOutDialog title="Move the household out?" onClose={onClose} {...scope} />
        )}
      >
        Move household out
      </DialogButton>
      {scheduledCount > 1 && (
        <CancelButton
          label="Cancel all move-outs"
          title="Cancel every move-out from this unit?"
          unitId={scope.unitId}
        />
      )}
    </div>
  );
}
