import type {FacilitySummary} from '../../domain/contract/facility';
import {usePlaceWords} from './usePlaceWords';

/** "Anping" names a place by itself; "East" does not. */
const shorten = (district: string) =>
  /^(East|West|North|South|Central)\b/.test(district)
    ? district
    : district.replace(/ (District|Township)$/, '');

/** Where a place is, short enough for a row, in the order that each language writes addresses. */
export function useWhereWords() {
  const words = usePlaceWords();
  return (
    {regionCode, district, street}: FacilitySummary,
    include: {region: boolean; street: boolean},
  ) => {
    const parts = [
      include.region && words.shortRegion(regionCode),
      district && shorten(words.district(regionCode, district)),
      include.street && words.street(street),
    ].filter(Boolean);
    return words.english ? parts.reverse().join(', ') : parts.join('');
  };
}
