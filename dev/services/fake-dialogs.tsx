import { useSyncExternalStore, type ComponentType } from 'react';
import { Pressable, useColorScheme, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { DialogAction, DialogRequest, Dialogs } from '@/services/device/dialogs';
import { ThemeScope } from '@/theme/ThemeScope';
import { ObservableValue } from '@/utils/observable-value';

interface OpenDialog {
  title: string;
  message?: string;
  buttons: (DialogAction & { onPress: () => void })[];
}

/** Stands in for `Alert.alert`. `DialogHost` draws the open dialog. */
export class FakeDialogs implements Dialogs {
  readonly openDialog = new ObservableValue<OpenDialog | undefined>(undefined);

  show<Action extends DialogAction>({
    title,
    message,
    actions,
    cancelLabel = 'Cancel',
  }: DialogRequest<Action>) {
    return new Promise<Action | undefined>((resolve) => {
      const closeDialog = (action?: Action) => {
        this.openDialog.setValue(undefined);
        resolve(action);
      };
      const buttons = [
        ...actions.map((action) => ({ ...action, onPress: () => closeDialog(action) })),
        { label: cancelLabel, onPress: () => closeDialog() },
      ];
      this.openDialog.setValue({ title, message, buttons });
    });
  }
}

export function DialogHost({ dialogs }: { dialogs: FakeDialogs }) {
  const dialog = useSyncExternalStore(dialogs.openDialog.subscribe, dialogs.openDialog.getValue);
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  if (!dialog) return null;

  return (
    <View className="absolute inset-0 bg-black/50">
      <ThemeScope scheme={scheme}>
        <View
          role="alertdialog"
          testID="dialog"
          className="m-auto w-[280px] rounded-card bg-surface"
        >
          <View className="gap-1 p-4">
            <Text variant="heading" className="text-center">
              {dialog.title}
            </Text>
            <Text variant="caption" className="text-center">
              {dialog.message}
            </Text>
          </View>
          {dialog.buttons.map(({ label, isDestructive, onPress }) => (
            <Pressable
              key={label}
              role="button"
              onPress={onPress}
              className="border-t border-border p-3"
            >
              <Text variant="row" color={isDestructive ? 'danger' : 'info'} className="text-center">
                {label}
              </Text>
            </Pressable>
          ))}
        </View>
      </ThemeScope>
    </View>
  );
}

export function withDialogHost(App: ComponentType, dialogs: FakeDialogs) {
  return function AppWithDialogHost() {
    return (
      <>
        <App />
        <DialogHost dialogs={dialogs} />
      </>
    );
  };
}
