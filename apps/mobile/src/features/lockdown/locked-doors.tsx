import { useEndLockdown } from '@foyer/api-client/door-modes';
import { isAwaitingLockdown } from '@foyer/contracts/door-warnings';
import type { Door } from '@foyer/contracts/doors';
import { Button, confirmAction, Row, RowGroup, SectionHeader } from '@foyer/mobile-ui';
import type { ReactElement } from 'react';
import { useCurrentMembership } from '../memberships/current-membership';

function describeDelivery(door: Door): string | undefined {
  if (!isAwaitingLockdown(door)) return undefined;
  return door.controller?.online
    ? 'Sending the lockdown…'
    : 'Offline, and has not received the lockdown. Bluetooth still opens it, and a hold continues.';
}

export function LockedDoors({ doors }: { doors: Door[] }): ReactElement {
  const endLockdown = useEndLockdown(useCurrentMembership().communityId);

  /** Without `door`, it ends the lockdown of all doors. */
  async function confirmEnd(door?: Door): Promise<void> {
    const isConfirmed = await confirmAction({
      title: door ? `End the lockdown of ${door.name}?` : 'End the lockdown of all doors?',
      message: 'Residents and their guests can come in again.',
      confirmLabel: 'End lockdown',
      isDestructive: false,
    });
    if (isConfirmed) endLockdown.mutate({ doorId: door?.id });
  }

  return (
    <>
      <SectionHeader title="Locked down" />
      <RowGroup>
        {doors.map((door) => (
          <Row
            key={door.id}
            title={door.name}
            subtitle={describeDelivery(door)}
            icon={isAwaitingLockdown(door) ? 'warning-outline' : 'shield-checkmark-outline'}
            tone={isAwaitingLockdown(door) ? 'warning' : 'success'}
            trailing={
              <Button
                variant="ghost"
                size="small"
                label="End"
                accessibilityLabel={`End the lockdown of ${door.name}`}
                onPress={() => confirmEnd(door)}
              />
            }
          />
        ))}
      </RowGroup>
      <Button
        variant="secondary"
        label="End lockdown"
        isLoading={endLockdown.isPending}
        onPress={() => confirmEnd()}
      />
    </>
  );
}
