import { Button } from '@foyer/web-ui/button';
import { Dialog } from '@foyer/web-ui/dialog';
import { TextField } from '@foyer/web-ui/text-field';
import { toast } from '@foyer/web-ui/toaster';
import { Copy } from 'lucide-react';
import type { ReactElement } from 'react';
import { useCommunity } from '../portal/community-context';

interface CopyFieldProps {
  label: string;
  buttonLabel: string;
  value: string;
}

function CopyField({ label, buttonLabel, value }: CopyFieldProps): ReactElement {
  async function copyValue(): Promise<void> {
    try {
      await navigator.clipboard.writeText(value);
      toast.success('Copied');
    } catch {
      toast.error('Select the text and copy it yourself');
    }
  }

  return (
    <div className="grid grid-cols-[minmax(0,1fr)_auto] items-end gap-3">
      <TextField label={label} value={value} readOnly onFocus={({ target }) => target.select()} />
      <Button
        variant="secondary"
        size="icon"
        aria-label={buttonLabel}
        icon={<Copy aria-hidden />}
        onClick={copyValue}
      />
    </div>
  );
}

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
