import {useState} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import {PersistGate} from 'redux-persist/integration/react';
import {CrashBoundary} from './components/CrashBoundary';
import {LanguageProvider} from './language/LanguageProvider';
import {QueryProvider} from './network/QueryProvider';
import {Navigation} from './routes/Navigation';
import {MessagesProvider} from './shared/messages/MessagesProvider';
import {StorageWarning, watchWrites} from './shared/messages/storageWarning';
import {createDeviceStore} from './shared/redux/store';
import {ServicesContext, type Services} from './shared/services';
import {SessionProvider} from './shared/session/SessionProvider';
import {ThemeProvider} from './styles/theme';

function start(given: Services) {
  const {storage, failedWrites} = watchWrites(given.storage);
  return {
    services: {...given, storage},
    failedWrites,
    ...createDeviceStore(storage),
  };
}

/** The whole app, as a function of the services that an entry point hands in. */
export function App(props: {services: Services}) {
  const [{services, failedWrites, store, persistor}] = useState(() =>
    start(props.services),
  );
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StoreProvider store={store}>
            <PersistGate persistor={persistor}>
              <ThemeProvider>
                <LanguageProvider>
                  <QueryProvider>
                    <SessionProvider>
                      <CrashBoundary>
                        <MessagesProvider>
                          <Navigation />
                          <StorageWarning failedWrites={failedWrites} />
                        </MessagesProvider>
                      </CrashBoundary>
                    </SessionProvider>
                  </QueryProvider>
                </LanguageProvider>
              </ThemeProvider>
            </PersistGate>
          </StoreProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
