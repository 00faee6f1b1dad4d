import { useRevokeActiveKey } from '@foyer/api-client/active-keys';
import { useDoors } from '@foyer/api-client/doors';
import { KEY_STATE_CHIPS } from '@foyer/contracts/key-state';
import { describeKeyLimits } from '@foyer/contracts/key-text';
import type { ActiveKey } from '@foyer/contracts/keys';
import { formatDateTime } from '@foyer/contracts/time-format';
import { formatUnitName } from '@foyer/contracts/unit-name';
import { DetailList, DetailPanel, DetailSection } from '@foyer/web-ui/detail-panel';
import { IconCircle } from '@foyer/web-ui/icon-circle';
import { StateChip } from '@foyer/web-ui/state-chip';
import { DoorOpen } from 'lucide-react';
import type { ReactElement } from 'react';
import { ConfirmedActionButton } from '../../components/confirmed-action-button';
import { QueryView } from '../../components/query-view';
import { useCommunity } from '../portal/community-context';

interface KeyPanelProps {
  sharedKey: ActiveKey;
  onClose: () => void;
}

export function KeyPanel({ sharedKey, onClose }: KeyPanelProps): ReactElement {
  const { timezone } = useCommunity();
  const doorsQuery = useDoors(sharedKey.communityId);
  const revokeKey = useRevokeActiveKey(sharedKey);
  const { holderName, issuerName, unitLabel, unitBuilding, doorIds } = sharedKey;
  const chip = KEY_STATE_CHIPS[sharedKey.state];

  return (
    <DetailPanel
      title={holderName}
      onClose={onClose}
      footer={
        <ConfirmedActionButton
          label="Revoke key"
          buttonProps={{ variant: 'danger' }}
          title={`Revoke the key for ${holderName}?`}
          description={`It stops working at once and can’t be restored. ${issuerName} can share a new one.`}
          successMessage="Key revoked"
          onConfirm={revokeKey.mutateAsync}
        />
      }
    >
      <DetailList
        items={[
          { label: 'Status', value: <StateChip tone={chip.tone}>{chip.label}</StateChip> },
          { label: 'Shared by', value: issuerName },
          { label: 'Unit', value: formatUnitName({ label: unitLabel, building: unitBuilding }) },
          { label: 'Created', value: formatDateTime(sharedKey.createdAt, timezone) },
          { label: 'Starts', value: formatDateTime(sharedKey.startsAt, timezone) },
          { label: 'Ends', value: formatDateTime(sharedKey.endsAt, timezone) },
          { label: 'Limits', value: describeKeyLimits(sharedKey).join(' · ') || 'None' },
        ]}
      />
      <DetailSection title="Doors">
        <QueryView query={doorsQuery}>
          {(doors) => (
            <ul className="space-y-3">
              {doors
                .filter((door) => doorIds.includes(door.id))
                .map((door) => (
                  <li key={door.id} className="flex items-center gap-3 font-semibold">
                    <IconCircle icon={DoorOpen} className="size-9" />
                    <span className="min-w-0">{door.name}</span>
                  </li>
                ))}
            </ul>
          )}
        </QueryView>
      </DetailSection>
    </DetailPanel>
  );
}
