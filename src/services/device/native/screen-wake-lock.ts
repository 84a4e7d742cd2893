import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { ScreenWakeLock } from '../screen-wake-lock';

/** Android rejects both calls once its activity is gone, and the lock ends with the activity. */
function ignoreError(): void {}

export const nativeScreenWakeLock: ScreenWakeLock = {
  acquire: () => void activateKeepAwakeAsync().catch(ignoreError),
  release: () => void deactivateKeepAwake().catch(ignoreError),
};
