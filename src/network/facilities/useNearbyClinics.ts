import {useIsFocused} from '@react-navigation/native';
import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect, useRef} from 'react';
import {QUEUE_POLL_MS} from '../../../domain/queue';
import {REGIONS} from '../../../domain/regions';
import {isAnyNear, nearestWithOneOpen} from '../../../domain/searchRules';
import {taiwanTime} from '../../../domain/taiwanTime';
import {useOrigin} from '../../shared/hooks/useWhereabouts';
import {useRegion} from '../../shared/redux/hooks';
import {useSession} from '../../shared/session/useSession';
import {NEARBY, SAVED_ON_DEVICE} from '../queryClient';

export const NEARBY_COUNT = 5;

/** The nearest clinics, with an open one if any is near, and whether they were measured from the phone's position. */
export function useNearbyClinics() {
  const {backend} = useSession();
  const queryClient = useQueryClient();
  const region = useRegion();
  const {lat, lng, isPosition, settled} = useOrigin();

  // The key is saved with the reply, so the position stays out of it.
  const query = useQuery({
    ...SAVED_ON_DEVICE,
    queryKey: [NEARBY, region],
    enabled: settled,
    staleTime: 0,
    refetchInterval: useIsFocused() && QUEUE_POLL_MS,
    async queryFn({signal}) {
      // From a position, the nearest clinic may be over the region's border.
      const around = {lat, lng, region: isPosition ? undefined : region};
      const [{items}, open] = await Promise.all([
        backend.search({...around, type: 'clinic'}, signal),
        backend.search({...around, type: 'clinic', openNow: true}, signal),
      ]);
      const fartherOpen = open.items.filter(
        hit => isAnyNear([hit]) && !items.some(({id}) => id === hit.id),
      );
      const clinics = nearestWithOneOpen(
        [...items, ...fartherOpen],
        NEARBY_COUNT,
        taiwanTime(new Date()),
      ).map(clinic => ({
        ...clinic,
        // Saved distances would give the position away too.
        distanceKm: null,
      }));
      return {clinics, isPosition};
    },
  });

  const measuredFrom = useRef<{region: string; lat: number; lng: number}>(null);
  useEffect(() => {
    const before = measuredFrom.current;
    measuredFrom.current = settled ? {region, lat, lng} : null;
    if (
      before?.region === region &&
      (before.lat !== lat || before.lng !== lng)
    ) {
      const filter = {queryKey: [NEARBY, region]};
      void queryClient
        .cancelQueries(filter)
        .then(() => queryClient.refetchQueries(filter));
    }
  }, [region, lat, lng, settled, queryClient]);

  const phone = isPosition ? {lat, lng} : null;
  const {data, error} = query;
  return {
    data,
    error,
    isPosition: data?.isPosition ?? isPosition,
    /** Null while a saved list waits for the phone's position. */
    origin: data?.isPosition ? phone : REGIONS[region],
  };
}
