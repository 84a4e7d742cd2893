import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { useServices } from '@/hooks/useServices';
import type { InviteAcceptance, OrganisationDetails } from '@/services/api/generated';
import { inviteFormSchema, organisationFormSchema } from '../utils/organisation-forms';
import { OrganisationFields } from './OrganisationFields';

interface SetupFormProps<Values> {
  onSubmit: (values: Values) => Promise<void>;
}

export function CreateOrganisationForm({ onSubmit }: SetupFormProps<OrganisationDetails>) {
  const { currencyCode, timeZone } = useServices().getRegion();
  const form = useForm({
    resolver: zodResolver(organisationFormSchema),
    defaultValues: { name: '', currency: currencyCode ?? '', timeZone },
  });
  const { submitForm, isSubmitting, error } = useFormSubmission(form, onSubmit);

  return (
    <>
      <OrganisationFields control={form.control} />
      <ErrorNotice error={error} onRetry={submitForm} />
      <Button
        label="Create organisation"
        isLoading={isSubmitting}
        onPress={submitForm}
        className="mt-1"
      />
    </>
  );
}

export function JoinOrganisationForm({ onSubmit }: SetupFormProps<InviteAcceptance>) {
  const form = useForm({ resolver: zodResolver(inviteFormSchema), defaultValues: { code: '' } });
  const { submitForm, isSubmitting, error } = useFormSubmission(form, onSubmit);

  return (
    <>
      <TextField
        control={form.control}
        name="code"
        label="Invite code"
        placeholder="ABCD-2345"
        hint="The Owner creates one in Settings, under Team."
        icon="ticket-outline"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <ErrorNotice error={error} onRetry={submitForm} />
      <Button
        label="Join organisation"
        isLoading={isSubmitting}
        onPress={submitForm}
        className="mt-1"
      />
    </>
  );
}
