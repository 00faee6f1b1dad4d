import {
  useCreateDoorPairingCode,
  useRetireDoor,
  useUnpairController,
} from '@foyer/api-client/door-management';
import type { Door } from '@foyer/contracts/doors';
import { Banner } from '@foyer/web-ui/banner';
import { DetailList, DetailPanel } from '@foyer/web-ui/detail-panel';
import type { ReactElement } from 'react';
import { ConfirmedActionButton } from '../../components/confirmed-action-button';
import { DialogButton } from '../../components/dialog-button';
import { DoorHoursSection } from '../door-rules/door-hours-section';
import { DoorModeSection } from '../door-rules/door-mode-section';
import { ControllerProblems } from './controller-problems';
import { formatAudience } from './door-audience';
import { DoorFormDialog } from './door-form-dialog';
import { DOOR_KIND_APPEARANCES } from './door-kinds';
import { LockSection } from './lock-section';
import { PairingSection } from './pairing-section';
import { TestUnlockSection } from './test-unlock-section';
import { useSaveDoor } from './use-save-door';

function RetireDoorButton({ door }: { door: Door }): ReactElement {
  const retireDoor = useRetireDoor(door);
  const kioskConsequence = door.kioskId ? ' Its kiosk is retired too.' : '';
  return (
    <ConfirmedActionButton
      label="Retire door"
      buttonProps={{ variant: 'danger' }}
      title={`Retire ${door.name}?`}
      description={`Nobody will be able to open it with Foyer, and its controller is unpaired.${kioskConsequence} Its history stays in the access log. This can’t be undone.`}
      successMessage={`${door.name} retired`}
      onConfirm={retireDoor.mutateAsync}
    >
      {door.controller?.online === false && (
        <Banner tone="warning" title="Its controller is offline">
          Until it reconnects, phones can still open this door by Bluetooth for up to a day.
        </Banner>
      )}
    </ConfirmedActionButton>
  );
}

export function DoorPanel({ door, onClose }: { door: Door; onClose: () => void }): ReactElement {
  const createCode = useCreateDoorPairingCode(door);
  const unpairMutation = useUnpairController(door);

  const saveDoor = useSaveDoor(door);

  return (
    <DetailPanel
      title={door.name}
      onClose={onClose}
      footer={
        <>
          <RetireDoorButton door={door} />
          <DialogButton
            renderDialog={(closeDialog) => (
              <DoorFormDialog
                door={door}
                onSubmit={(_input, changes) => saveDoor(changes)}
                onClose={closeDialog}
              />
            )}
          >
            Edit door
          </DialogButton>
        </>
      }
    >
      <ControllerProblems door={door} />
      <DetailList
        items={[
          { label: 'Kind', value: DOOR_KIND_APPEARANCES[door.kind].label },
          { label: 'Who may open it', value: formatAudience(door) },
          {
            label: 'Guests',
            value: door.isShareable ? 'Residents may share it' : 'Not on residents’ keys',
          },
        ]}
      />
      <DoorModeSection door={door} />
      <PairingSection
        title="Controller"
        status={door.controller}
        instructions={
          <p>
            In the controller’s settings, set <b>PAIRING_CODE</b> to this code and <b>API_URL</b> to{' '}
            <b>{window.location.origin}</b>, then start it.
          </p>
        }
        unpairConsequence={`Nobody can open ${door.name} with Foyer until you pair a controller again.`}
        createCode={createCode}
        unpair={unpairMutation}
      />
      <DoorHoursSection door={door} setting="openingHours" />
      {door.isContinuousDuty && <DoorHoursSection door={door} setting="holdOpenHours" />}
      <LockSection door={door} />
      {door.controller && <TestUnlockSection door={door} />}
    </DetailPanel>
  );
}
