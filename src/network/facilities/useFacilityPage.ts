import {useQuery} from '@tanstack/react-query';
import type {
  FacilityDetails,
  FacilitySummary,
} from '../../../domain/contract/facility';
import {facilityId} from '../../../domain/contract/fields';
import type {SearchHit} from '../../../domain/contract/search';
import {useServices} from '../../shared/services';
import {useSession} from '../../shared/session/useSession';
import {failureOf} from '../failure';
import {heldPhoneBookQuery} from '../phoneBook/phoneBookQueries';
import {savedRegions} from '../phoneBook/savedPhoneBooks';
import {facilitySummaryKey} from './useOpenFacility';

/** As much of a place as is known so far: a phone book's row, a search's hit, or its whole page. */
export type KnownFacility = FacilitySummary &
  Partial<FacilityDetails & SearchHit>;

/** What the row that was tapped left, else what a saved phone book has. */
export function useFacilityOnDevice(id: string) {
  const {storage} = useServices();
  return useQuery({
    queryKey: facilitySummaryKey(id),
    staleTime: 'static',
    async queryFn({client}): Promise<KnownFacility | null> {
      for (const region of await savedRegions(storage)) {
        const copy = await client.query(heldPhoneBookQuery(storage, region));
        const facility = copy?.book.find(id);
        if (facility) {
          return facility;
        }
      }
      return null;
    },
  });
}

/** A place from the device at once, then in full from the server. */
export function useFacilityPage(id: string) {
  const {backend} = useSession();
  const wellFormed = facilityId.safeParse(id).success;
  const onDevice = useFacilityOnDevice(id);
  const {data, error, refetch} = useQuery({
    queryKey: ['facility', id],
    queryFn: () => backend.facility(id),
    enabled: wellFormed,
  });
  const missing = !wellFormed || failureOf(error) === 'not_found';
  const facility: KnownFacility | null = data ?? onDevice.data ?? null;
  return {
    facility: missing ? null : facility,
    missing,
    error: onDevice.isPending ? null : error,
    refetch,
  };
}
