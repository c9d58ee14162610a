import {queryOptions} from '@tanstack/react-query';
import type {RegionCode} from '../../../domain/regions';
import {HOUR_MS} from '../../../domain/taiwanTime';
import type {DeviceStorage} from '../../shared/services/storage';
import {refreshPhoneBook, type PhoneBookSources} from './refreshPhoneBook';
import {readPhoneBook} from './savedPhoneBooks';

/** The copy in hand. It never waits for the network. */
export const heldPhoneBookQuery = (
  storage: DeviceStorage,
  region: RegionCode,
) =>
  queryOptions({
    queryKey: ['phoneBook', region, 'held'],
    queryFn: () => readPhoneBook(storage, region),
    staleTime: 'static',
    structuralSharing: false,
  });

/** Asks the server whether the copy in hand is current, and replaces it if not. */
export const phoneBookCheckQuery = (
  sources: PhoneBookSources,
  region: RegionCode,
) =>
  queryOptions({
    queryKey: ['phoneBook', region, 'check'],
    staleTime: HOUR_MS,
    refetchOnReconnect: true,
    refetchOnWindowFocus: true,
    async queryFn({client}) {
      const held = heldPhoneBookQuery(sources.storage, region);
      const copy = await refreshPhoneBook(
        sources,
        region,
        await client.query(held),
      );
      client.setQueryData(held.queryKey, copy);
      return copy.checkedAt;
    },
  });
