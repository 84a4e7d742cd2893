import type { BiometricMethod, BiometricResult, Biometrics } from '@/services/device/biometrics';
import type { Dialogs } from '@/services/device/dialogs';

/** Shows each prompt as a dialog whose buttons are the sensor's possible results. */
export class FakeBiometrics implements Biometrics {
  constructor(
    private readonly dialogs: Dialogs,
    public enrolledMethod?: BiometricMethod,
  ) {}

  async getEnrolledMethod(): Promise<BiometricMethod | undefined> {
    return this.enrolledMethod;
  }

  async promptForBiometrics(reason: string): Promise<BiometricResult> {
    if (!this.enrolledMethod) return 'fallback';
    const action = await this.dialogs.show<{ label: string; result: BiometricResult }>({
      title: 'Simulated biometrics',
      message: reason,
      actions: [
        { label: 'Match', result: 'success' },
        { label: 'Lockout', result: 'fallback' },
      ],
      cancelLabel: 'No match',
    });
    return action?.result ?? 'failure';
  }

  async promptForPasscode(reason: string): Promise<boolean> {
    const actions = [{ label: 'Correct passcode' }];
    const action = await this.dialogs.show({
      title: 'Simulated passcode',
      message: reason,
      actions,
    });
    return action !== undefined;
  }
}
