import {useTranslation} from 'react-i18next';
import type {FacilitySummary} from '../../../domain/contract/facility';
import {distanceText} from '../../../domain/distance';
import {usePlaceWords} from '../../language/usePlaceWords';
import {useOrigin} from '../../shared/hooks/useWhereabouts';
import {useRegion} from '../../shared/redux/hooks';

/** How far a place is, and from where. */
export function useDistanceWords(facility: FacilitySummary) {
  const {t} = useTranslation();
  const origin = useOrigin();
  const region = usePlaceWords().shortRegion(useRegion());
  const distance = distanceText(origin, facility);
  if (distance === null) {
    return undefined;
  }
  return origin.isPosition
    ? t('clinic.fromYou', {distance})
    : t('clinic.fromCentre', {distance, region});
}
