import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { Stack } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { useColors } from '@/theme/ThemeScope';
import { EditorGate } from './EditorGate';

function isEditorRoute(routeName: string): boolean {
  return /(^|\/)(new|edit|duplicate)$/.test(routeName);
}

/** Forms slide up as ordinary screens: a native modal would cover sheets, toasts and the lock. */
function getAnimation(routeName: string) {
  if (routeName === 'menu') return 'slide_from_left';
  return isEditorRoute(routeName) || routeName.endsWith('/live') ? 'slide_from_bottom' : 'default';
}

/** A stack navigator with the host of its screens' sheets. */
export function AppStack({ children }: PropsWithChildren) {
  const colors = useColors();
  return (
    <BottomSheetModalProvider>
      <Stack
        screenLayout={({ route, children: screen }) =>
          isEditorRoute(route.name) ? <EditorGate>{screen}</EditorGate> : screen
        }
        screenOptions={({ route }) => ({
          headerShown: false,
          animation: getAnimation(route.name),
          contentStyle: { backgroundColor: colors.background },
        })}
      >
        {children}
      </Stack>
    </BottomSheetModalProvider>
  );
}
