import { DEFAULT_RETENTION_DAYS } from '@foyer/contracts/retention';
import { Banner } from '@foyer/web-ui/banner';
import type { ReactElement } from 'react';
import { DialogButton } from '../../components/dialog-button';
import { useCommunity, useHasPermission } from '../portal/community-context';
import { RetentionDialog } from './retention-dialog';

export function RetentionPrompt(): ReactElement | null {
  const { isRetentionChosen } = useCommunity();
  const canChoose = useHasPermission('privacy.manage');
  if (isRetentionChosen || !canChoose) return null;
  return (
    <Banner
      title="Choose how long names stay in the log"
      action={
        <DialogButton renderDialog={(onClose) => <RetentionDialog onClose={onClose} />}>
          Choose a period
        </DialogButton>
      }
    >
      New communities erase who opened a door, guests’ names and former residents’ details after{' '}
      {DEFAULT_RETENTION_DAYS} days. Yours keeps everything until you choose.
    </Banner>
  );
}
