import type { Door } from '@foyer/contracts/doors';
import { Button } from '@foyer/web-ui/button';
import { DetailList, DetailSection } from '@foyer/web-ui/detail-panel';
import { type ReactElement, useState } from 'react';
import { formatCount } from '../../components/text-format';
import { LockSettingsDialog } from './lock-settings-dialog';

export function LockSection({ door }: { door: Door }): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <DetailSection
      title="Lock"
      action={
        <Button variant="ghost" onClick={() => setIsEditing(true)}>
          Edit lock
        </Button>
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
      {isEditing && <LockSettingsDialog door={door} onClose={() => setIsEditing(false)} />}
    </DetailSection>
  );
}
