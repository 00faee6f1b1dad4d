import type { ApiFormOptions } from '@foyer/api-client/api-form';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { type ApiForm, useApiForm } from './use-api-form';
import { useDiscardPrompt } from './use-discard-prompt';

interface ModalFormOptions<Input extends FieldValues, Output, Result>
  extends ApiFormOptions<Input, Output, Result> {
  /** Receives the result of `onSubmit` and leaves the form. The default goes back. */
  onSaved?: (result: Result) => void;
}

/** useApiForm for a modal: it asks before discarding changes, and closes once they are saved. */
export function useModalForm<Input extends FieldValues, Output, Result>({
  onSubmit,
  onSaved = () => router.back(),
  ...options
}: ModalFormOptions<Input, Output, Result>): ApiForm<Input, Output> {
  const [savedSubmission, setSavedSubmission] = useState<{ result: Result }>();
  const apiForm = useApiForm<Input, Output>({
    ...options,
    onSubmit: async (values, changes) =>
      setSavedSubmission({ result: await onSubmit(values, changes) }),
  });
  useDiscardPrompt(apiForm.form.formState.isDirty && !savedSubmission);

  // Navigation waits for the render that has turned the prompt off.
  const handleSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (savedSubmission) handleSaved(savedSubmission.result);
  }, [savedSubmission]);

  return apiForm;
}
