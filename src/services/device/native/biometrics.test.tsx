import * as LocalAuthentication from 'expo-local-authentication';
import { Platform } from 'react-native';
import { nativeBiometrics } from './biometrics';

jest.mock('expo-local-authentication', () => ({
  AuthenticationType: { FINGERPRINT: 1, FACIAL_RECOGNITION: 2 },
  authenticateAsync: jest.fn(),
  isEnrolledAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
}));

describe('nativeBiometrics', () => {
  it.each([
    [{ success: true }, 'success'],
    [{ success: false, error: 'authentication_failed' }, 'failure'],
    [{ success: false, error: 'user_cancel' }, 'failure'],
    [{ success: false, error: 'lockout' }, 'fallback'],
    [{ success: false, error: 'user_fallback' }, 'fallback'],
  ])('converts %j to %s', async (nativeResult, expectedResult) => {
    LocalAuthentication.authenticateAsync.mockResolvedValue(nativeResult);

    expect(await nativeBiometrics.promptForBiometrics('Unlock')).toBe(expectedResult);
  });

  it('disables the passcode in the biometric prompt', async () => {
    LocalAuthentication.authenticateAsync.mockResolvedValue({ success: true });

    await nativeBiometrics.promptForBiometrics('Unlock');

    expect(LocalAuthentication.authenticateAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ disableDeviceFallback: true }),
    );
  });

  it('names Face ID on iOS only', async () => {
    LocalAuthentication.isEnrolledAsync.mockResolvedValue(true);
    LocalAuthentication.supportedAuthenticationTypesAsync.mockResolvedValue([2]);

    expect(await nativeBiometrics.getEnrolledMethod()).toBe(
      Platform.select({ ios: 'faceId', android: 'biometrics' }),
    );
  });
});
