/** Android does not say which kind of biometrics is enrolled. */
export type BiometricMethod = 'faceId' | 'touchId' | 'biometrics';

/**
 * The result of one prompt, which may span several scans. `fallback` means that the user chose the
 * password, or that the OS has locked biometrics out or has none enrolled.
 */
export type BiometricResult = 'success' | 'failure' | 'fallback';

export interface Biometrics {
  /** Resolves with undefined if nothing is enrolled. */
  getEnrolledMethod(): Promise<BiometricMethod | undefined>;
  promptForBiometrics(reason: string): Promise<BiometricResult>;
  /** Shows the prompt that also accepts the phone's passcode. Resolves with true on success. */
  promptForPasscode(reason: string): Promise<boolean>;
}
