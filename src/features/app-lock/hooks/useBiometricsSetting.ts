import { useEffect, useState } from 'react';
import { showErrorToast } from '@/components/ui/error-toast';
import { useServices } from '@/hooks/useServices';
import { useAppSelector, useWorkspace } from '@/hooks/useWorkspace';
import type { BiometricMethod } from '@/services/device/biometrics';
import { showToast } from '@/utils/toast';
import { METHOD_DESCRIPTIONS } from '../constants/biometric-methods';

export function useBiometricsSetting() {
  const { biometrics } = useServices();
  const workspace = useWorkspace();
  const isEnabled = useAppSelector((state) => state.deviceSettings.biometricsEnabled);
  const [enrolledMethod, setEnrolledMethod] = useState<BiometricMethod>();

  useEffect(() => {
    void biometrics.getEnrolledMethod().then(setEnrolledMethod);
  }, [biometrics]);

  /** Enabling requires one successful prompt, which also asks for the Face ID permission. */
  async function saveSetting(biometricsEnabled: boolean) {
    if (
      biometricsEnabled &&
      (await biometrics.promptForBiometrics("Confirm that it's you")) !== 'success'
    ) {
      return showToast("Your phone couldn't confirm that it's you.", 'error');
    }
    await workspace.updateDeviceSettings({ biometricsEnabled, biometricsOffered: true });
  }

  return {
    isEnabled,
    isEnrolled: enrolledMethod !== undefined,
    method: METHOD_DESCRIPTIONS[enrolledMethod ?? 'biometrics'],
    setIsEnabled: (value: boolean) => void saveSetting(value).catch(showErrorToast),
  };
}
