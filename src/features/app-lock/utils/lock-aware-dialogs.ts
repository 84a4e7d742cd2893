import type { Dialogs } from '@/services/device/dialogs';
import type { ObservableValue } from '@/utils/observable-value';

function waitUntilUnlocked(isLocked: ObservableValue<boolean>): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = isLocked.subscribe(() => {
      if (isLocked.getValue()) return;
      unsubscribe();
      resolve();
    });
  });
}

/**
 * A native alert is a window above the lock screen, and React Native cannot dismiss it. An action
 * chosen while `isLocked` is true is discarded, and the alert is shown again after the unlock.
 */
export function createLockAwareDialogs(
  dialogs: Dialogs,
  isLocked: ObservableValue<boolean>,
): Dialogs {
  const showDialog: Dialogs['show'] = async (request) => {
    if (isLocked.getValue()) await waitUntilUnlocked(isLocked);
    const action = await dialogs.show(request);
    return action && isLocked.getValue() ? showDialog(request) : action;
  };
  return { show: showDialog };
}
