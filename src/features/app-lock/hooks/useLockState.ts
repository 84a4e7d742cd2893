import { useEffect, useState, useSyncExternalStore } from 'react';
import { useServices } from '@/hooks/useServices';
import { useSignedInSession } from '@/hooks/useSession';
import { useAppSelector } from '@/hooks/useWorkspace';
import { ObservableValue } from '@/utils/observable-value';

const LOCK_TIMEOUT_MS = 5 * 60_000;

/** A negative duration means that the clock was set back, which must not avoid the lock. */
function hasTimedOut(backgroundDurationMs: number): boolean {
  return backgroundDurationMs > LOCK_TIMEOUT_MS || backgroundDurationMs < 0;
}

/** With biometrics enabled, locks on a cold start and after `LOCK_TIMEOUT_MS` in the background. */
export function useLockState() {
  const { appLifecycle } = useServices();
  const { isRestored } = useSignedInSession();
  const isEnabled = useAppSelector((state) => state.deviceSettings.biometricsEnabled);
  const [lock] = useState(() => new ObservableValue(isEnabled && isRestored));
  const isLocked = useSyncExternalStore(lock.subscribe, lock.getValue);
  const [isInBackground, setIsInBackground] = useState(false);

  useEffect(() => {
    if (!isEnabled) return;
    let backgroundSince: number | undefined;
    return appLifecycle.subscribe((isInForeground) => {
      setIsInBackground(!isInForeground);
      if (!isInForeground) {
        backgroundSince ??= Date.now();
        return;
      }
      if (backgroundSince !== undefined && hasTimedOut(Date.now() - backgroundSince))
        lock.setValue(true);
      backgroundSince = undefined;
    });
  }, [appLifecycle, isEnabled, lock]);

  return { lock, isLocked, isInBackground };
}
