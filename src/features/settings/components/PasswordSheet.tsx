import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { PasswordField } from '@/components/form/PasswordField';
import { LAST_FIELD_PROPS } from '@/components/form/TextField';
import { FormSheet } from '@/components/sheets/FormSheet';
import { currentPasswordField, newPasswordField } from '@/domain/account-fields';
import { useSignedInSession } from '@/hooks/useSession';
import { changePassword, type PasswordChange } from '@/services/api/generated';
import { showToast } from '@/utils/toast';

const passwordChangeFormSchema = z.object({
  currentPassword: currentPasswordField,
  newPassword: newPasswordField,
});

export function PasswordSheet({ onClose }: { onClose: () => void }) {
  const { client } = useSignedInSession();
  const form = useForm({
    resolver: zodResolver(passwordChangeFormSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });

  async function savePassword(body: PasswordChange) {
    await changePassword({ client, body });
    showToast('Password changed');
  }

  return (
    <FormSheet
      title="Change password"
      form={form}
      submitLabel="Save password"
      onSubmit={savePassword}
      onClose={onClose}
    >
      <PasswordField control={form.control} name="currentPassword" label="Current password" />
      <PasswordField
        isNew
        control={form.control}
        name="newPassword"
        label="New password"
        hint="Your other phones will be signed out."
        {...LAST_FIELD_PROPS}
      />
    </FormSheet>
  );
}
