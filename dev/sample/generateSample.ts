import {distanceKm} from '../../domain/distance';
import {REGION_CODES, REGIONS, type RegionCode} from '../../domain/regions';
import {
  madeUpFacility,
  SAMPLE_SOURCE,
  type MadeUpFacility,
  type Practice,
} from '../madeUpFacility';
import {createRandom, type Random} from '../random';
import {clinic, healthCentre} from './clinics';
import {districtHospital, hospital} from './hospitals';
import {pharmacy} from './pharmacies';
import {createPhoneExchange} from './phones';
import {siteIn} from './sites';
import {readVillages, type Village} from './villages';

/** Roughly what each region really has. */
// prettier-ignore
const PLACES: Record<RegionCode, number> = {
  NWT: 4700, TXG: 4200, TPE: 3850, KHH: 3650, TNN: 2550, TAO: 2350, CHA: 1400, PIF: 850,
  YUN: 740, HSZ: 560, HSQ: 550, MIA: 530, NAN: 530, ILA: 510, CYI: 470, CYQ: 410,
  KEE: 390, HUA: 370, TTT: 210, PEN: 100, KIN: 68, LIE: 12,
};

type Founder = (random: Random, village: Village) => Practice;

const HOSPITAL_SHARE = 0.015;
const PHARMACY_SHARE = 0.26;

/** Town villages draw far more places than farmland, and a few are shopping streets. */
const appeal = ({areaKm2}: Village, random: Random) =>
  (Math.sqrt(areaKm2) / (1 + 4 * areaKm2 ** 2)) *
  random.pick([1, 1, 2, 2, 3, 6]);

/** Every region gets an emergency room and every district a health centre; the rest go where the people are. */
function planRegion(villages: Village[], size: number, random: Random) {
  const densestFirst = [...villages].sort((a, b) => a.areaKm2 - b.areaKm2);
  const districts = new Set(villages.map(village => village.district));
  const byAppeal = villages.map(
    village => [village, appeal(village, random)] as const,
  );

  const towns = densestFirst.slice(0, Math.ceil(villages.length / 2));
  const fromCentre = ({regionCode, bounds: [[lng, lat]]}: Village) =>
    distanceKm(REGIONS[regionCode], {lat, lng});
  const seat = towns.reduce((a, b) => (fromCentre(b) < fromCentre(a) ? b : a));
  const townsByAppeal = byAppeal.filter(([village]) => towns.includes(village));

  const plan: [Founder, Village][] = [[districtHospital, seat]];
  for (const name of districts) {
    plan.push([
      healthCentre,
      densestFirst.find(({district}) => district === name)!,
    ]);
  }
  while (plan.length < size) {
    plan.push(
      random.chance(HOSPITAL_SHARE)
        ? [hospital, random.weighted(townsByAppeal)]
        : [
            random.chance(PHARMACY_SHARE) ? pharmacy : clinic,
            random.weighted(byAppeal),
          ],
    );
  }
  return plan;
}

/** A fictional directory of Taiwan's size, the same every time. */
export function generateSample(regions = REGION_CODES): MadeUpFacility[] {
  const random = createRandom('sample');
  const nextPhone = createPhoneExchange(random);
  const villages = readVillages(regions);
  const namesTaken = new Set<string>();

  /** A name recurs only in another city or county. */
  function found(founder: Founder, village: Village): Practice {
    const practice = founder(random, village);
    const key = village.regionCode + practice.name;
    if (namesTaken.has(key)) {
      return found(founder, village);
    }
    namesTaken.add(key);
    return practice;
  }

  return regions
    .flatMap(code =>
      planRegion(
        villages.filter(village => village.regionCode === code),
        PLACES[code],
        createRandom(code),
      ),
    )
    .map(([founder, village], index) => {
      // No real code starts with a letter.
      const id = `S${String(index + 1).padStart(9, '0')}`;
      const practice = found(founder, village);
      const isHospital = practice.type === 'hospital';
      const hasPhone = isHospital || random.chance(0.997);
      return madeUpFacility({
        id,
        source: SAMPLE_SOURCE,
        ...practice,
        ...siteIn(village, isHospital || founder === healthCentre, random),
        phone: hasPhone
          ? nextPhone(village.regionCode, village.district)
          : null,
        phoneExtension:
          hasPhone && random.chance(0.006) ? String(random.int(10, 299)) : null,
        website: random.chance(isHospital ? 0.5 : 0.02)
          ? `https://${id.toLowerCase()}.example.com/`
          : null,
      });
    });
}
