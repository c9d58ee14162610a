import {queryOptions, useQuery, useQueryClient} from '@tanstack/react-query';
import {useCallback} from 'react';
import type {Position} from '../../../domain/distance';
import {regionAt} from '../../../domain/regionAt';
import {REGIONS, type RegionCode} from '../../../domain/regions';
import {MINUTE_MS} from '../../../domain/taiwanTime';
import {useRegion} from '../redux/hooks';
import {useServices} from '../services';
import type {Locator} from '../services/location';
import type {PermissionStatus} from '../services/permission';

export interface Whereabouts {
  permission: PermissionStatus;
  /** Null without permission or a timely fix. Held in memory only. */
  position: Position | null;
  /** Null also outside Taiwan. */
  region: RegionCode | null;
}

const whereaboutsQuery = (locator: Locator) =>
  queryOptions({
    queryKey: ['whereabouts'],
    staleTime: MINUTE_MS,
    async queryFn({client, queryKey}): Promise<Whereabouts> {
      // Indoors a fix can fail, and the last one is better than none.
      const last = client.getQueryData<Whereabouts>(queryKey)?.position ?? null;
      const permission = await locator
        .checkPermission()
        .catch(() => 'denied' as const);
      const position =
        permission === 'granted'
          ? await locator.currentPosition().catch(() => last)
          : null;
      return {permission, position, region: position && regionAt(position)};
    },
  });

/** Where the phone is. Only `locate` may show the system's prompt. */
export function useWhereabouts() {
  const {locator} = useServices();
  const queryClient = useQueryClient();
  const {data: whereabouts} = useQuery(whereaboutsQuery(locator));

  const locate = useCallback(async (): Promise<Whereabouts> => {
    const permission = await locator
      .requestPermission()
      .catch(() => 'denied' as const);
    const query = {...whereaboutsQuery(locator), staleTime: 0};
    await queryClient.cancelQueries(query);
    // Android tells a final refusal only in its answer to the request.
    return {...(await queryClient.query(query)), permission};
  }, [locator, queryClient]);

  return {whereabouts, locate};
}

/** Where distances are measured from: the phone when it is in the chosen region, else that region's centre. */
export function useOrigin() {
  const region = useRegion();
  const {whereabouts} = useWhereabouts();
  const position = whereabouts?.region === region ? whereabouts.position : null;
  const {lat, lng} = position ?? REGIONS[region];
  return {
    lat,
    lng,
    isPosition: position !== null,
    /** False until the first look at the permission and the position is over. */
    settled: whereabouts !== undefined,
  };
}
