import {type ReactNode, useMemo} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {createHealthImporter} from './actions/health/healthImporter';
import {ActivitiesLoader} from './components/ActivitiesLoader';
import {ErrorBoundary} from './components/ErrorBoundary';
import {ToastProvider} from './components/ToastProvider';
import {addDays} from './domain/localDate';
import {createDoubleTapGuard} from './hooks/doubleTapGuard';
import {AppContext} from './hooks/useAppContext';
import {useAutomaticImport} from './hooks/useAutomaticImport';
import {useOpenStore} from './hooks/useOpenStore';
import {useReminderSync} from './hooks/useReminderSync';
import {ServicesContext, useServices} from './hooks/useServices';
import {useToday} from './hooks/useToday';
import {RootNavigator} from './navigation/RootNavigator';
import {DatabaseErrorScreen} from './screens/Error/DatabaseErrorScreen';
import {RenderErrorScreen} from './screens/Error/RenderErrorScreen';
import type {Services} from './services/Services';
import type {AppStore} from './store/AppStore';
import {RECENT_DAY_COUNT} from './store/openStore';

function AppContent(): ReactNode {
  const today = useToday();
  useAutomaticImport();
  useReminderSync();

  // Launch has loaded this range. The loader waits only after the device's clock is set back.
  return (
    <ActivitiesLoader sinceDate={addDays(today, -RECENT_DAY_COUNT)}>
      <RootNavigator />
    </ActivitiesLoader>
  );
}

function OpenedApp({store}: {store: AppStore}): ReactNode {
  const services = useServices();
  const context = useMemo(
    () => ({
      ...services,
      store,
      healthImporter: createHealthImporter({...services, store}),
      guardDoubleTap: createDoubleTapGuard(),
    }),
    [services, store],
  );
  return (
    <AppContext value={context}>
      <ToastProvider>
        <AppContent />
      </ToastProvider>
    </AppContext>
  );
}

function StoreLoader(): ReactNode {
  const result = useOpenStore();
  switch (result.status) {
    case 'pending':
      return null;
    case 'rejected':
      return <DatabaseErrorScreen error={result.error} onRetry={result.retryLoad} />;
    case 'resolved':
      return <OpenedApp store={result.value} />;
  }
}

export function App({services}: {services: Services}): ReactNode {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ErrorBoundary Fallback={RenderErrorScreen}>
            <StoreLoader />
          </ErrorBoundary>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
