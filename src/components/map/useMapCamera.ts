import {useState} from 'react';
import type {Position} from '../../../domain/distance';
import {useRegionByPosition} from '../../shared/hooks/useRegionByPosition';
import {useOrigin} from '../../shared/hooks/useWhereabouts';
import {useRegion} from '../../shared/redux/hooks';
import {useTellPage, type MapPage} from './useMapPage';

/** Points the map at `focus`, or else at the origin: the phone's position or the region's centre. */
export function useMapCamera(page: MapPage, focus: Position[] = []) {
  const region = useRegion();
  const {lat, lng, isPosition} = useOrigin();
  const locating = useRegionByPosition();
  const [recentrings, setRecentrings] = useState(0);

  // A new fix alone is not in the key: it must not pull the map from under a finger.
  useTellPage(
    page,
    focus.length === 0 || recentrings > 0
      ? {type: 'focus', positions: [{lat, lng}]}
      : null,
    `${region} ${isPosition} ${recentrings}`,
  );
  useTellPage(
    page,
    focus.length > 0 ? {type: 'focus', positions: focus} : null,
  );

  return {
    isLocating: locating.isPending,
    recentre: () =>
      locating.mutate(undefined, {
        onSettled: () => setRecentrings(count => count + 1),
      }),
    zoomBy: (by: number) => page.post({type: 'zoom', by}),
  };
}
