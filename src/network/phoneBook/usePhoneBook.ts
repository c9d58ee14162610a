import {useQuery} from '@tanstack/react-query';
import type {RegionCode} from '../../../domain/regions';
import {useServices} from '../../shared/services';
import {useSession} from '../../shared/session/useSession';
import {heldPhoneBookQuery, phoneBookCheckQuery} from './phoneBookQueries';

/** A region's phone book: from the device first, then checked against the server by ETag. */
export function usePhoneBook(region: RegionCode) {
  const {storage} = useServices();
  const {backend} = useSession();
  const {data: copy, isPending} = useQuery(heldPhoneBookQuery(storage, region));
  const {error, refetch} = useQuery(
    phoneBookCheckQuery({backend, storage}, region),
  );
  return {
    /** Undefined while it loads, and when there is no copy and `error` says why. */
    book: copy?.book,
    /** When the server last confirmed it current, in epoch milliseconds. */
    checkedAt: copy?.checkedAt || undefined,
    /** Whether it will open after a restart with no network. */
    saved: copy?.saved ?? false,
    /** Why the last check failed. `book` is then the last good copy. */
    error: isPending ? null : error,
    refetch,
  };
}
