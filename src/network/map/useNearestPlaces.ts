import {useInfiniteQuery} from '@tanstack/react-query';
import type {SearchRequest} from '../../../domain/contract/search';
import {useSession} from '../../shared/session/useSession';

/** Places nearest first, a page at a time. */
export function useNearestPlaces(request: SearchRequest) {
  const {backend} = useSession();
  return useInfiniteQuery({
    queryKey: ['nearestPlaces', request],
    queryFn: ({pageParam, signal}) =>
      backend.search({...request, page: pageParam}, signal),
    initialPageParam: 1,
    getNextPageParam: ({page, hasMore}) => (hasMore ? page + 1 : null),
    select: ({pages}) => pages.flatMap(({items}) => items),
  });
}
