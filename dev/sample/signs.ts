import type {Random} from '../random';
import {shortPlaceName, type Village} from './villages';
import {
  AUSPICIOUS_ENDS,
  AUSPICIOUS_STARTS,
  FAMILY_NAMES,
  GIVEN_NAME_ENDS,
  GIVEN_NAME_STARTS,
} from './words';

/** Makes the part of a name that comes before 診所 or 藥局. */
export type Sign = (random: Random, village: Village) => string;

export const auspicious: Sign = random => {
  const start = random.pick(AUSPICIOUS_STARTS);
  return start + random.pick(AUSPICIOUS_ENDS.filter(end => end !== start));
};

export const herbalHall: Sign = (random, village) =>
  `${auspicious(random, village)}堂`;

export const familyName: Sign = random => random.pick(FAMILY_NAMES);

export const fullName: Sign = random =>
  [FAMILY_NAMES, GIVEN_NAME_STARTS, GIVEN_NAME_ENDS].map(random.pick).join('');

export const neighbourhood: Sign = (_, village) => shortPlaceName(village.name);

export const oneOf =
  (names: string[]): Sign =>
  random =>
    random.pick(names);

export const inDistrict =
  (sign: Sign): Sign =>
  (random, village) =>
    shortPlaceName(village.district) + sign(random, village);
