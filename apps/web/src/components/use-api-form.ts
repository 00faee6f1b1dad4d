import {
  type ApiFormOptions,
  type FormSubmission,
  useValidatedForm,
} from '@foyer/api-client/api-form';
import type {
  FieldValues,
  Path,
  RegisterOptions,
  UseFormRegisterReturn,
  UseFormReturn,
} from 'react-hook-form';

export interface FormStatus extends FormSubmission {
  isDirty: boolean;
}

type FieldProps = UseFormRegisterReturn & { error: string | undefined };

interface ApiForm<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  /** Spread onto Form or FormDialog. */
  formProps: FormStatus;
  /** Spread the result onto TextField, TextArea or Select. */
  registerField: (name: Path<Input>, options?: RegisterOptions<Input>) => FieldProps;
}

export function useApiForm<Input extends FieldValues, Output>(
  options: ApiFormOptions<Input, Output>,
): ApiForm<Input, Output> {
  const { form, submission } = useValidatedForm(options, (error) => window.reportError(error));
  return {
    form,
    formProps: { ...submission, isDirty: form.formState.isDirty },
    registerField: (name, registerOptions) => ({
      ...form.register(name, registerOptions),
      error: form.getFieldState(name, form.formState).error?.message,
    }),
  };
}
