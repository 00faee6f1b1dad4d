import { i18n } from '@foyer/contracts/i18n';
import type { ReactElement, ReactNode } from 'react';
import { Button } from './button';
import { Dialog } from './dialog';

interface ConfirmDialogProps {
  title: string;
  /** States the consequences of confirming. */
  description: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  /** Defaults to true. */
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  isLoading?: boolean;
  /** Does not close the dialog. The caller unmounts it after the action succeeds. */
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel = i18n.t('Cancel'),
  isDestructive = true,
  isConfirmDisabled,
  isLoading,
  onConfirm,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  return (
    <Dialog
      role="alertdialog"
      className="sm:max-w-md"
      footer={
        <>
          <Button variant="secondary" onClick={() => dialogProps.onClose()}>
            {cancelLabel}
          </Button>
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            disabled={isConfirmDisabled}
            isLoading={isLoading}
            onClick={() => onConfirm()}
          >
            {confirmLabel}
          </Button>
        </>
      }
      {...dialogProps}
    />
  );
}
