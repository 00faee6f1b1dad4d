import { Button } from '@foyer/web-ui/button';
import { Card } from '@foyer/web-ui/card';
import type { ReactElement, ReactNode } from 'react';
import { Form } from '../../components/form';
import type { FormStatus } from '../../components/use-api-form';
import { useNavigationGuard } from '../portal/navigation-guard';

interface SettingsFormProps extends FormStatus {
  title: string;
  description: string;
  submitLabel: string;
  children: ReactNode;
}

export function SettingsForm({
  title,
  description,
  submitLabel,
  children,
  ...formProps
}: SettingsFormProps): ReactElement {
  useNavigationGuard(formProps.isDirty);
  return (
    <Card variant="panel" className="grid grid-cols-1 gap-x-10 gap-y-5 md:grid-cols-3 md:p-6">
      <div className="space-y-1">
        <h2 className="font-bold text-xl tracking-tight">{title}</h2>
        <p className="text-pretty text-sm text-text-muted">{description}</p>
      </div>
      <Form className="md:col-span-2" {...formProps}>
        {children}
        <div className="flex flex-wrap items-center justify-end gap-4">
          {formProps.isDirty && <p className="text-sm text-warning">Not saved yet</p>}
          <Button
            type="submit"
            variant={formProps.isDirty ? 'primary' : 'secondary'}
            isLoading={formProps.isSubmitting}
          >
            {submitLabel}
          </Button>
        </div>
      </Form>
    </Card>
  );
}
