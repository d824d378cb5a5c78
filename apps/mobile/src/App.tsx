import '../global.css';

import { UiProvider, useBundledFonts } from '@airmark/ui';
import { QueryClient, QueryClientProvider, type QueryClientConfig } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createAuthController } from '@/application/auth/authController';
import { createHttpClient } from '@/data/remote/httpClient';
import { AuthContext } from '@/hooks/useAuth';
import { ServicesContext } from '@/hooks/useServices';
import { i18n } from '@/i18n/i18n';
import { AuthGate } from '@/navigation/AuthGate';
import type { AppServices } from '@/platform/AppServices';
import { ErrorBoundary } from '@/screens/recovery/ErrorBoundary';

const UI_LABELS = i18n.t('common', { returnObjects: true });

// An offline mutation fails at once instead of waiting, and none is cached: they hold passwords.
const QUERY_CLIENT_CONFIG: QueryClientConfig = {
  defaultOptions: { mutations: { networkMode: 'always', gcTime: 0 } },
};

type AppProps = { services: AppServices };

export function App({ services }: AppProps): ReactElement | null {
  const areFontsReady = useBundledFonts();
  const [queryClient] = useState(() => new QueryClient(QUERY_CLIENT_CONFIG));
  const [auth] = useState(() => {
    const httpClient = createHttpClient(services.apiBaseUrl);
    return createAuthController({ services, httpClient, queryClient, appState: AppState });
  });

  useEffect(() => {
    auth.start();
    return auth.stop;
  }, [auth]);

  // The splash screen stays until the first view is rendered.
  if (!areFontsReady) return null;
  return (
    <SafeAreaProvider>
      <StatusBar style="auto" />
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          <AuthContext value={auth}>
            <UiProvider labels={UI_LABELS}>
              <ErrorBoundary>
                <AuthGate />
              </ErrorBoundary>
            </UiProvider>
          </AuthContext>
        </QueryClientProvider>
      </ServicesContext>
    </SafeAreaProvider>
  );
}
