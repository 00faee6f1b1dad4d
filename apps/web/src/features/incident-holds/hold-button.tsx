import { Archive } from 'lucide-react';
import type { ReactElement } from 'react';
import { DialogButton } from '../../components/dialog-button';
import { useHasPermission } from '../portal/community-context';
import { CreateHoldDialog, type HoldScope } from './create-hold-dialog';

/** The props fill in the form, such as from the access log's filters. */
export function HoldButton(initialScope: HoldScope): ReactElement | null {
  if (!useHasPermission('privacy.manage')) return null;
  return (
    <DialogButton
      icon={<Archive aria-hidden />}
      renderDialog={(onClose) => <CreateHoldDialog initialScope={initialScope} onClose={onClose} />}
    >
      Hold records
    </DialogButton>
  );
}
