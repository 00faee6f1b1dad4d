import { getResidentUnit } from '@foyer/contracts/perk-text';
import type { Photo } from '@foyer/contracts/photos';
import type { CommunityRedemption } from '@foyer/contracts/rewards';
import type { LucideIcon } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { ConfirmedActionButton } from '../../components/confirmed-action-button';
import { DialogButton } from '../../components/dialog-button';
import { PictureThumbnail } from '../photos/picture';
import { getUnitHref } from '../portal/portal-hrefs';
import { PortalLink } from '../portal/portal-link';

interface PerkTitleProps {
  perk: { title: string; picture: Photo | null };
  icon: LucideIcon;
  subtitle?: string;
}

export function PerkTitle({ perk, icon, subtitle }: PerkTitleProps): ReactElement {
  return (
    <span className="flex items-center gap-3">
      <PictureThumbnail picture={perk.picture} icon={icon} />
      <span className="min-w-0">
        {perk.title}
        <span className="block font-normal text-text-muted">{subtitle}</span>
      </span>
    </span>
  );
}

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
  renderEditDialog: (onClose: () => void) => ReactElement;
  onRemove: () => Promise<unknown>;
}

export function PerkActions({
  title,
  removalText,
  renderEditDialog,
  onRemove,
}: PerkActionsProps): ReactElement {
  return (
    <div className="flex stacked:flex-wrap not-stacked:justify-end gap-2 whitespace-nowrap">
      <DialogButton aria-label={`Edit ${title}`} renderDialog={renderEditDialog}>
        Edit
      </DialogButton>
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
