import {useState} from 'react';
import {distanceKm, type Position} from '../../../domain/distance';
import {REGIONS, type RegionCode} from '../../../domain/regions';
import {useWhereabouts} from '../../shared/hooks/useWhereabouts';
import {useRegion} from '../../shared/redux/hooks';

/** A smaller move is no reason to start the list again. */
const MOVED_KM = 0.2;

export interface SearchOrigin extends Position {
  /** Null for the phone's own position. */
  centreOf: RegionCode | null;
  /** Null for a region's centre. */
  standingIn: RegionCode | null;
}

/** The phone's position when it is in the filtered or else the chosen region; otherwise that region's centre. */
export function useSearchOrigin(filtered?: RegionCode): SearchOrigin {
  const chosen = useRegion();
  const region = filtered ?? chosen;
  const {whereabouts} = useWhereabouts();
  const position = whereabouts?.region === region ? whereabouts.position : null;
  const latest: Position = position ?? REGIONS[region];

  const [steady, setSteady] = useState(latest);
  if (distanceKm(steady, latest) > MOVED_KM) {
    setSteady(latest);
  }
  return {
    lat: steady.lat,
    lng: steady.lng,
    centreOf: position ? null : region,
    standingIn: position && region,
  };
}
