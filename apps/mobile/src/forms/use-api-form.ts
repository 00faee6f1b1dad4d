import {
  type ApiFormOptions,
  type FormSubmission,
  useValidatedForm,
} from '@foyer/api-client/api-form';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useAdapters } from '../adapters/adapters';

export interface ApiForm<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  /** Spread onto FormScreen. */
  screenProps: FormSubmission;
}

/** useValidatedForm for a screen. It sends unexpected errors to the crash reporter. */
export function useApiForm<Input extends FieldValues, Output>(
  options: ApiFormOptions<Input, Output>,
): ApiForm<Input, Output> {
  const { crashReporter } = useAdapters();
  const { form, submission } = useValidatedForm(options, (error) =>
    crashReporter.reportError(error),
  );
  return { form, screenProps: submission };
}
