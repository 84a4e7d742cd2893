import { useEffect, useEffectEvent, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/useServices';
import { useSignedInSession } from '@/hooks/useSession';
import type { BiometricResult } from '@/services/device/biometrics';
import { LockLayout } from '../components/LockLayout';
import { PasswordUnlockForm } from '../components/PasswordUnlockForm';
import { UNLOCK_REASON, type MethodDescription } from '../constants/biometric-methods';

const MAX_FAILED_PROMPT_COUNT = 3;

interface LockScreenProps {
  method: MethodDescription;
  onUnlock: () => void;
}

export function LockScreen({ method, onUnlock }: LockScreenProps) {
  const { appLifecycle, biometrics } = useServices();
  const { user } = useSignedInSession();
  const [failedPromptCount, setFailedPromptCount] = useState(0);
  const [hasFallenBack, setHasFallenBack] = useState(false);
  const needsPassword = hasFallenBack || failedPromptCount >= MAX_FAILED_PROMPT_COUNT;

  function handleResult(result: BiometricResult) {
    if (result === 'success') onUnlock();
    else if (result === 'fallback') setHasFallenBack(true);
    else setFailedPromptCount((count) => count + 1);
  }

  function showPrompt() {
    biometrics
      .promptForBiometrics(UNLOCK_REASON)
      .then(handleResult, () => handleResult('fallback'));
  }

  const showAutomaticPrompt = useEffectEvent(() => {
    if (!needsPassword) showPrompt();
  });

  // The OS closes the prompt when the app leaves the foreground, and shows none in the background.
  useEffect(() => {
    showAutomaticPrompt();
    return appLifecycle.subscribe((isInForeground) => {
      if (isInForeground) showAutomaticPrompt();
    });
  }, [appLifecycle]);

  return (
    <LockLayout icon="lock-closed" title="Cuebook is locked" message={user.email}>
      {needsPassword ? (
        <PasswordUnlockForm onUnlock={onUnlock} />
      ) : (
        <>
          {failedPromptCount > 0 && (
            <Text role="alert" color="secondary" className="text-center">
              That didn't work. Try again, or use your password.
            </Text>
          )}
          <Button label={`Unlock with ${method.name}`} icon={method.icon} onPress={showPrompt} />
          <Button label="Use password" variant="plain" onPress={() => setHasFallenBack(true)} />
        </>
      )}
    </LockLayout>
  );
}
