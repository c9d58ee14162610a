import type {FacilitySummary} from '../../domain/contract/facility';
import type {RegionCode} from '../../domain/regions';
import {usePlaceWords} from './usePlaceWords';

/** "Anping" names a place by itself; "East" does not. */
const shorten = (district: string) =>
  /^(East|West|North|South|Central)\b/.test(district)
    ? district
    : district.replace(/ (District|Township)$/, '');

/**
 * Where a place is, short enough for a row, in the order that each language writes addresses.
 * The assumed region goes without saying.
 */
export function useWhereWords(assumedRegion?: RegionCode | null) {
  const words = usePlaceWords();
  return (
    {regionCode, district, street}: FacilitySummary,
    include: {street: boolean},
  ) => {
    const parts = [
      regionCode !== assumedRegion && words.shortRegion(regionCode),
      district && shorten(words.district(regionCode, district)),
      include.street && words.street(street),
    ].filter(Boolean);
    return words.english ? parts.reverse().join(', ') : parts.join('');
  };
}
