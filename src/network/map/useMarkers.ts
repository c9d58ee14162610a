import {useIsFocused} from '@react-navigation/native';
import {
  keepPreviousData,
  skipToken,
  useQuery,
  type QueryFunctionContext,
} from '@tanstack/react-query';
import type {MarkerRequest} from '../../../domain/contract/markers';
import type {SearchFilters} from '../../../domain/contract/search';
import {savedMarkers} from '../../../domain/map/savedMarkers';
import type {Viewport} from '../../../domain/map/viewport';
import {MINUTE_MS} from '../../../domain/taiwanTime';
import {useRegion} from '../../shared/redux/hooks';
import {useServices} from '../../shared/services';
import {useSession} from '../../shared/session/useSession';
import {NoReplyError} from '../failure';
import {heldPhoneBookQuery} from '../phoneBook/phoneBookQueries';

/**
 * The markers of an area, from the region's phone book when the server gives no reply.
 * They are never saved, as the area gives the position away.
 */
export function useMarkers(filters: SearchFilters, area: Viewport | null) {
  const {backend} = useSession();
  const {storage} = useServices();
  const region = useRegion();

  async function load(
    request: MarkerRequest,
    {client, signal}: QueryFunctionContext,
  ) {
    try {
      return {
        markers: await backend.markers(request, signal),
        fromPhoneBook: false,
      };
    } catch (failure) {
      const copy =
        failure instanceof NoReplyError &&
        (await client.query(heldPhoneBookQuery(storage, region)));
      const markers = copy && savedMarkers(copy.book, request, new Date());
      if (!markers) {
        throw failure;
      }
      return {markers, fromPhoneBook: true};
    }
  }

  const {data, error, isPlaceholderData, isLoading, refetch} = useQuery({
    queryKey: ['markers', filters, area, region],
    queryFn: area ? context => load({...filters, ...area}, context) : skipToken,
    placeholderData: keepPreviousData,
    gcTime: MINUTE_MS,
    refetchInterval: useIsFocused() && filters.openNow && MINUTE_MS,
  });
  return {
    markers: data?.markers,
    fromPhoneBook: data?.fromPhoneBook,
    /** Any markers shown meanwhile are those of the last area or filters. */
    isLoading: isLoading || isPlaceholderData,
    error,
    refetch,
  };
}
