import { getUnlockFailureReason } from '@foyer/api-client/api-error';
import { useUnlockDoor } from '@foyer/api-client/doors';
import type { Door } from '@foyer/contracts/doors';
import { formatTime } from '@foyer/contracts/time-format';
import { DOOR_OPEN_DURATION_MS } from '@foyer/contracts/unlock-timing';
import { Banner } from '@foyer/web-ui/banner';
import { Button } from '@foyer/web-ui/button';
import { DetailSection } from '@foyer/web-ui/detail-panel';
import { LockOpen } from 'lucide-react';
import type { ReactElement } from 'react';
import { v4 as createUuid } from 'uuid';
import { useCommunity } from '../portal/community-context';

export function TestUnlockSection({ door }: { door: Door }): ReactElement {
  const { timezone } = useCommunity();
  const unlockMutation = useUnlockDoor(door);

  return (
    <DetailSection title="Lock">
      <p className="text-text-muted">
        A test unlocks the door for {DOOR_OPEN_DURATION_MS / 1000} seconds and appears in the access
        log under your name.
      </p>
      <Button
        variant="secondary"
        icon={<LockOpen aria-hidden />}
        isLoading={unlockMutation.isPending}
        onClick={() => unlockMutation.mutate({ requestId: createUuid() })}
      >
        Test unlock
      </Button>
      {unlockMutation.data && (
        <Banner tone="success" title="The door opened">
          Its controller confirmed it at {formatTime(unlockMutation.data.at, timezone)}.
        </Banner>
      )}
      {unlockMutation.error && (
        <Banner tone="danger">{getUnlockFailureReason(unlockMutation.error)}</Banner>
      )}
    </DetailSection>
  );
}
