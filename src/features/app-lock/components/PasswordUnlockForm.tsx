import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { PasswordField } from '@/components/form/PasswordField';
import { Button } from '@/components/ui/Button';
import { showErrorToast } from '@/components/ui/error-toast';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Notice } from '@/components/ui/Notice';
import { passwordFormSchema } from '@/domain/account-fields';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { useServices } from '@/hooks/useServices';
import { useSignedInSession } from '@/hooks/useSession';
import { useSignOut } from '@/hooks/useSignOut';
import { useAppSelector } from '@/hooks/useWorkspace';
import { isConnectionError } from '@/services/api/api-errors';
import { verifyPassword } from '@/services/api/generated';
import { selectIsOffline } from '@/store/sync-selectors';
import { UNLOCK_REASON } from '../constants/biometric-methods';

/** Only the server can check the password, so offline the phone's passcode is offered too. */
export function PasswordUnlockForm({ onUnlock }: { onUnlock: () => void }) {
  const { biometrics } = useServices();
  const { client } = useSignedInSession();
  const signOut = useSignOut();
  const form = useForm({
    resolver: zodResolver(passwordFormSchema),
    defaultValues: { password: '' },
  });
  const { submitForm, isSubmitting, error } = useFormSubmission(form, async (body) => {
    await verifyPassword({ client, body });
    onUnlock();
  });
  const isOffline = useAppSelector(selectIsOffline) || isConnectionError(error);

  async function unlockWithPasscode() {
    if (await biometrics.promptForPasscode(UNLOCK_REASON)) onUnlock();
  }

  return (
    <>
      {isOffline && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          message="You're offline, so your password can't be checked."
          action={{
            label: "Use your phone's passcode",
            onPress: () => void unlockWithPasscode().catch(showErrorToast),
          }}
        />
      )}
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      {!isConnectionError(error) && <ErrorNotice error={error} />}
      <Button label="Unlock" isLoading={isSubmitting} onPress={submitForm} />
      <Button label="Sign out" variant="plain" onPress={signOut} />
    </>
  );
}
