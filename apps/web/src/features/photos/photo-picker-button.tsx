import { Button } from '@foyer/web-ui/button';
import { ImagePlus } from 'lucide-react';
import { type ChangeEvent, type ComponentProps, type ReactElement, useRef } from 'react';

interface PhotoPickerButtonProps extends ComponentProps<typeof Button> {
  onPick: (file: File) => void;
}

export function PhotoPickerButton({
  onPick,
  ...buttonProps
}: PhotoPickerButtonProps): ReactElement {
  const inputRef = useRef<HTMLInputElement>(null);

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    const file = target.files?.[0];
    // Without the reset, choosing the same file again fires no event.
    target.value = '';
    if (file) onPick(file);
  }

  return (
    <>
      <Button
        variant="secondary"
        icon={<ImagePlus aria-hidden />}
        onClick={() => inputRef.current?.click()}
        {...buttonProps}
      />
      <input
        ref={inputRef}
        hidden
        type="file"
        accept="image/jpeg,image/png,image/webp"
        onChange={handleChange}
      />
    </>
  );
}
