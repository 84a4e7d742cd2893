import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { accountEmailField } from '@/domain/account-fields';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { useSessionManager } from '@/hooks/useSession';
import { AuthFooter, AuthLayout } from '@/layouts/AuthLayout';
import { requestPasswordReset } from '@/services/api/generated';
import { AccountEmailField } from '../components/AccountEmailField';

const resetFormSchema = z.object({ email: accountEmailField });

function returnToSignIn() {
  router.dismissTo('/sign-in');
}

export function ForgotPasswordScreen() {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const { publicClient } = useSessionManager();
  const [requestedEmail, setRequestedEmail] = useState<string>();
  const form = useForm({ resolver: zodResolver(resetFormSchema), defaultValues: { email } });
  const { submitForm, isSubmitting, error } = useFormSubmission(form, async (body) => {
    await requestPasswordReset({ client: publicClient, body });
    setRequestedEmail(body.email);
  });

  if (requestedEmail) {
    return (
      <AuthLayout
        title="Check your e-mail"
        description={`If ${requestedEmail} has an account, a link to choose a new password is on its way. It works for an hour.`}
      >
        <Button label="Back to sign in" onPress={returnToSignIn} className="mt-1" />
        <AuthFooter
          text="Nothing, even in spam?"
          label="Try again"
          onPress={() => setRequestedEmail(undefined)}
        />
      </AuthLayout>
    );
  }
  return (
    <AuthLayout
      title="Reset your password"
      description="We'll e-mail you a link to choose a new one."
    >
      <AccountEmailField
        control={form.control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <ErrorNotice error={error} onRetry={submitForm} />
      <Button
        label="Send the link"
        isLoading={isSubmitting}
        onPress={submitForm}
        className="mt-1"
      />
      <AuthFooter text="Remembered it?" label="Sign in" onPress={returnToSignIn} />
    </AuthLayout>
  );
}
