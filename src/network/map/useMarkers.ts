import {useIsFocused} from '@react-navigation/native';
import {keepPreviousData, skipToken, useQuery} from '@tanstack/react-query';
import type {SearchFilters} from '../../../domain/contract/search';
import type {Viewport} from '../../../domain/map/viewport';
import {MINUTE_MS} from '../../../domain/taiwanTime';
import {useSession} from '../../shared/session/useSession';

/** The markers of an area. They are never saved, as the area gives the position away. */
export function useMarkers(filters: SearchFilters, area: Viewport | null) {
  const {backend} = useSession();
  const {data, error, isFetching, refetch} = useQuery({
    queryKey: ['markers', filters, area],
    queryFn: area
      ? ({signal}) => backend.markers({...filters, ...area}, signal)
      : skipToken,
    placeholderData: keepPreviousData,
    gcTime: MINUTE_MS,
    refetchInterval: useIsFocused() && filters.openNow && MINUTE_MS,
  });
  return {markers: data, error, isFetching, refetch};
}
