import {
  focusManager,
  onlineManager,
  useIsRestoring,
} from '@tanstack/react-query';
import {PersistQueryClientProvider} from '@tanstack/react-query-persist-client';
import {useEffect, useState, type PropsWithChildren} from 'react';
import {AppState} from 'react-native';
import {useOnline, useServices} from '../shared/services';
import {createQueryClient} from './queryClient';
import {savedQueries} from './savedQueries';

/** The server's data: restored from the device first, refreshed on reconnecting and on return to the foreground. */
export function QueryProvider({children}: PropsWithChildren) {
  const {storage} = useServices();
  const [client] = useState(createQueryClient);
  const [persistOptions] = useState(() => savedQueries(storage));

  const online = useOnline();
  useEffect(() => onlineManager.setOnline(online), [online]);

  useEffect(() => {
    focusManager.setEventListener(setFocused => {
      const subscription = AppState.addEventListener('change', state => {
        // Every return counts, also one from a system prompt that reported no leaving.
        setFocused(false);
        setFocused(state === 'active');
      });
      return () => subscription.remove();
    });
  }, []);

  return (
    <PersistQueryClientProvider client={client} persistOptions={persistOptions}>
      <OnceRestored>{children}</OnceRestored>
    </PersistQueryClientProvider>
  );
}

const OnceRestored = ({children}: PropsWithChildren) =>
  useIsRestoring() ? null : children;
