import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/theme/ThemeScope';

const TAB_LABEL_SCALE_LIMIT = 1.1;

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const colors = useColors();
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => {
        const focused = index === state.index;
        const color = focused ? 'info' : 'secondary';
        const { title, tabBarIcon } = descriptors[route.key]?.options ?? {};
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-selected={focused}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(route.name, route.params);
            }}
            className="flex-1 items-center gap-0.5 pb-1.5 pt-2 active:opacity-60"
          >
            <View
              className={`h-[30px] w-[52px] items-center justify-center rounded-control ${focused ? 'bg-info-fill' : ''}`}
            >
              {tabBarIcon?.({ focused, color: colors[color], size: 22 })}
            </View>
            <Text
              variant="badge"
              weight={focused ? 'bold' : 'regular'}
              color={color}
              maxFontSizeMultiplier={TAB_LABEL_SCALE_LIMIT}
            >
              {title}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
