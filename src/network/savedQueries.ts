import type {PersistQueryClientProviderProps} from '@tanstack/react-query-persist-client';
import type {DehydratedState} from '@tanstack/react-query';
import type {DeviceStorage} from '../shared/services/storage';

type SavedQuery = DehydratedState['queries'][number];

/** The number is the format's version. */
const PREFIX = 'cache:1:';

const savedKeys = async (storage: DeviceStorage) =>
  (await storage.getAllKeys()).filter(key => key.startsWith(PREFIX));

async function clearSavedQueries(storage: DeviceStorage) {
  await Promise.all(
    (await savedKeys(storage)).map(key => storage.removeItem(key)),
  );
}

/** A failed refresh must not cost the last good reply, nor be remembered itself. */
const withoutFailure = (query: SavedQuery): SavedQuery => ({
  ...query,
  state: {
    ...query.state,
    status: 'success',
    error: null,
    fetchFailureReason: null,
    isInvalidated: true,
  },
});

/**
 * Keeps the query cache on the device, a row per query: no row nears Android's
 * limit, a damaged row loses only itself, and only what changed is written.
 */
export function savedQueries(
  storage: DeviceStorage,
): PersistQueryClientProviderProps['persistOptions'] {
  let written = new Map<string, unknown>();

  return {
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: ({meta, state}) =>
        meta?.savedOnDevice === true && state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
    persister: {
      async persistClient({clientState}) {
        const before = written;
        written = new Map();
        const writes = clientState.queries.map(query => {
          const key = PREFIX + query.queryHash;
          written.set(key, query.state.data);
          return before.get(key) === query.state.data
            ? null
            : storage.setItem(key, JSON.stringify(withoutFailure(query)));
        });
        const removals = [...before.keys()]
          .filter(key => !written.has(key))
          .map(key => storage.removeItem(key));
        await Promise.allSettled([...writes, ...removals]);
      },

      async restoreClient() {
        const queries: SavedQuery[] = [];
        const keys = await savedKeys(storage).catch(() => []);
        await Promise.allSettled(
          keys.map(async key => {
            written.set(key, undefined);
            const query: SavedQuery = JSON.parse(
              (await storage.getItem(key)) ?? '',
            );
            written.set(key, query.state.data);
            queries.push(query);
          }),
        );
        return {
          timestamp: Date.now(),
          buster: '',
          clientState: {queries, mutations: []},
        };
      },

      removeClient: () => clearSavedQueries(storage),
    },
  };
}
