import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';

export function ErrorScreen({ retry }: Pick<ErrorBoundaryProps, 'retry'>) {
  useEffect(() => hideSplashScreen(), []);
  return (
    <View className="flex-1 bg-background p-4">
      <EmptyView
        icon="construct-outline"
        title="Something went wrong"
        message="Everything you saved is still on this phone."
      >
        <Button label="Try again" onPress={() => void retry()} />
      </EmptyView>
    </View>
  );
}
