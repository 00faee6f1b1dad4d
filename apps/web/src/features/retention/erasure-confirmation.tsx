import { getErrorReason } from '@foyer/api-client/api-error';
import { useUpdateCommunity } from '@foyer/api-client/communities';
import { useRetentionPreview } from '@foyer/api-client/retention';
import type { RetentionPreview } from '@foyer/contracts/retention';
import { Banner } from '@foyer/web-ui/banner';
import { ConfirmDialog } from '@foyer/web-ui/confirm-dialog';
import { toast } from '@foyer/web-ui/toaster';
import type { ReactElement } from 'react';
import { QueryView } from '../../components/query-view';
import { formatCount, formatNumber } from '../../components/text-format';
import { useCommunity } from '../portal/community-context';

const EFFECTS: { fieldName: keyof RetentionPreview; title: string; description: string }[] = [
  {
    fieldName: 'accessEventCount',
    title: 'Door entries',
    description: 'Lose their person, guest and unit',
  },
  { fieldName: 'visitCount', title: 'Kiosk visits', description: 'Lose their unit and photo' },
  {
    fieldName: 'keyCount',
    title: 'Ended keys and passes',
    description: 'Are deleted with the holder’s name',
  },
  {
    fieldName: 'formerResidentCount',
    title: 'Former residents',
    description: 'Lose their name, contact details and what they put in closed requests',
  },
];

function PreviewList({ preview }: { preview: RetentionPreview }): ReactElement {
  return (
    <ul className="divide-y text-sm">
      {EFFECTS.map(({ fieldName, title, description }) => (
        <li key={fieldName} className="flex items-center justify-between gap-4 py-2.5">
          <div>
            <p className="font-semibold">{title}</p>
            <p className="text-text-muted">{description}</p>
          </div>
          <span className="shrink-0 font-bold text-lg tabular-nums">
            {formatNumber(preview[fieldName])}
          </span>
        </li>
      ))}
    </ul>
  );
}

interface ErasureConfirmationProps {
  dayCount: number;
  onSaved: () => void;
  onClose: () => void;
}

export function ErasureConfirmation({
  dayCount,
  onSaved,
  onClose,
}: ErasureConfirmationProps): ReactElement {
  const { id: communityId } = useCommunity();
  const previewQuery = useRetentionPreview(communityId, dayCount);
  const updateCommunity = useUpdateCommunity(communityId);

  // The callbacks of mutate() would not run: saving unmounts Overview's prompt before it settles.
  async function savePeriod(): Promise<void> {
    try {
      await updateCommunity.mutateAsync({ accessLogRetentionDays: dayCount });
      toast.success('Retention period saved');
      onSaved();
    } catch {
      // The dialog shows updateCommunity.error.
    }
  }

  return (
    <ConfirmDialog
      title={`Erase after ${formatCount(dayCount, 'day')}?`}
      description="These records are already older, and are erased as soon as you save. This cannot be undone."
      confirmLabel="Save and erase"
      isConfirmDisabled={!previewQuery.data}
      isLoading={updateCommunity.isPending}
      onConfirm={savePeriod}
      onClose={onClose}
    >
      {updateCommunity.error && (
        <Banner tone="danger">{getErrorReason(updateCommunity.error)}</Banner>
      )}
      <QueryView query={previewQuery}>{(preview) => <PreviewList preview={preview} />}</QueryView>
    </ConfirmDialog>
  );
}
