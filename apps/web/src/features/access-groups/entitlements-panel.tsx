import type { AccessHolder } from '@foyer/contracts/access-groups';
import { DetailPanel } from '@foyer/web-ui/detail-panel';
import type { ReactElement } from 'react';
import { EntitlementList } from './entitlement-list';

interface EntitlementsPanelProps {
  holder: AccessHolder;
  onClose: () => void;
}

export function EntitlementsPanel({ holder, onClose }: EntitlementsPanelProps): ReactElement {
  return (
    <DetailPanel
      title={holder.displayName}
      description="The doors that they may open, and why."
      onClose={onClose}
    >
      <EntitlementList membershipId={holder.id} />
    </DetailPanel>
  );
}
