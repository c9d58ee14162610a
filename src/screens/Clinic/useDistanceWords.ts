import {useTranslation} from 'react-i18next';
import type {FacilitySummary} from '../../../domain/contract/facility';
import {distanceKm, formatDistance} from '../../../domain/distance';
import {usePlaceWords} from '../../language/usePlaceWords';
import {useOrigin} from '../../shared/hooks/useWhereabouts';
import {useRegion} from '../../shared/redux/hooks';

/** How far a place is, and from where. */
export function useDistanceWords({lat, lng}: FacilitySummary) {
  const {t} = useTranslation();
  const origin = useOrigin();
  const region = usePlaceWords().shortRegion(useRegion());
  if (lat === null || lng === null) {
    return undefined;
  }
  const distance = formatDistance(distanceKm(origin, {lat, lng}));
  return origin.isPosition
    ? t('clinic.fromYou', {distance})
    : t('clinic.fromCentre', {distance, region});
}
