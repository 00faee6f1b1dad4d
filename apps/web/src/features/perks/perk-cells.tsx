import { getResidentUnit } from '@foyer/contracts/perk-text';
import type { CommunityRedemption } from '@foyer/contracts/rewards';
import { Button } from '@foyer/web-ui/button';
import type { ReactElement, ReactNode } from 'react';
import { ConfirmedActionButton } from '../../components/confirmed-action-button';
import { getUnitHref } from '../portal/portal-hrefs';
import { PortalLink } from '../portal/portal-link';

interface ResidentUnitLinkProps {
  resident: Pick<CommunityRedemption, 'displayName' | 'unitId' | 'building' | 'unitLabel'>;
}

export function ResidentUnitLink({ resident }: ResidentUnitLinkProps): ReactNode {
  const unitName = getResidentUnit(resident);
  if (!resident.unitId) return unitName;
  return <PortalLink href={getUnitHref(resident.unitId)}>{unitName}</PortalLink>;
}

interface PerkActionsProps {
  title: string;
  removalText: string;
  onEdit: () => void;
  onRemove: () => Promise<unknown>;
}

export function PerkActions({
  title,
  removalText,
  onEdit,
  onRemove,
}: PerkActionsProps): ReactElement {
  return (
    <div className="flex stacked:flex-wrap not-stacked:justify-end gap-2 whitespace-nowrap">
      <Button variant="secondary" aria-label={`Edit ${title}`} onClick={onEdit}>
        Edit
      </Button>
      <ConfirmedActionButton
        label="Remove"
        buttonProps={{ 'aria-label': `Remove ${title}` }}
        title={`Remove “${title}”?`}
        description={removalText}
        successMessage={`“${title}” was removed`}
        onConfirm={onRemove}
      />
    </div>
  );
}
