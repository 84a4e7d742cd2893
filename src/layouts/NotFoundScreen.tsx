import { router } from 'expo-router';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';

export function NotFoundScreen() {
  return (
    <View className="flex-1 bg-background p-4">
      <EmptyView
        icon="compass-outline"
        title="This link leads nowhere"
        message="It may be incomplete, or made for a newer version of Cuebook."
      >
        <Button label="Go to Home" onPress={() => router.replace('/')} />
      </EmptyView>
    </View>
  );
}
