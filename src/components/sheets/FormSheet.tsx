import type { PropsWithChildren, ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { DISCARD_CHANGES_CONFIRMATION, useConfirm } from '@/hooks/useConfirm';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { Sheet } from './Sheet';

type FormSheetProps<Input extends FieldValues, Output> = PropsWithChildren<{
  title: string;
  form: UseFormReturn<Input, unknown, Output>;
  submitLabel: string;
  /** The sheet closes unless it resolves with false, and shows the error when it rejects. */
  onSubmit: (values: Output) => Promise<boolean | void>;
  onClose: () => void;
  /** Shown under the submit button, such as Delete. */
  footer?: ReactNode;
}>;

/** A short form. Closing it with changes asks first. */
export function FormSheet<Input extends FieldValues, Output>(props: FormSheetProps<Input, Output>) {
  const { title, form, submitLabel, onSubmit, onClose, footer, children } = props;
  const confirmAction = useConfirm();
  const { isDirty } = useFormState({ control: form.control });
  const { submitForm, isSubmitting, error } = useFormSubmission(form, async (values) => {
    if ((await onSubmit(values)) !== false) onClose();
  });

  async function requestClose() {
    if (!isDirty || (await confirmAction(DISCARD_CHANGES_CONFIRMATION))) onClose();
  }

  return (
    <Sheet title={title} isDismissible={!isDirty} onClose={() => void requestClose()}>
      {children}
      <ErrorNotice error={error} onRetry={submitForm} />
      <Button label={submitLabel} isLoading={isSubmitting} onPress={submitForm} className="mt-1" />
      {footer}
    </Sheet>
  );
}
