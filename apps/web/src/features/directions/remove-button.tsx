import { Button } from '@foyer/web-ui/button';
import { ConfirmDialog } from '@foyer/web-ui/confirm-dialog';
import { Trash2 } from 'lucide-react';
import { type ReactElement, useState } from 'react';

interface RemoveButtonProps {
  /** "the route to Alder" */
  subject: string;
  description: string;
  isLoading: boolean;
  /** A successful removal is expected to unmount this button, and with it the dialog. */
  onConfirm: () => void;
}

export function RemoveButton({ subject, ...dialogProps }: RemoveButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="ghost"
        size="icon"
        aria-label={`Remove ${subject}`}
        icon={<Trash2 aria-hidden />}
        className="text-text-muted hover:bg-danger-subtle hover:text-danger [&_svg]:size-4"
        onClick={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={`Remove ${subject}?`}
          confirmLabel="Remove"
          onClose={() => setIsConfirming(false)}
          {...dialogProps}
        />
      )}
    </>
  );
}
