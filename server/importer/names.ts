import type {Facility} from '../../domain/contract/facility';
import {HOSPITALS} from '../../domain/vocabulary/hospitals';
import {englishName} from './naming/englishName';
import {everydayName} from './naming/everydayName';

/** The name people use for a place, and its line in English. */
export function nameFacility({
  id,
  name,
  type,
}: Pick<Facility, 'id' | 'name' | 'type'>) {
  const known = type === 'hospital' ? HOSPITALS[id] : undefined;
  const displayName = known?.displayName ?? everydayName(name);
  return {displayName, nameEn: known?.nameEn ?? englishName(displayName, type)};
}
