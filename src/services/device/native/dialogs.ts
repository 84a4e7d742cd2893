import { Alert } from 'react-native';
import type { Dialogs } from '../dialogs';

export const nativeDialogs: Dialogs = {
  show: ({ title, message, actions, cancelLabel = 'Cancel' }) =>
    new Promise((resolve) => {
      const cancelDialog = () => resolve(undefined);
      const actionButtons = actions.map((action) => ({
        text: action.label,
        style: action.isDestructive ? ('destructive' as const) : ('default' as const),
        onPress: () => resolve(action),
      }));
      Alert.alert(
        title,
        message,
        [{ text: cancelLabel, style: 'cancel', onPress: cancelDialog }, ...actionButtons],
        {
          cancelable: true,
          onDismiss: cancelDialog,
        },
      );
    }),
};
