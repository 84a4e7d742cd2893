import type { IconName } from '@/components/ui/Icon';
import type { BiometricMethod } from '@/services/device/biometrics';

export interface MethodDescription {
  name: string;
  icon: IconName;
}

export const METHOD_DESCRIPTIONS: Record<BiometricMethod, MethodDescription> = {
  faceId: { name: 'Face ID', icon: 'scan-outline' },
  touchId: { name: 'Touch ID', icon: 'finger-print' },
  biometrics: { name: 'biometrics', icon: 'finger-print' },
};

export const ENABLE_REASON = "Confirm that it's you";

export const UNLOCK_REASON = 'Unlock Cuebook';
