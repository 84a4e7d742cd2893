import { useEffect, useState, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ServicesContext } from '@/hooks/useServices';
import { SessionManagerContext } from '@/hooks/useSession';
import type { AppServices } from '@/services/app-services';
import { SessionManager } from '@/sync/session-manager';
import { ThemeScope } from '@/theme/ThemeScope';

type AppProviderProps = PropsWithChildren<{ services: AppServices }>;

export function AppProvider({ services, children }: AppProviderProps) {
  const [sessionManager] = useState(() => new SessionManager(services));
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  useEffect(() => {
    void sessionManager.restoreSession();
    return () => sessionManager.stop();
  }, [sessionManager]);

  return (
    <ServicesContext value={services}>
      <SessionManagerContext value={sessionManager}>
        <GestureHandlerRootView>
          <KeyboardProvider>
            <ThemeScope scheme={scheme}>{children}</ThemeScope>
          </KeyboardProvider>
        </GestureHandlerRootView>
      </SessionManagerContext>
    </ServicesContext>
  );
}
