import type { Door } from '@foyer/contracts/doors';
import { DetailList, DetailSection } from '@foyer/web-ui/detail-panel';
import type { ReactElement } from 'react';
import { DialogButton } from '../../components/dialog-button';
import { formatCount } from '../../components/text-format';
import { LockSettingsDialog } from './lock-settings-dialog';

export function LockSection({ door }: { door: Door }): ReactElement {
  return (
    <DetailSection
      title="Lock"
      action={
        <DialogButton
          variant="ghost"
          renderDialog={(onClose) => <LockSettingsDialog door={door} onClose={onClose} />}
        >
          Edit lock
        </DialogButton>
      }
    >
      <DetailList
        items={[
          { label: 'Release time', value: formatCount(door.pulseDurationMs / 1000, 'second') },
          {
            label: 'Holding open',
            value: door.isContinuousDuty ? 'Rated for continuous duty' : 'Not rated for it',
          },
          {
            label: 'Door sensor',
            value: door.hasSensor ? `Alerts after ${door.maxOpenSeconds} seconds open` : 'None',
          },
        ]}
      />
    </DetailSection>
  );
}
