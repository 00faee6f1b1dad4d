import { useHousehold } from '@foyer/api-client/households';
import { useCreateLetters } from '@foyer/api-client/invites';
import type { Household, MoveOut } from '@foyer/contracts/households';
import type { InviteLetter } from '@foyer/contracts/invites';
import { formatDateTime } from '@foyer/contracts/time-format';
import { formatUnitName } from '@foyer/contracts/unit-name';
import type { Unit } from '@foyer/contracts/units';
import { Button } from '@foyer/web-ui/button';
import { DetailList, DetailPanel, DetailSection } from '@foyer/web-ui/detail-panel';
import { Pencil, Plus, Printer } from 'lucide-react';
import type { ReactElement } from 'react';
import { DialogButton } from '../../components/dialog-button';
import { QueryView } from '../../components/query-view';
import { InviteList } from '../invites/invite-list';
import { useCommunity, useHasPermission } from '../portal/community-context';
import { PersonLink } from '../portal/portal-link';
import { DeleteUnitButton } from './delete-unit-button';
import { HouseholdMoveOutButtons } from './move-out-buttons';
import { getPersonName } from './person-labels';
import { ResidentFormDialog } from './resident-form-dialog';
import { ExpectedResidentItem, MemberItem } from './resident-items';
import { UnitFormDialog } from './unit-form-dialog';

function ResidentsSection({ unit, members, expectedResidents }: Household): ReactElement {
  const canManageResidents = useHasPermission('residents.manage');
  return (
    <DetailSection
      title="Residents"
      action={
        canManageResidents && (
          <DialogButton
            variant="ghost"
            icon={<Plus aria-hidden />}
            renderDialog={(onClose) => <ResidentFormDialog unitId={unit.id} onClose={onClose} />}
          >
            Add resident
          </DialogButton>
        )
      }
    >
      {members.length + expectedResidents.length === 0 && (
        <p className="text-text-muted">Nobody is listed for this unit.</p>
      )}
      <ul className="space-y-3 empty:hidden">
        {members.map((member) => (
          <MemberItem key={member.id} unitId={unit.id} member={member} />
        ))}
        {expectedResidents.map((resident) => (
          <ExpectedResidentItem key={resident.id} unitId={unit.id} resident={resident} />
        ))}
      </ul>
      {canManageResidents && (
        <HouseholdMoveOutButtons
          unitId={unit.id}
          members={members}
          expectedResidents={expectedResidents}
        />
      )}
    </DetailSection>
  );
}

function DetailsSection({ unit }: { unit: Unit }): ReactElement {
  const canManageUnits = useHasPermission('units.manage');

  const directions = (
    <span className="whitespace-pre-line">{unit.directionsText || 'Not set'}</span>
  );
  return (
    <DetailSection
      title="Details"
      action={
        canManageUnits && (
          <DialogButton
            variant="ghost"
            icon={<Pencil aria-hidden />}
            renderDialog={(onClose) => <UnitFormDialog unit={unit} onClose={onClose} />}
          >
            Edit unit
          </DialogButton>
        )
      }
    >
      <DetailList
        items={[
          { label: 'Floor', value: unit.floor ?? 'Not set' },
          { label: 'Directions', value: directions },
        ]}
      />
    </DetailSection>
  );
}

function MoveOutsSection({ moveOuts }: { moveOuts: MoveOut[] }): ReactElement {
  const { timezone } = useCommunity();
  return (
    <DetailSection title="Move-outs">
      <ul className="space-y-3">
        {moveOuts.map((moveOut) => (
          <li key={moveOut.id}>
            <p className="font-semibold">
              <PersonLink id={moveOut.id} name={getPersonName(moveOut)} />
            </p>
            <p className="text-text-muted">
              {formatDateTime(moveOut.endedAt, timezone)}
              {moveOut.endedByName && ` · Moved out by ${moveOut.endedByName}`}
            </p>
          </li>
        ))}
      </ul>
    </DetailSection>
  );
}

interface UnitPanelProps {
  unitId: string;
  onLettersCreated: (letters: InviteLetter[]) => void;
  onClose: () => void;
}

export function UnitPanel({ unitId, onLettersCreated, onClose }: UnitPanelProps): ReactElement {
  const community = useCommunity();
  const query = useHousehold(community.id, unitId);
  const canManageResidents = useHasPermission('residents.manage');
  const canManageUnits = useHasPermission('units.manage');
  const createLetters = useCreateLetters(community.id);
  const printButton = (
    <Button
      variant="ghost"
      icon={<Printer aria-hidden />}
      isLoading={createLetters.isPending}
      onClick={() => createLetters.mutate({ unitId }, { onSuccess: onLettersCreated })}
    >
      Print letter
    </Button>
  );

  return (
    <DetailPanel title={query.data ? formatUnitName(query.data.unit) : 'Unit'} onClose={onClose}>
      <QueryView query={query}>
        {(household) => (
          <>
            <ResidentsSection {...household} />
            {canManageResidents && (
              <DetailSection title="Invites" action={printButton}>
                <InviteList filter={{ unitId }} />
                <p className="text-text-muted text-xs">
                  A new letter replaces the unit’s earlier one.
                </p>
              </DetailSection>
            )}
            <DetailsSection unit={household.unit} />
            {household.moveOuts.length > 0 && <MoveOutsSection moveOuts={household.moveOuts} />}
            {canManageUnits && <DeleteUnitButton household={household} onDeleted={onClose} />}
          </>
        )}
      </QueryView>
    </DetailPanel>
  );
}
