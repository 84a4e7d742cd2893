import { ObservableValue } from '@/utils/observable-value';
import { createLockAwareDialogs } from './lock-aware-dialogs';

const REQUEST = { title: 'Delete Martin wedding?', actions: [{ label: 'Delete' }] };

function createDialogs(isInitiallyLocked) {
  const isLocked = new ObservableValue(isInitiallyLocked);
  const showNativeDialog = jest.fn();
  const dialogs = createLockAwareDialogs({ show: showNativeDialog }, isLocked);
  return { dialogs, isLocked, showNativeDialog };
}

describe('createLockAwareDialogs', () => {
  it('shows no dialog until the app is unlocked', async () => {
    const { dialogs, isLocked, showNativeDialog } = createDialogs(true);

    const result = dialogs.show(REQUEST);
    await new Promise(process.nextTick);
    expect(showNativeDialog).not.toHaveBeenCalled();
    isLocked.setValue(false);
    await result;

    expect(showNativeDialog).toHaveBeenCalledWith(REQUEST);
  });

  it('replaces an action chosen while locked with the answer given after the unlock', async () => {
    const { dialogs, isLocked, showNativeDialog } = createDialogs(false);
    showNativeDialog.mockResolvedValueOnce(REQUEST.actions[0]).mockResolvedValueOnce(undefined);

    const result = dialogs.show(REQUEST);
    isLocked.setValue(true);
    await new Promise(process.nextTick);
    isLocked.setValue(false);

    expect(await result).toBeUndefined();
  });
});
