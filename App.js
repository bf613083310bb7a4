import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';

import { configureApiClient } from './src/api/client';
import { createQueryClient, useRefetchOnForeground } from './src/api/queryClient';
import { createQueryPersistence } from './src/api/queryPersistence';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { ToastHost } from './src/components/Toast';
import { endLogin, restoreLogin } from './src/features/auth/login';
import { messageQueueHandler } from './src/features/chat/messageQueueHandler';
import { MEMORY_QUEUE_HANDLERS } from './src/features/memory/memoryQueueHandlers';
import { VOTE_QUEUE_HANDLERS } from './src/features/session/voteQueueHandlers';
import { RootNavigator } from './src/navigation/RootNavigator';
import { startQueueWorker } from './src/services/queueWorker';
import { RealtimeProvider } from './src/services/RealtimeContext';
import { ServicesContext } from './src/services/ServicesContext';
import { createStore } from './src/store';
import { ThemeProvider } from './src/theme/ThemeContext';

const QUEUE_HANDLERS = {
  ...MEMORY_QUEUE_HANDLERS,
  ...VOTE_QUEUE_HANDLERS,
  message: messageQueueHandler,
};

function createAppState({ apiBaseUrl, services }) {
  const queryClient = createQueryClient();
  const queryPersistence = createQueryPersistence({ queryClient, storage: services.storage });
  const { store, persistor } = createStore({ services, queryClient, queryPersistence });
  configureApiClient({ baseUrl: apiBaseUrl, onTokenRefused: () => store.dispatch(endLogin()) });
  return { services, queryClient, store, persistor };
}

/** Mounted once the stored state, the token and the query cache are restored. */
function AppContent({ appState }) {
  const { services, queryClient } = appState;
  useEffect(() => startQueueWorker({ ...appState, handlers: QUEUE_HANDLERS }), [appState]);
  useEffect(() => {
    services.launchScreen.hide();
  }, [services]);

  return (
    <QueryClientProvider client={queryClient}>
      <ThemeProvider>
        {/* Cached data can be the cause of the error, and would cause it again. */}
        <ErrorBoundary onReset={() => queryClient.clear()}>
          <RealtimeProvider>
            <RootNavigator />
          </RealtimeProvider>
        </ErrorBoundary>
        <ToastHost />
      </ThemeProvider>
    </QueryClientProvider>
  );
}

export default function App({ apiBaseUrl, services }) {
  const [appState] = useState(() => createAppState({ apiBaseUrl, services }));
  const { store, persistor } = appState;
  useEffect(() => onlineManager.setEventListener(services.network.addListener), [services]);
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
                <AppContent appState={appState} />
              </PersistGate>
            </StoreProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
