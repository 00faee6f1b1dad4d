import { Banner } from '@foyer/web-ui/banner';
import { mergeClassNames } from '@foyer/web-ui/class-names';
import type { ReactElement, ReactNode, SyntheticEvent } from 'react';
import type { FormStatus } from './use-api-form';

interface FormProps extends FormStatus {
  id?: string;
  className?: string;
  children: ReactNode;
}

export function Form({ id, className, error, onSubmit, children }: FormProps): ReactElement {
  function handleSubmit(event: SyntheticEvent): void {
    event.preventDefault();
    // React propagates events through portals, from a dialog's form to the form that rendered it.
    event.stopPropagation();
    onSubmit();
  }

  return (
    <form
      id={id}
      noValidate
      className={mergeClassNames('flex flex-col gap-5', className)}
      onSubmit={handleSubmit}
    >
      {error && <Banner tone="danger">{error}</Banner>}
      {children}
    </form>
  );
}
