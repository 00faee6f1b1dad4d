'use client';

import { useCreateDoor } from '@foyer/api-client/door-management';
import { OFFLINE_ALERT_DELAY_MINUTES } from '@foyer/contracts/device-alerts';
import { Button } from '@foyer/web-ui/button';
import { PageHeader } from '@foyer/web-ui/page-header';
import { ArrowUpDown, Plus, ShieldAlert } from 'lucide-react';
import { useSearchParams } from 'next/navigation';
import { type ReactElement, useState } from 'react';
import { QueryView } from '../../components/query-view';
import { setSearchParam } from '../../components/search-params';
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

export function DevicesPage(): ReactElement {
  const devicesQuery = useDevices();
  const createDoor = useCreateDoor(useCommunity().id);
  const [openForm, setOpenForm] = useState<'door' | 'kiosk' | 'order' | 'lockdown' | null>(null);
  const selectedId = useSearchParams().get('device');
  const closePanel = (): void => setSearchParam('device', '');

  const { doors = [], kiosks = [] } = devicesQuery.data ?? {};
  const doorsWithoutKiosk = doors.filter((door) => door.kioskId === null);
  const selectedDoor = doors.find(({ id }) => id === selectedId);
  const selectedKiosk = kiosks.find(({ id }) => id === selectedId);

  function selectDevice({ id }: { id: string }): void {
    setOpenForm(null);
    setSearchParam('device', id);
  }

  return (
    <>
      <PageHeader
        title="Doors and kiosks"
        description={`Status is live. Managers are notified when a device has been offline for ${OFFLINE_ALERT_DELAY_MINUTES} minutes.`}
        actions={
          <>
            <Button
              variant="danger"
              icon={<ShieldAlert aria-hidden />}
              disabled={doors.length === 0}
              onClick={() => setOpenForm('lockdown')}
            >
              Lock down all
            </Button>
            <Button
              variant="secondary"
              icon={<ArrowUpDown aria-hidden />}
              disabled={doors.length < 2}
              onClick={() => setOpenForm('order')}
            >
              Reorder
            </Button>
            <Button
              variant="secondary"
              icon={<Plus aria-hidden />}
              disabled={doorsWithoutKiosk.length === 0}
              onClick={() => setOpenForm('kiosk')}
            >
              Add kiosk
            </Button>
            <Button icon={<Plus aria-hidden />} onClick={() => setOpenForm('door')}>
              Add door
            </Button>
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
      {openForm === 'door' && (
        <DoorFormDialog
          onSubmit={async (input) => selectDevice(await createDoor.mutateAsync(input))}
          onClose={() => setOpenForm(null)}
        />
      )}
      {openForm === 'kiosk' && (
        <AddKioskDialog
          doors={doorsWithoutKiosk}
          onCreated={selectDevice}
          onClose={() => setOpenForm(null)}
        />
      )}
      {openForm === 'order' && <DoorOrderDialog doors={doors} onClose={() => setOpenForm(null)} />}
      {openForm === 'lockdown' && <LockdownDialog onClose={() => setOpenForm(null)} />}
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
