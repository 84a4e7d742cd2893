import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { PasswordField } from '@/components/form/PasswordField';
import { LAST_FIELD_PROPS } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Notice } from '@/components/ui/Notice';
import { passwordFormSchema } from '@/domain/account-fields';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { Sheet } from './Sheet';

interface DeletionSheetProps {
  title: string;
  /** What is deleted, and what stays. */
  message: string;
  onDelete: (body: { password: string }) => Promise<void>;
  onClose: () => void;
}

/** Confirms a permanent deletion with the user's password. */
export function DeletionSheet({ title, message, onDelete, onClose }: DeletionSheetProps) {
  const form = useForm({
    resolver: zodResolver(passwordFormSchema),
    defaultValues: { password: '' },
  });
  const { submitForm, isSubmitting, error } = useFormSubmission(form, onDelete);

  return (
    <Sheet title={title} onClose={onClose}>
      <Notice
        tone="warning"
        icon="warning-outline"
        title="This can't be undone"
        message={message}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        {...LAST_FIELD_PROPS}
      />
      <ErrorNotice error={error} onRetry={submitForm} />
      <Button
        label="Delete permanently"
        variant="danger"
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </Sheet>
  );
}
