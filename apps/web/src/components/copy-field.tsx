import { Button } from '@foyer/web-ui/button';
import { TextField } from '@foyer/web-ui/text-field';
import { toast } from '@foyer/web-ui/toaster';
import { Copy } from 'lucide-react';
import type { ReactElement } from 'react';

interface CopyFieldProps {
  label: string;
  buttonLabel: string;
  value: string;
}

export function CopyField({ label, buttonLabel, value }: CopyFieldProps): ReactElement {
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
