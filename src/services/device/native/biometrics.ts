import {
  authenticateAsync,
  AuthenticationType,
  isEnrolledAsync,
  supportedAuthenticationTypesAsync,
  type LocalAuthenticationError,
} from 'expo-local-authentication';
import { Platform } from 'react-native';
import type { Biometrics } from '../biometrics';

const FALLBACK_ERRORS: LocalAuthenticationError[] = [
  'lockout',
  'not_available',
  'not_enrolled',
  'passcode_not_set',
  'user_fallback',
];

export const nativeBiometrics: Biometrics = {
  async getEnrolledMethod() {
    if (!(await isEnrolledAsync())) return undefined;
    if (Platform.OS !== 'ios') return 'biometrics';
    const types = await supportedAuthenticationTypesAsync();
    return types.includes(AuthenticationType.FACIAL_RECOGNITION) ? 'faceId' : 'touchId';
  },

  async promptForBiometrics(reason) {
    const result = await authenticateAsync({
      promptMessage: reason,
      disableDeviceFallback: true,
      fallbackLabel: 'Use password',
    });
    if (result.success) return 'success';
    return FALLBACK_ERRORS.includes(result.error) ? 'fallback' : 'failure';
  },

  async promptForPasscode(reason) {
    const result = await authenticateAsync({ promptMessage: reason, disableDeviceFallback: false });
    return result.success;
  },
};
