import type {Random} from '../random';
import {shortPlaceName, type Village} from './villages';
import {
  AUSPICIOUS_ENDS,
  AUSPICIOUS_STARTS,
  FAMILY_NAMES,
  MEN,
  WOMEN,
} from './words';

/** Makes the part of a name that comes before 診所 or 藥局. */
export type Sign = (random: Random, village: Village) => string;

export const auspicious: Sign = (random, village) => {
  const [start, end] = [
    random.pick(AUSPICIOUS_STARTS),
    random.pick(AUSPICIOUS_ENDS),
  ];
  return start === end ? auspicious(random, village) : start + end;
};

export const herbalHall: Sign = (random, village) =>
  `${auspicious(random, village)}堂`;

export const familyName: Sign = random => random.pick(FAMILY_NAMES);

export const fullName: Sign = random =>
  [FAMILY_NAMES, ...(random.chance(0.8) ? MEN : WOMEN)]
    .map(random.pick)
    .join('');

export const neighbourhood: Sign = (_, village) => shortPlaceName(village.name);

export const oneOf =
  (names: string[]): Sign =>
  random =>
    random.pick(names);

export const inDistrict =
  (sign: Sign): Sign =>
  (random, village) =>
    shortPlaceName(village.district) + sign(random, village);
