import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { LAST_FIELD_PROPS, NAME_INPUT_PROPS, TextField } from '@/components/form/TextField';
import { FormSheet } from '@/components/sheets/FormSheet';
import { displayNameField } from '@/domain/account-fields';
import { useSignedInSession } from '@/hooks/useSession';
import { useProfileUpdate } from '../hooks/useProfileUpdate';

const profileFormSchema = z.object({ displayName: displayNameField });

export function ProfileSheet({ onClose }: { onClose: () => void }) {
  const { displayName } = useSignedInSession().user;
  const saveProfile = useProfileUpdate();
  const form = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: { displayName },
  });

  return (
    <FormSheet
      title="Your profile"
      form={form}
      submitLabel="Save profile"
      onSubmit={saveProfile}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="displayName"
        label="Your name"
        hint="Your team sees it beside your changes."
        {...NAME_INPUT_PROPS}
        {...LAST_FIELD_PROPS}
      />
    </FormSheet>
  );
}
