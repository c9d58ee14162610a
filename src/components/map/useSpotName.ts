import {useTranslation} from 'react-i18next';
import type {Marker} from '../../../domain/contract/markers';
import {usePlaceWords} from '../../language/usePlaceWords';

/** Names the one place at a spot, or says how many share it. */
export function useSpotName() {
  const {t} = useTranslation();
  const {spokenName} = usePlaceWords();
  return (places: Marker['places']) => {
    if (places.length > 1) {
      return t('map.marker.together', {number: places.length});
    }
    const [place] = places;
    return place ? spokenName({...place, displayName: place.name}) : '';
  };
}
