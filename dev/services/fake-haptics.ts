import type { Haptics } from '@/services/device/haptics';

export const fakeHaptics: Haptics = { playImpact() {}, playSelection() {} };
