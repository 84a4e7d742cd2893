import '../global.css';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { AppProvider } from '@/components/providers/AppProvider';
import type { AppServices } from '@/services/app-services';
import { routeContext } from './route-context';

/** Returns the root component. The entry point decides which services it runs on. */
export function createApp(services: AppServices) {
  void preventAutoHideAsync();
  return function App() {
    return (
      <AppProvider services={services}>
        <ExpoRoot context={routeContext} />
      </AppProvider>
    );
  };
}
