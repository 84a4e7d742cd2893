import { useEffect, useState } from 'react';
import { showErrorToast } from '@/components/ui/error-toast';
import { useServices } from '@/hooks/useServices';
import { useAppSelector, useWorkspace } from '@/hooks/useWorkspace';
import type { BiometricMethod } from '@/services/device/biometrics';
import { showToast } from '@/utils/toast';
import { ENABLE_REASON, METHOD_DESCRIPTIONS } from '../constants/biometric-methods';

export function useBiometricsSetting() {
  const { biometrics } = useServices();
  const workspace = useWorkspace();
  const isEnabled = useAppSelector((state) => state.deviceSettings.biometricsEnabled);
  const [enrolledMethod, setEnrolledMethod] = useState<BiometricMethod>();

  useEffect(() => {
    void biometrics.getEnrolledMethod().then(setEnrolledMethod);
  }, [biometrics]);

  /**
   * Enabling requires one successful prompt, which also asks for the Face ID permission.
   * Shows a failure as a toast and resolves with false.
   */
  async function setIsEnabled(biometricsEnabled: boolean): Promise<boolean> {
    try {
      if (
        biometricsEnabled &&
        (await biometrics.promptForBiometrics(ENABLE_REASON)) !== 'success'
      ) {
        showToast("Your phone couldn't confirm that it's you.", 'error');
        return false;
      }
      await workspace.updateDeviceSettings({ biometricsEnabled });
      return true;
    } catch (error) {
      showErrorToast(error);
      return false;
    }
  }

  return {
    isEnabled,
    isEnrolled: enrolledMethod !== undefined,
    method: METHOD_DESCRIPTIONS[enrolledMethod ?? 'biometrics'],
    setIsEnabled,
  };
}
