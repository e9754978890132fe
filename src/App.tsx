import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { RootNavigator } from './navigation/RootNavigator';
import { RecoveryScreen } from './screens/recovery/RecoveryScreen';
import type { Services } from './services/services';
import { AppContext, useServices, useStores } from './store/appContext';
import { startDeviceUpdates } from './store/deviceStore';
import { createStores, synchronizeStores } from './store/stores';
import { usePersistentStores } from './store/usePersistentStores';
import { startNotificationSync } from './sync/notificationSync';
import { startWidgetSync } from './sync/widgetSync';
import { AppearanceProvider } from './ui/AppearanceProvider';
import { ErrorBoundary } from './ui/ErrorBoundary';

/** Renders the screens, and keeps notifications and widgets in sync with the stores. */
function AppContent(): ReactNode {
  const services = useServices();
  const stores = useStores();

  useEffect(() => {
    const stopFunctions = [
      startNotificationSync(stores, services),
      startWidgetSync(stores, services),
    ];
    return () => stopFunctions.forEach((stopSync) => stopSync());
  }, [services, stores]);

  return <RootNavigator />;
}

/** Waits for the stored data, so that the first frame has the user's theme and language. */
function LoadedApp(): ReactNode {
  const isLoaded = usePersistentStores((statuses) => statuses.every((status) => status.isLoaded));
  const { crashReporter, display } = useServices();

  useEffect(() => {
    if (isLoaded) display.hideSplashScreen();
  }, [display, isLoaded]);

  if (!isLoaded) return null;
  return (
    <AppearanceProvider>
      <ErrorBoundary
        onError={(error) => crashReporter.captureException(error)}
        renderFallback={(remountChildren) => (
          <RecoveryScreen presentation="root" onRetry={remountChildren} />
        )}
      >
        <AppContent />
      </ErrorBoundary>
    </AppearanceProvider>
  );
}

export function App({ services }: { services: Services }): ReactNode {
  const [context] = useState(() => ({ services, stores: createStores(services) }));

  useEffect(() => {
    void synchronizeStores(context.stores);
    return startDeviceUpdates(context.stores.device, context.services);
  }, [context]);

  return (
    <AppContext value={context}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <LoadedApp />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppContext>
  );
}
