import type {Practice} from '../madeUpFacility';
import type {Random, Weighted} from '../random';
import {auspicious, inDistrict, neighbourhood, oneOf, type Sign} from './signs';
import type {Village} from './villages';
import {pharmacyWeek, WHOLE_WEEK} from './weeks';
import {MODERN_NAMES, PHARMACY_CHAINS} from './words';

const SIGNS: Weighted<Sign> = [
  [auspicious, 78],
  [neighbourhood, 14],
  [inDistrict(auspicious), 5],
  [oneOf(MODERN_NAMES), 3],
];

const ENDINGS: Weighted<string> = [
  ['藥局', 84],
  ['藥師藥局', 5],
  ['大藥局', 5],
  ['健保藥局', 4],
  ['中西藥局', 2],
];

const chainBranch = (random: Random, village: Village): Practice => ({
  type: 'pharmacy',
  name: `${random.pick(PHARMACY_CHAINS)}${neighbourhood(random, village)}藥局`,
  usualWeek: WHOLE_WEEK,
  stepFree: random.chance(0.6),
});

const independent = (random: Random, village: Village): Practice => ({
  type: 'pharmacy',
  name: random.weighted(SIGNS)(random, village) + random.weighted(ENDINGS),
  usualWeek: random.chance(0.97) ? pharmacyWeek(random) : null,
  stepFree: random.chance(0.15),
});

export const pharmacy = (random: Random, village: Village) =>
  (random.chance(0.1) ? chainBranch : independent)(random, village);
