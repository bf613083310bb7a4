import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';

import { configureApiClient } from './src/api/client';
import { createQueryClient, useRefetchOnForeground } from './src/api/queryClient';
import { ToastHost } from './src/components/Toast';
import { endLogin, restoreLogin } from './src/features/auth/login';
import { RootNavigator } from './src/navigation/RootNavigator';
import { RealtimeProvider } from './src/services/RealtimeContext';
import { ServicesContext } from './src/services/ServicesContext';
import { createStore } from './src/store';
import { ThemeProvider } from './src/theme/ThemeContext';

function createAppState({ apiBaseUrl, services }) {
  const queryClient = createQueryClient();
  const { store, persistor } = createStore({ services, queryClient });
  configureApiClient({ baseUrl: apiBaseUrl, onTokenRefused: () => store.dispatch(endLogin()) });
  return { queryClient, store, persistor };
}

export default function App({ apiBaseUrl, services }) {
  const [{ queryClient, store, persistor }] = useState(() =>
    createAppState({ apiBaseUrl, services }),
  );
  useRefetchOnForeground();

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StoreProvider store={store}>
              <PersistGate
                persistor={persistor}
                onBeforeLift={() => store.dispatch(restoreLogin())}
              >
                <QueryClientProvider client={queryClient}>
                  <RealtimeProvider>
                    <ThemeProvider>
                      <RootNavigator />
                      <ToastHost />
                    </ThemeProvider>
                  </RealtimeProvider>
                </QueryClientProvider>
              </PersistGate>
            </StoreProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
