import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';
import type { Haptics } from '../haptics';

export const nativeHaptics: Haptics = {
  playImpact: () => void impactAsync(ImpactFeedbackStyle.Medium),
  playSelection: () => void selectionAsync(),
};
