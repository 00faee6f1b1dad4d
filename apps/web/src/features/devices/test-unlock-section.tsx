import { getUnlockFailureReason } from '@foyer/api-client/api-error';
import { useUnlockDoor } from '@foyer/api-client/doors';
import type { Door } from '@foyer/contracts/doors';
import { formatTime } from '@foyer/contracts/time-format';
import { Banner } from '@foyer/web-ui/banner';
import { Button } from '@foyer/web-ui/button';
import { DetailSection } from '@foyer/web-ui/detail-panel';
import { toast } from '@foyer/web-ui/toaster';
import { LockOpen } from 'lucide-react';
import type { ReactElement } from 'react';
import { v4 as createUuid } from 'uuid';
import { useCommunity } from '../portal/community-context';

export function TestUnlockSection({ door }: { door: Door }): ReactElement {
  const { timezone } = useCommunity();
  const unlockMutation = useUnlockDoor(door);

  function showLateOpening(): void {
    unlockMutation.reset();
    toast.success(`${door.name} did open. Its confirmation arrived late.`);
  }

  return (
    <DetailSection title="Test">
      <p className="text-text-muted">
        A test unlocks the door for its release time and appears in the access log under your name.
      </p>
      <Button
        variant="secondary"
        icon={<LockOpen aria-hidden />}
        isLoading={unlockMutation.isPending}
        onClick={() =>
          unlockMutation.mutate({ requestId: createUuid(), onLateOpening: showLateOpening })
        }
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
