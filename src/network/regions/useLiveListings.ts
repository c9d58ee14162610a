import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import type {LiveListing} from '../../../domain/contract/region';
import {QUEUE_POLL_MS} from '../../../domain/queue';
import type {RegionCode} from '../../../domain/regions';
import {useOnline} from '../../shared/services';
import {useSession} from '../../shared/session/useSession';

const byFacility = (listings: LiveListing[]) =>
  new Map(listings.map(listing => [listing.facilityId, listing]));

/** A region's queues and online booking, by facility id. Undefined offline, where neither can be trusted or used. */
export function useLiveListings(region: RegionCode) {
  const {backend} = useSession();
  const online = useOnline();
  const {data} = useQuery({
    queryKey: ['liveListings', region],
    queryFn: () => backend.liveListings(region),
    select: byFacility,
    enabled: useIsFocused() && online,
    refetchInterval: QUEUE_POLL_MS,
  });
  return online ? data : undefined;
}
