import { useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

const CLOSE_ANIMATION_MS = 500;

export interface FormSubmission {
  /** Validates, then runs the handler. A second call while it runs is ignored. */
  submitForm: () => void;
  isSubmitting: boolean;
  /** True while the handler runs and just after it succeeds, when its navigation takes effect. */
  isSaving: () => boolean;
  /** What the handler threw; undefined after a success. */
  error: unknown;
}

export function useFormSubmission<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  onSubmit: (values: Output) => Promise<void>,
): FormSubmission {
  const isRunningRef = useRef(false);
  const ignoreUntilRef = useRef(0);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [error, setError] = useState<unknown>();

  // A saved form stays on screen while it animates away, where a second tap can reach it.
  const isSaving = () => isRunningRef.current || Date.now() < ignoreUntilRef.current;

  async function submitValues(values: Output) {
    if (isSaving()) return;
    isRunningRef.current = true;
    Keyboard.dismiss();
    setIsSubmitting(true);
    setError(undefined);
    try {
      await onSubmit(values);
      ignoreUntilRef.current = Date.now() + CLOSE_ANIMATION_MS;
    } catch (caughtError) {
      setError(caughtError);
    }
    setIsSubmitting(false);
    isRunningRef.current = false;
  }

  return {
    submitForm: () => void form.handleSubmit(submitValues)(),
    isSubmitting,
    isSaving,
    error,
  };
}
