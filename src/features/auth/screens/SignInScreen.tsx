import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { PasswordField } from '@/components/form/PasswordField';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Notice } from '@/components/ui/Notice';
import { TextButton } from '@/components/ui/TextButton';
import { accountEmailField, currentPasswordField } from '@/domain/account-fields';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { useSessionManager, useSessionState } from '@/hooks/useSession';
import { AuthFooter, AuthLayout } from '@/layouts/AuthLayout';
import { signIn } from '@/services/api/generated';
import { AccountEmailField } from '../components/AccountEmailField';

const signInFormSchema = z.object({ email: accountEmailField, password: currentPasswordField });

export function SignInScreen() {
  const sessionManager = useSessionManager();
  const sessionState = useSessionState();
  const form = useForm({
    resolver: zodResolver(signInFormSchema),
    defaultValues: { email: '', password: '' },
  });
  const { submitForm, isSubmitting, error } = useFormSubmission(form, async (body) => {
    const { data: session } = await signIn({ client: sessionManager.publicClient, body });
    await sessionManager.startSession(session);
  });

  function openPasswordReset() {
    router.navigate({ pathname: '/forgot-password', params: { email: form.getValues('email') } });
  }

  return (
    <AuthLayout title="Sign in">
      {sessionState.status === 'signedOut' && sessionState.notice ? (
        <Notice
          tone="warning"
          icon="information-circle-outline"
          title="You've been signed out"
          message={sessionState.notice}
        />
      ) : null}
      <AccountEmailField control={form.control} name="email" />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <View className="items-end">
        <TextButton label="Forgot password?" onPress={openPasswordReset} />
      </View>
      <ErrorNotice error={error} onRetry={submitForm} />
      <Button label="Sign in" isLoading={isSubmitting} onPress={submitForm} />
      <AuthFooter
        text="New here?"
        label="Create an account"
        onPress={() => router.navigate('/sign-up')}
      />
    </AuthLayout>
  );
}
