import { Button } from '@foyer/web-ui/button';
import { type ComponentProps, type ReactElement, useState } from 'react';

interface DialogButtonProps extends ComponentProps<typeof Button> {
  renderDialog: (onClose: () => void) => ReactElement;
}

/** Mounts its dialog on each press, so that a form starts from the current values. */
export function DialogButton({ renderDialog, ...buttonProps }: DialogButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant="secondary" {...buttonProps} onClick={() => setIsOpen(true)} />
      {isOpen && renderDialog(() => setIsOpen(false))}
    </>
  );
}
