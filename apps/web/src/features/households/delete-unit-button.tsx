import { useDeleteUnit } from '@foyer/api-client/units';
import type { Household } from '@foyer/contracts/households';
import { formatUnitName } from '@foyer/contracts/unit-name';
import { Trash2 } from 'lucide-react';
import type { ReactElement } from 'react';
import { ConfirmedActionButton } from '../../components/confirmed-action-button';
import { useCommunity } from '../portal/community-context';

interface DeleteUnitButtonProps {
  household: Household;
  onDeleted: () => void;
}

/** Hidden for a unit with visible history. The API also knows of calls and transfers. */
export function DeleteUnitButton({
  household,
  onDeleted,
}: DeleteUnitButtonProps): ReactElement | null {
  const { unit, members, moveOuts, expectedResidents } = household;
  const deleteUnit = useDeleteUnit(useCommunity().id, unit.id);
  if (members.length > 0 || moveOuts.length > 0) return null;

  return (
    <ConfirmedActionButton
      label="Delete unit"
      buttonProps={{ variant: 'danger', icon: <Trash2 aria-hidden /> }}
      title={`Delete ${formatUnitName(unit)}?`}
      description={
        expectedResidents.length > 0
          ? 'The people listed for it are removed too, and their invites stop working.'
          : 'It disappears from the portal and the kiosk, and its invites stop working.'
      }
      successMessage="Unit deleted"
      onConfirm={() => deleteUnit.mutateAsync().then(onDeleted)}
    />
  );
}
