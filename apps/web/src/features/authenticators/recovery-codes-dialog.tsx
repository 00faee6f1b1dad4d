import { Button } from '@foyer/web-ui/button';
import { getButtonClasses } from '@foyer/web-ui/button-classes';
import { Dialog } from '@foyer/web-ui/dialog';
import { Download } from 'lucide-react';
import type { ReactElement } from 'react';

interface RecoveryCodesDialogProps {
  recoveryCodes: string[];
  onClose: () => void;
}

export function RecoveryCodesDialog({
  recoveryCodes,
  onClose,
}: RecoveryCodesDialogProps): ReactElement {
  return (
    <Dialog
      title="Save your recovery codes"
      description="Each one signs you in once if you lose your authenticator app. They aren’t shown again, so keep them somewhere other than your mailbox."
      onClose={onClose}
      footer={
        <>
          <a
            download="foyer-recovery-codes.txt"
            href={`data:text/plain,${encodeURIComponent(recoveryCodes.join('\n'))}`}
            className={getButtonClasses({ variant: 'secondary' })}
          >
            <Download aria-hidden />
            Download
          </a>
          <Button onClick={onClose}>I saved them</Button>
        </>
      }
    >
      <ul
        aria-label="Recovery codes"
        className="grid gap-2 rounded-panel bg-surface-muted p-4 text-center font-mono sm:grid-cols-2"
      >
        {recoveryCodes.map((recoveryCode) => (
          <li key={recoveryCode}>{recoveryCode}</li>
        ))}
      </ul>
    </Dialog>
  );
}
