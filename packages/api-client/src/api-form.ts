import { i18n } from '@foyer/contracts/i18n';
import { renderMessage } from '@foyer/contracts/messages';
import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
  useForm,
} from 'react-hook-form';
import type * as z from 'zod';
import { ApiError, getErrorReason } from './api-error';

export interface ApiFormOptions<Input extends FieldValues, Output, Result = unknown> {
  /** The contract's schema, so that the form and the API apply the same rules. */
  schema: z.ZodType<Output, Input>;
  /** Must name every field that the form shows. */
  defaultValues: NoInfer<DefaultValues<Input>>;
  /**
   * `changes` holds the edited fields, and is undefined if there are none. An edit form sends only
   * these, which preserves another person's concurrent changes to the other fields.
   */
  onSubmit: (values: Output, changes: Partial<Output> | undefined) => Promise<Result>;
  /** Shows a failure without fieldErrors under this field. For a form that has only one. */
  errorField?: NoInfer<Path<Input>>;
}

export interface FormSubmission {
  onSubmit: () => Promise<void>;
  isSubmitting: boolean;
  /** A failure that belongs to no field. */
  error: string | undefined;
}

/** `errors` nests as the form's values do. A `ref` is the field's element. */
function translateErrors(errors: object): void {
  for (const [name, error] of Object.entries(errors)) {
    if (name === 'ref' || typeof error !== 'object') continue;
    if (typeof error.message === 'string') error.message = renderMessage(i18n, error.message);
    translateErrors(error);
  }
}

/** Validates, submits once at a time, and shows a failure on its fields. Typed values are kept. */
export function useValidatedForm<Input extends FieldValues, Output>(
  { schema, defaultValues, onSubmit, errorField }: ApiFormOptions<Input, Output>,
  onUnexpectedError: (error: unknown) => void,
): { form: UseFormReturn<Input, unknown, Output>; submission: FormSubmission } {
  const form = useForm<Input, unknown, Output>({
    defaultValues,
    resolver: async (values, context, options) => {
      const result = await zodResolver(schema)(values, context, options);
      translateErrors(result.errors);
      return result;
    },
  });
  // formState.isSubmitting changes only at the next render, which a double tap can precede.
  const isSubmittingRef = useRef(false);

  function isFormField(name: string): name is Path<Input> {
    return name in defaultValues;
  }

  function pickChanges(values: Output): Partial<Output> | undefined {
    // formState.dirtyFields omits a field that was changed with setValue.
    const initialInput: FieldValues = form.formState.defaultValues ?? {};
    const currentInput: FieldValues = form.getValues();
    const changes: Partial<Output> = {};
    for (const name in values) {
      const isEdited = JSON.stringify(currentInput[name]) !== JSON.stringify(initialInput[name]);
      if (isEdited) changes[name] = values[name];
    }
    return Object.keys(changes).length > 0 ? changes : undefined;
  }

  function showFailure(error: unknown): void {
    if (!(error instanceof ApiError)) onUnexpectedError(error);
    const fieldErrors = Object.entries(error instanceof ApiError ? error.fieldErrors : {});
    if (fieldErrors.length === 0) {
      form.setError(errorField ?? 'root', { message: getErrorReason(error) });
    }
    for (const [name, message] of fieldErrors) {
      form.setError(isFormField(name) ? name : 'root', { message });
    }
  }

  async function submitForm(): Promise<void> {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    try {
      await form.handleSubmit((values) => onSubmit(values, pickChanges(values)))();
    } catch (error) {
      showFailure(error);
    } finally {
      isSubmittingRef.current = false;
    }
  }

  const { isSubmitting, errors } = form.formState;
  return { form, submission: { onSubmit: submitForm, isSubmitting, error: errors.root?.message } };
}
