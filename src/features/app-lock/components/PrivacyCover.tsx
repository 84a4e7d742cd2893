import { View } from 'react-native';
import { Logo } from '@/components/ui/Logo';

/** Drawn in the background, so that no record shows between the app's return and its lock. */
export function PrivacyCover() {
  return (
    <View
      testID="privacy-cover"
      className="absolute inset-0 items-center justify-center bg-primary"
    >
      <Logo size={132} />
    </View>
  );
}
