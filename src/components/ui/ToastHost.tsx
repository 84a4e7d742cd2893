import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { SHADOWS } from '@/theme/shadows';
import { Icon } from './Icon';
import { Text } from './Text';

function ToastMessage({ message, isError }: { message?: string; isError: boolean }) {
  return (
    <View
      aria-live="polite"
      style={SHADOWS.raised}
      className="mx-4 max-w-[90%] flex-row items-center gap-2 rounded-card border border-border bg-surface px-4 py-3"
    >
      <Icon
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        color={isError ? 'danger' : 'success'}
      />
      <Text weight="medium" className="shrink">
        {message}
      </Text>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => <ToastMessage message={text1} isError={false} />,
  error: ({ text1 }) => <ToastMessage message={text1} isError />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + 8} />;
}
