import { useEndLockdown } from '@foyer/api-client/door-modes';
import type { Door } from '@foyer/contracts/doors';
import type { ReactElement } from 'react';
import { ConfirmedActionButton } from '../../components/confirmed-action-button';
import { useCommunity } from '../portal/community-context';

/** Without `door`, it ends the lockdown of every door. */
export function EndLockdownButton({ door }: { door?: Door }): ReactElement {
  const endLockdown = useEndLockdown(useCommunity().id);
  return (
    <ConfirmedActionButton
      label="End lockdown"
      title={door ? `End the lockdown of ${door.name}?` : 'End the lockdown of all doors?'}
      description="Residents and their guests can come in again. A door that was closed before stays closed."
      isDestructive={false}
      successMessage="Lockdown ended"
      onConfirm={() => endLockdown.mutateAsync({ doorId: door?.id })}
    />
  );
}
