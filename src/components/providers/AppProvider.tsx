import { useEffect, useState, type PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ServicesContext } from '@/hooks/useServices';
import { SessionManagerContext } from '@/hooks/useSession';
import type { AppServices } from '@/services/app-services';
import { SessionManager } from '@/sync/session-manager';
import { ThemeProvider } from './ThemeProvider';

type AppProviderProps = PropsWithChildren<{ services: AppServices }>;

export function AppProvider({ services, children }: AppProviderProps) {
  const [sessionManager] = useState(() => new SessionManager(services));

  useEffect(() => {
    void sessionManager.restoreSession();
    return () => sessionManager.stop();
  }, [sessionManager]);

  return (
    <ServicesContext value={services}>
      <SessionManagerContext value={sessionManager}>
        <GestureHandlerRootView>
          <KeyboardProvider>
            <ThemeProvider>{children}</ThemeProvider>
          </KeyboardProvider>
        </GestureHandlerRootView>
      </SessionManagerContext>
    </ServicesContext>
  );
}
