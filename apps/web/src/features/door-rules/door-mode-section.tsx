import { getErrorReason } from '@foyer/api-client/api-error';
import { useSetDoorMode } from '@foyer/api-client/door-modes';
import { getDoorStatus } from '@foyer/contracts/door-rules';
import type { Door } from '@foyer/contracts/doors';
import { Banner } from '@foyer/web-ui/banner';
import { Button } from '@foyer/web-ui/button';
import { DetailSection } from '@foyer/web-ui/detail-panel';
import { type ReactElement, useState } from 'react';
import { DoorChips } from '../devices/door-chips';
import { ClosureDialog } from './closure-dialog';
import { EndLockdownButton } from './end-lockdown-button';
import { HoldDialog } from './hold-dialog';
import { LockdownDialog } from './lockdown-dialog';

export function DoorModeSection({ door }: { door: Door }): ReactElement {
  const setDoorMode = useSetDoorMode(door.communityId);
  const [openDialog, setOpenDialog] = useState<'hold' | 'closure' | 'lockdown' | null>(null);
  const { id: doorId, mode } = door;
  const { note } = getDoorStatus(door, new Date());
  const dialogProps = { door, onClose: () => setOpenDialog(null) };

  return (
    <DetailSection title="Now" action={<DoorChips door={door} />}>
      {note && <p className="wrap-anywhere">{note}</p>}
      <div className="flex flex-wrap gap-3">
        {mode === 'normal' && door.isContinuousDuty && (
          <Button variant="secondary" onClick={() => setOpenDialog('hold')}>
            Hold open
          </Button>
        )}
        {mode === 'normal' && (
          <Button variant="secondary" onClick={() => setOpenDialog('closure')}>
            Close to residents
          </Button>
        )}
        {(mode === 'held_open' || mode === 'closed') && (
          <Button
            variant="secondary"
            isLoading={setDoorMode.isPending}
            onClick={() => setDoorMode.mutate({ doorId, mode: 'normal', expectedMode: mode })}
          >
            {mode === 'closed' ? 'Reopen' : 'End hold'}
          </Button>
        )}
        {mode === 'locked_down' ? (
          <EndLockdownButton door={door} />
        ) : (
          <Button variant="danger" onClick={() => setOpenDialog('lockdown')}>
            Lock down
          </Button>
        )}
      </div>
      {setDoorMode.error && <Banner tone="danger">{getErrorReason(setDoorMode.error)}</Banner>}
      {openDialog === 'hold' && <HoldDialog {...dialogProps} />}
      {openDialog === 'closure' && <ClosureDialog {...dialogProps} />}
      {openDialog === 'lockdown' && <LockdownDialog {...dialogProps} />}
    </DetailSection>
  );
}
