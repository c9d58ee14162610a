import type {Position} from '../../domain/distance';
import {REGIONS} from '../../domain/regions';
import type {Site} from '../madeUpFacility';
import type {Random} from '../random';
import {positionIn, shortPlaceName, type Village} from './villages';
import {EAST_WEST_STREETS, NORTH_SOUTH_STREETS} from './words';

const BLOCK_DEGREES = 0.003;
const SECTION_DEGREES = 0.012;
const NUMBERS_PER_SECTION = 420;
const SECTIONS = ['一段', '二段', '三段', '四段'];
const HAMLET_AREA_KM2 = 6;

/** Streets lie on a grid, so that neighbours share one and its numbers rise along it. */
function doorAt({lat, lng}: Position, random: Random) {
  const [names, across, along] = random.chance(0.5)
    ? [EAST_WEST_STREETS, lat, lng]
    : [NORTH_SOUTH_STREETS, lng, lat];
  const block = Math.round(across / BLOCK_DEGREES);
  const name = names[block % names.length]!;
  const sections = along / SECTION_DEGREES;
  const isAvenue = name.endsWith('路') && block % 5 < 2;
  return {
    street: isAvenue
      ? name + SECTIONS[Math.floor(sections) % SECTIONS.length]
      : name,
    number: 1 + Math.floor((sections % 1) * NUMBERS_PER_SECTION),
  };
}

function doorPlate(number: number, random: Random) {
  if (random.chance(0.06)) {
    return `${number}巷${random.int(1, 38)}號`;
  }
  return random.chance(0.08)
    ? `${number}之${random.int(1, 5)}號`
    : `${number}號`;
}

export function siteIn(
  village: Village,
  hasOwnBuilding: boolean,
  random: Random,
): Site {
  const {regionCode, district} = village;
  const position = positionIn(village, random);
  const door = doorAt(position, random);
  const isHamlet = village.areaKm2 > HAMLET_AREA_KM2 && random.chance(0.5);
  const street = isHamlet ? `${shortPlaceName(village.name)}路` : door.street;
  const plate = hasOwnBuilding
    ? `${door.number}號`
    : doorPlate(door.number, random) +
      random.weighted([
        ['', 72],
        ['1樓', 18],
        ['2樓', 4],
        ['1、2樓', 6],
      ]);
  return {
    regionCode,
    district,
    street,
    address: REGIONS[regionCode].name + district + street + plate,
    ...position,
  };
}
