import { Button } from '@foyer/web-ui/button';
import { ConfirmDialog } from '@foyer/web-ui/confirm-dialog';
import { toast } from '@foyer/web-ui/toaster';
import type { UseMutationResult } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useState } from 'react';

interface ConfirmedActionButtonProps {
  label: string;
  variant: 'secondary' | 'danger';
  title: string;
  description: string;
  successMessage: string;
  mutation: UseMutationResult<unknown, Error, void>;
  /** Shown in the dialog, below `description`. */
  children?: ReactNode;
}

export function ConfirmedActionButton({
  label,
  variant,
  successMessage,
  mutation,
  ...dialogProps
}: ConfirmedActionButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

  // The callbacks of mutate() would not run: a retirement unmounts this button before it settles.
  async function runAction(): Promise<void> {
    try {
      await mutation.mutateAsync();
      toast.success(successMessage);
      setIsConfirming(false);
    } catch {
      // The query client shows the failure in a toast, and the dialog stays open for a retry.
    }
  }

  return (
    <>
      <Button variant={variant} onClick={() => setIsConfirming(true)}>
        {label}
      </Button>
      {isConfirming && (
        <ConfirmDialog
          confirmLabel={label}
          isLoading={mutation.isPending}
          onConfirm={runAction}
          onClose={() => setIsConfirming(false)}
          {...dialogProps}
        />
      )}
    </>
  );
}
