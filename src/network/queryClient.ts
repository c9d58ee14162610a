import {QueryClient} from '@tanstack/react-query';

/** Spread into a query's options to keep its last reply on the device, so that it paints at once and offline. */
export const SAVED_ON_DEVICE = {meta: {savedOnDevice: true}, gcTime: Infinity};

/** Every key of a person's own data starts with this, so that signing out removes them all. */
export const PERSONAL = 'personal';

/** The clinics last shown on Home hint at where the person was, so they go too. */
export const NEARBY = 'nearby';

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      // Requests always go out and fail at once, so a screen can say "You are offline" and offer a retry.
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: 'always',
        refetchOnWindowFocus: 'always',
        staleTime: 15_000,
      },
      mutations: {networkMode: 'always'},
      hydrate: {queries: SAVED_ON_DEVICE},
    },
  });
