import { Button } from '@foyer/web-ui/button';
import { ConfirmDialog } from '@foyer/web-ui/confirm-dialog';
import { toast } from '@foyer/web-ui/toaster';
import { type ComponentProps, type ReactElement, type ReactNode, useState } from 'react';

interface ConfirmedActionButtonProps {
  /** The text of this button, and of the dialog's confirming one. */
  label: string;
  /** Overrides this button's defaults, which are `label` on the secondary variant. */
  buttonProps?: ComponentProps<typeof Button>;
  title: string;
  description: string;
  isDestructive?: boolean;
  successMessage: string;
  /** Runs a mutation. The query client shows its failure in a toast. */
  onConfirm: () => Promise<unknown>;
  /** Shown in the dialog, below `description`. */
  children?: ReactNode;
}

export function ConfirmedActionButton({
  label,
  buttonProps,
  successMessage,
  onConfirm,
  ...dialogProps
}: ConfirmedActionButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const [isRunning, setIsRunning] = useState(false);

  // The callbacks of mutate() would not run: a removal unmounts this button before it settles.
  async function runAction(): Promise<void> {
    setIsRunning(true);
    try {
      await onConfirm();
      toast.success(successMessage);
      setIsConfirming(false);
    } catch {
      // The dialog stays open for a retry.
    }
    setIsRunning(false);
  }

  return (
    <>
      <Button variant="secondary" {...buttonProps} onClick={() => setIsConfirming(true)}>
        {buttonProps?.children ?? label}
      </Button>
      {isConfirming && (
        <ConfirmDialog
          confirmLabel={label}
          isLoading={isRunning}
          onConfirm={runAction}
          onClose={() => setIsConfirming(false)}
          {...dialogProps}
        />
      )}
    </>
  );
}
