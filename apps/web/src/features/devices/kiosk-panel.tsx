import {
  useCreateKioskPairingCode,
  useRetireKiosk,
  useUnpairKiosk,
} from '@foyer/api-client/kiosk-management';
import type { Door } from '@foyer/contracts/doors';
import type { Kiosk } from '@foyer/contracts/kiosks';
import { Banner } from '@foyer/web-ui/banner';
import { DetailList, DetailPanel } from '@foyer/web-ui/detail-panel';
import type { ReactElement } from 'react';
import { ConfirmedActionButton } from '../../components/confirmed-action-button';
import { DialogButton } from '../../components/dialog-button';
import { DeviceLink } from '../portal/portal-link';
import { getKioskStatus, isMicrophoneMissing } from './device-status';
import { EditKioskDialog } from './kiosk-form-dialogs';
import { PairingSection } from './pairing-section';

interface KioskPanelProps {
  kiosk: Kiosk;
  door: Door | undefined;
  onClose: () => void;
}

export function KioskPanel({ kiosk, door, onClose }: KioskPanelProps): ReactElement {
  const retireKiosk = useRetireKiosk(kiosk);
  const createCode = useCreateKioskPairingCode(kiosk);
  const unpairMutation = useUnpairKiosk(kiosk);

  return (
    <DetailPanel
      title={kiosk.name}
      onClose={onClose}
      footer={
        <>
          <ConfirmedActionButton
            label="Retire kiosk"
            buttonProps={{ variant: 'danger' }}
            title={`Retire ${kiosk.name}?`}
            description="Visitors can no longer call from it, and its tablet is unpaired. Its entry photos stay available. This can’t be undone."
            successMessage={`${kiosk.name} retired`}
            onConfirm={retireKiosk.mutateAsync}
          />
          <DialogButton
            renderDialog={(closeDialog) => <EditKioskDialog kiosk={kiosk} onClose={closeDialog} />}
          >
            Edit
          </DialogButton>
        </>
      }
    >
      {isMicrophoneMissing(kiosk) && (
        <Banner tone="warning" title="Nobody can hear visitors">
          The tablet’s microphone is off. Allow it for this site in the tablet’s browser.
        </Banner>
      )}
      <DetailList
        items={[
          { label: 'Door', value: door && <DeviceLink id={door.id} name={door.name} /> },
          { label: 'Offers', value: kiosk.isKeypadOnly ? 'PINs only' : 'Calls and PINs' },
          { label: 'After-hours number', value: kiosk.afterHoursPhone || 'None' },
        ]}
      />
      <PairingSection
        title="Tablet"
        status={getKioskStatus(kiosk)}
        instructions={
          <p>
            On the tablet, open <b>{window.location.origin}/kiosk</b> and enter this code.
          </p>
        }
        unpairConsequence={`Visitors can’t call from ${kiosk.name} until you pair a tablet again.`}
        createCode={createCode}
        unpair={unpairMutation}
      />
    </DetailPanel>
  );
}
