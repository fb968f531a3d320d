import {QueryClientProvider} from '@tanstack/react-query';
import {useState} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {configureNetworkMonitor} from './api/network';
import {createQueryClient} from './api/queryClient';
import {DialogHost} from './components/ui/Dialog';
import {ErrorBoundary} from './components/ui/ErrorBoundary';
import {ToastHost} from './components/ui/Toast';
import {AuthGate} from './features/auth/presentation/AuthGate';
import {OnboardingGate} from './features/onboarding/presentation/OnboardingGate';
import {configureI18n} from './i18n/configure';
import {MainNavigator} from './navigation/MainNavigator';
import {ServicesContext} from './services/context';
import type {Services} from './services/types';

/** An entry point calls this once, before it renders <App>. */
export function configureApp(services: Services): void {
  configureNetworkMonitor(services.apiBaseUrl);
  configureI18n(services);
}

export function App({services}: {services: Services}) {
  const [queryClient] = useState(createQueryClient);
  const isDark = useColorScheme() === 'dark';
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <QueryClientProvider client={queryClient}>
            <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
            <ErrorBoundary>
              <AuthGate>
                <OnboardingGate>
                  <MainNavigator />
                </OnboardingGate>
              </AuthGate>
            </ErrorBoundary>
            <DialogHost />
            <ToastHost />
          </QueryClientProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
