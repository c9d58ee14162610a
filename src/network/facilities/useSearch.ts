import {useIsFocused} from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
} from '@tanstack/react-query';
import type {
  SearchFilters,
  SearchHit,
  SearchPage,
} from '../../../domain/contract/search';
import type {Position} from '../../../domain/distance';
import {QUEUE_POLL_MS} from '../../../domain/queue';
import {MINUTE_MS} from '../../../domain/taiwanTime';
import {useSession} from '../../shared/session/useSession';

export interface SearchResults {
  hits: SearchHit[];
  /** What these hits answer, which lags behind what is typed. */
  filters: SearchFilters;
}

type Page = SearchPage & Pick<SearchResults, 'filters'>;

/** A place can move to the next page between two requests. */
const joinPages = ({pages}: InfiniteData<Page>): SearchResults => ({
  hits: [
    ...new Map(
      pages.flatMap(({items}) => items).map(hit => [hit.id, hit]),
    ).values(),
  ],
  filters: pages[0]!.filters,
});

/** Pages of results. Each search has its own key, so a late reply never replaces a newer one. */
export function useSearch(filters: SearchFilters, {lat, lng}: Position) {
  const {backend} = useSession();
  const focused = useIsFocused();
  return useInfiniteQuery({
    queryKey: ['search', filters, lat, lng],
    queryFn: async ({pageParam: page, signal}): Promise<Page> => ({
      ...(await backend.search({...filters, lat, lng, page}, signal)),
      filters,
    }),
    initialPageParam: 1,
    getNextPageParam: ({hasMore, page}) => (hasMore ? page + 1 : null),
    select: joinPages,
    placeholderData: keepPreviousData,
    gcTime: MINUTE_MS,
    // Every page is fetched again, so a longer list waits longer.
    refetchInterval: ({state: {data}}) =>
      focused && data?.pages.some(({items}) => items.some(hit => hit.queue))
        ? QUEUE_POLL_MS * data.pages.length
        : false,
  });
}
