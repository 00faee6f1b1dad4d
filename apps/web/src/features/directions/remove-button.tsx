import { Trash2 } from 'lucide-react';
import type { ReactElement } from 'react';
import { ConfirmedActionButton } from '../../components/confirmed-action-button';

interface RemoveButtonProps {
  /** "the route to Alder" */
  subject: string;
  description: string;
  onConfirm: () => Promise<unknown>;
}

export function RemoveButton({ subject, ...actionProps }: RemoveButtonProps): ReactElement {
  return (
    <ConfirmedActionButton
      label="Remove"
      buttonProps={{
        variant: 'ghost',
        size: 'icon',
        'aria-label': `Remove ${subject}`,
        className: 'text-text-muted hover:bg-danger-subtle hover:text-danger [&_svg]:size-[1em]',
        children: <Trash2 aria-hidden />,
      }}
      title={`Remove ${subject}?`}
      successMessage={`Removed ${subject}`}
      {...actionProps}
    />
  );
}
