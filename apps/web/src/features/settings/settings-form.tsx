import { Button } from '@foyer/web-ui/button';
import type { ReactElement, ReactNode } from 'react';
import { Form } from '../../components/form';
import { useNavigationGuard } from '../../components/navigation-guard';
import type { FormStatus } from '../../components/use-api-form';
import { SettingsCard } from './settings-card';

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
    <SettingsCard title={title} description={description}>
      <Form {...formProps}>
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
    </SettingsCard>
  );
}
