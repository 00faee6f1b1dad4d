import { ConfirmDialog } from '@foyer/web-ui/confirm-dialog';
import type { ReactElement } from 'react';

export interface DiscardText {
  title: string;
  description: string;
  confirmLabel: string;
  cancelLabel: string;
}

interface DiscardDialogProps extends Partial<DiscardText> {
  onConfirm: () => void;
  onClose: () => void;
}

export function DiscardDialog(props: DiscardDialogProps): ReactElement {
  return (
    <ConfirmDialog
      title="Discard your changes?"
      description="What you entered hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      {...props}
    />
  );
}
