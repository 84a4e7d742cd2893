import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { PasswordField } from '@/components/form/PasswordField';
import { NAME_INPUT_PROPS, TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { accountEmailField, displayNameField, newPasswordField } from '@/domain/account-fields';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { useSessionManager } from '@/hooks/useSession';
import { AuthFooter, AuthLayout } from '@/layouts/AuthLayout';
import { signUp } from '@/services/api/generated';
import { AccountEmailField } from '../components/AccountEmailField';

const signUpFormSchema = z.object({
  displayName: displayNameField,
  email: accountEmailField,
  password: newPasswordField,
});

export function SignUpScreen() {
  const sessionManager = useSessionManager();
  const form = useForm({
    resolver: zodResolver(signUpFormSchema),
    defaultValues: { displayName: '', email: '', password: '' },
  });
  const { submitForm, isSubmitting, error } = useFormSubmission(form, async (body) => {
    const { data: session } = await signUp({ client: sessionManager.publicClient, body });
    await sessionManager.startSession(session);
  });

  return (
    <AuthLayout title="Create your account">
      <TextField
        control={form.control}
        name="displayName"
        label="Your name"
        placeholder="As your team knows you"
        {...NAME_INPUT_PROPS}
      />
      <AccountEmailField control={form.control} name="email" />
      <PasswordField
        isNew
        control={form.control}
        name="password"
        label="Password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <ErrorNotice error={error} onRetry={submitForm} />
      <Button
        label="Create account"
        isLoading={isSubmitting}
        onPress={submitForm}
        className="mt-1"
      />
      <AuthFooter
        text="Already have an account?"
        label="Sign in"
        onPress={() => router.dismissTo('/sign-in')}
      />
    </AuthLayout>
  );
}
