import { useRevokeActiveKey } from '@foyer/api-client/active-keys';
import { useDoors } from '@foyer/api-client/doors';
import { describeKeyLimits } from '@foyer/contracts/key-text';
import type { ActiveKey } from '@foyer/contracts/keys';
import { formatDateTime } from '@foyer/contracts/time-format';
import { DetailList, DetailPanel, DetailSection } from '@foyer/web-ui/detail-panel';
import type { ReactElement } from 'react';
import { ConfirmedActionButton } from '../../components/confirmed-action-button';
import { QueryView } from '../../components/query-view';
import { useCommunity } from '../portal/community-context';
import { DoorLinks } from '../portal/portal-link';
import { IssuerLink, KeyChip, KeyUnitLink } from './key-cells';

interface KeyPanelProps {
  sharedKey: ActiveKey;
  onClose: () => void;
}

export function KeyPanel({ sharedKey, onClose }: KeyPanelProps): ReactElement {
  const { timezone } = useCommunity();
  const doorsQuery = useDoors(sharedKey.communityId);
  const revokeKey = useRevokeActiveKey(sharedKey);
  const { holderName, issuerName, doorIds } = sharedKey;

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
          { label: 'Status', value: <KeyChip sharedKey={sharedKey} /> },
          { label: 'Shared by', value: <IssuerLink sharedKey={sharedKey} /> },
          { label: 'Unit', value: <KeyUnitLink sharedKey={sharedKey} /> },
          { label: 'Created', value: formatDateTime(sharedKey.createdAt, timezone) },
          { label: 'Starts', value: formatDateTime(sharedKey.startsAt, timezone) },
          { label: 'Ends', value: formatDateTime(sharedKey.endsAt, timezone) },
          { label: 'Limits', value: describeKeyLimits(sharedKey).join(' · ') || 'None' },
        ]}
      />
      <DetailSection title="Doors">
        <QueryView query={doorsQuery}>
          {(doors) => (
            <p>
              <DoorLinks doors={doors.filter(({ id }) => doorIds.includes(id))} />
            </p>
          )}
        </QueryView>
      </DetailSection>
    </DetailPanel>
  );
}
