import type { PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Direction } from '../hooks/useCalendarNavigation';

const ACTIVATION_OFFSET = 16;
const MIN_SWIPE_DISTANCE = 64;
/** A flick counts as the distance that it would cover in this time. */
const PROJECTION_SECONDS = 0.1;

type SwipeAreaProps = PropsWithChildren<{ onSwipe: (direction: Direction) => void }>;

/** Its content follows a horizontal drag. The next period then slides in from the other side. */
export function SwipeArea({ onSwipe, children }: SwipeAreaProps) {
  const { width } = useWindowDimensions();
  const offset = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - Math.abs(offset.get()) / width,
    transform: [{ translateX: offset.get() }],
  }));

  const pan = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_OFFSET, ACTIVATION_OFFSET])
    .failOffsetY([-ACTIVATION_OFFSET, ACTIVATION_OFFSET])
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = translationX + velocityX * PROJECTION_SECONDS;
      if (isCompleted && Math.abs(distance) >= MIN_SWIPE_DISTANCE) {
        const direction = distance < 0 ? 1 : -1;
        scheduleOnRN(onSwipe, direction);
        offset.set(direction * width);
      }
      offset.set(withTiming(0));
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} className="shrink grow overflow-hidden">
        <Animated.View style={[{ flexGrow: 1, flexShrink: 1 }, animatedStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
