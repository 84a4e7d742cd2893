import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ToastHost } from '@/components/ui/ToastHost';
import { useSessionManager, useSessionState } from '@/hooks/useSession';
import { AppStack } from '@/layouts/AppStack';
import { ErrorScreen } from '@/layouts/ErrorScreen';
import { FONTS } from '@/theme/fonts';

export { ErrorScreen as ErrorBoundary };

export default function RootLayout() {
  const sessionManager = useSessionManager();
  const session = useSessionState();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isReady = (areFontsLoaded || fontError !== null) && session.status !== 'loading';

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  if (session.status === 'failed')
    return <ErrorScreen retry={() => sessionManager.restoreSession()} />;

  const hasWorkspace = session.status === 'signedIn' && session.workspace !== undefined;
  return (
    <>
      <StatusBar style="auto" />
      <AppStack>
        <Stack.Protected guard={hasWorkspace}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={session.status === 'signedOut'}>
          <Stack.Screen name="sign-in" />
          <Stack.Screen name="sign-up" />
          <Stack.Screen name="forgot-password" />
        </Stack.Protected>
        <Stack.Protected guard={session.status === 'signedIn' && !hasWorkspace}>
          <Stack.Screen name="organisation-setup" />
        </Stack.Protected>
      </AppStack>
      <ToastHost />
    </>
  );
}
