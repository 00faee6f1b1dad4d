import type { ReactElement } from 'react';
import { DialogButton } from '../../components/dialog-button';
import { formatCount } from '../../components/text-format';
import { useCommunity } from '../portal/community-context';
import { SettingsCard } from '../settings/settings-card';
import { RetentionDialog } from './retention-dialog';

export function RetentionCard(): ReactElement {
  const { accessLogRetentionDays: dayCount } = useCommunity();
  return (
    <SettingsCard
      title="Retention"
      description="How long Foyer remembers who opened a door, visited or used to live here."
    >
      <div className="flex flex-wrap items-center justify-between gap-4">
        <div className="min-w-0 flex-1 basis-48 space-y-1">
          <p className="font-bold text-2xl tracking-tight">
            {dayCount === null ? 'No limit' : formatCount(dayCount, 'day')}
          </p>
          <p className="text-sm text-text-muted">
            {dayCount === null
              ? 'Names stay in the log until you choose a period.'
              : 'After that, only the door, time, method and result stay.'}
          </p>
        </div>
        <DialogButton renderDialog={(onClose) => <RetentionDialog onClose={onClose} />}>
          Change period
        </DialogButton>
      </div>
    </SettingsCard>
  );
}
