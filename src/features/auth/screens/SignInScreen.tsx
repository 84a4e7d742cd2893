import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { EMAIL_INPUT_PROPS, TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { createTextField, EMAIL_MESSAGES } from '@/domain/form-fields';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { useSessionManager } from '@/hooks/useSession';
import { AuthLayout } from '@/layouts/AuthLayout';
import { signIn } from '@/services/api/generated';
import { zSignInRequest } from '@/services/api/generated/zod.gen';

const signInFormSchema = z.object({
  email: createTextField(zSignInRequest.shape.email, {
    ...EMAIL_MESSAGES,
    required: 'Enter your e-mail address.',
  }),
  password: z.string().min(1, 'Enter your password.'),
});

export function SignInScreen() {
  const sessionManager = useSessionManager();
  const form = useForm({
    resolver: zodResolver(signInFormSchema),
    defaultValues: { email: '', password: '' },
  });
  const { submitForm, isSubmitting, error } = useFormSubmission(form, async (body) => {
    const { data: session } = await signIn({ client: sessionManager.publicClient, body });
    await sessionManager.startSession(session);
  });

  return (
    <AuthLayout title="Sign in">
      <TextField
        control={form.control}
        name="email"
        label="E-mail"
        placeholder="you@example.com"
        autoComplete="email"
        {...EMAIL_INPUT_PROPS}
      />
      <TextField
        control={form.control}
        name="password"
        label="Password"
        placeholder="Your password"
        icon="lock-closed-outline"
        secureTextEntry
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <ErrorNotice error={error} onRetry={submitForm} />
      <Button label="Sign in" isLoading={isSubmitting} onPress={submitForm} />
    </AuthLayout>
  );
}
