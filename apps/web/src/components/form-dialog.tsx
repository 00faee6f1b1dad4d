import { Button } from '@foyer/web-ui/button';
import { Dialog } from '@foyer/web-ui/dialog';
import { type ReactElement, type ReactNode, useId, useState } from 'react';
import { DiscardDialog } from './discard-dialog';
import { Form } from './form';
import { useNavigationGuard } from './navigation-guard';
import type { FormStatus } from './use-api-form';

interface FormDialogProps extends FormStatus {
  title: string;
  description?: ReactNode;
  submitLabel: string;
  isWide?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A dialog with Cancel and submit buttons. Closing it, Back and a reload ask before discarding edits. */
export function FormDialog({
  title,
  description,
  submitLabel,
  isWide,
  onClose,
  ...formProps
}: FormDialogProps): ReactElement {
  const formId = useId();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  useNavigationGuard(formProps.isDirty && !formProps.isSubmitting);

  function requestClose(): void {
    if (formProps.isSubmitting) return;
    if (formProps.isDirty) setIsConfirmingDiscard(true);
    else onClose();
  }

  return (
    <Dialog
      title={title}
      description={description}
      className={isWide ? 'sm:max-w-4xl' : undefined}
      onClose={requestClose}
      footer={
        <>
          <Button variant="secondary" onClick={requestClose}>
            Cancel
          </Button>
          <Button type="submit" form={formId} isLoading={formProps.isSubmitting}>
            {submitLabel}
          </Button>
        </>
      }
    >
      <Form id={formId} {...formProps} />
      {isConfirmingDiscard && (
        <DiscardDialog onConfirm={onClose} onClose={() => setIsConfirmingDiscard(false)} />
      )}
    </Dialog>
  );
}
