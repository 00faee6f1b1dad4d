import { Button } from '@foyer/web-ui/button';
import { Dialog } from '@foyer/web-ui/dialog';
import type { ReactElement } from 'react';
import { CopyField } from '../../components/copy-field';
import { useCommunity } from '../portal/community-context';

export function TokenDialog({
  token,
  onClose,
}: {
  token: string;
  onClose: () => void;
}): ReactElement {
  const address = `${window.location.origin}/api/v1/communities/${useCommunity().id}`;
  return (
    <Dialog
      title="Copy your API key"
      description="It is shown only this once. Keep it as safe as a password."
      footer={<Button onClick={onClose}>Done</Button>}
      onClose={onClose}
    >
      <CopyField label="Key" buttonLabel="Copy the key" value={token} />
      <CopyField
        label="Your community’s API address"
        buttonLabel="Copy the address"
        value={address}
      />
    </Dialog>
  );
}
