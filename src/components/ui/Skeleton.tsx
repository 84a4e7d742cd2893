import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Card } from './Card';

/** Placeholder cards. Reanimated stops the pulse when the system asks for reduced motion. */
export function Skeleton({ rowCount = 5 }: { rowCount?: number }) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[{ gap: 12 }, pulseStyle]}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} className="flex-row items-center gap-3 p-4">
          <View className="h-12 w-11 rounded-control bg-muted" />
          <View className="flex-1 gap-2">
            <View className="h-4 w-3/5 rounded-full bg-muted" />
            <View className="h-3 w-2/5 rounded-full bg-muted" />
          </View>
        </Card>
      ))}
    </Animated.View>
  );
}
