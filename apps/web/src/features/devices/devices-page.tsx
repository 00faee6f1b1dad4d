'use client';

import { useCreateDoor } from '@foyer/api-client/door-management';
import { OFFLINE_ALERT_DELAY_MINUTES } from '@foyer/contracts/device-alerts';
import { PageHeader } from '@foyer/web-ui/page-header';
import { ArrowUpDown, Plus, ShieldAlert } from 'lucide-react';
import type { ReactElement } from 'react';
import { DialogButton } from '../../components/dialog-button';
import { QueryView } from '../../components/query-view';
import { setSearchParam, useSearchParam } from '../../components/search-params';
import { LockdownBanner } from '../door-rules/lockdown-banner';
import { LockdownDialog } from '../door-rules/lockdown-dialog';
import { useCommunity } from '../portal/community-context';
import { DoorsTable, KiosksTable } from './device-tables';
import { DoorFormDialog } from './door-form-dialog';
import { DoorOrderDialog } from './door-order-dialog';
import { DoorPanel } from './door-panel';
import { AddKioskDialog } from './kiosk-form-dialogs';
import { KioskPanel } from './kiosk-panel';
import { useDevices } from './use-devices';

function selectDevice({ id }: { id: string }): void {
  setSearchParam('device', id);
}

function closePanel(): void {
  setSearchParam('device', '');
}

export function DevicesPage(): ReactElement {
  const devicesQuery = useDevices();
  const createDoor = useCreateDoor(useCommunity().id);

  const selectedId = useSearchParam('device');

  const { doors = [], kiosks = [] } = devicesQuery.data ?? {};
  const doorsWithoutKiosk = doors.filter((door) => door.kioskId === null);
  const selectedDoor = doors.find(({ id }) => id === selectedId);
  const selectedKiosk = kiosks.find(({ id }) => id === selectedId);

  return (
    <>
      <PageHeader
        title="Doors and kiosks"
        description={`Status is live. Managers are notified when a device has been offline for ${OFFLINE_ALERT_DELAY_MINUTES} minutes.`}
        actions={
          <>
            <DialogButton
              variant="danger"
              icon={<ShieldAlert aria-hidden />}
              disabled={doors.length === 0}
              renderDialog={(onClose) => <LockdownDialog onClose={onClose} />}
            >
              Lock down all
            </DialogButton>
            <DialogButton
              icon={<ArrowUpDown aria-hidden />}
              disabled={doors.length < 2}
              renderDialog={(onClose) => <DoorOrderDialog doors={doors} onClose={onClose} />}
            >
              Reorder
            </DialogButton>
            <DialogButton
              icon={<Plus aria-hidden />}
              disabled={doorsWithoutKiosk.length === 0}
              renderDialog={(onClose) => (
                <AddKioskDialog
                  doors={doorsWithoutKiosk}
                  onCreated={selectDevice}
                  onClose={onClose}
                />
              )}
            >
              Add kiosk
            </DialogButton>
            <DialogButton
              icon={<Plus aria-hidden />}
              variant="primary"
              renderDialog={(onClose) => (
                <DoorFormDialog
                  onSubmit={async (input) => selectDevice(await createDoor.mutateAsync(input))}
                  onClose={onClose}
                />
              )}
            >
              Add door
            </DialogButton>
          </>
        }
      />
      <LockdownBanner doors={doors} />
      <QueryView query={devicesQuery}>
        {(devices) => (
          <>
            <DoorsTable {...devices} onSelect={selectDevice} />
            <KiosksTable {...devices} onSelect={selectDevice} />
          </>
        )}
      </QueryView>
      {selectedDoor && <DoorPanel door={selectedDoor} onClose={closePanel} />}
      {selectedKiosk && (
        <KioskPanel
          kiosk={selectedKiosk}
          door={doors.find(({ id }) => id === selectedKiosk.doorId)}
          onClose={closePanel}
        />
      )}
    </>
  );
}
