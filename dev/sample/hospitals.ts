import {REGIONS} from '../../domain/regions';
import {FILTER_SPECIALTIES} from '../../domain/vocabulary/specialties';
import type {Practice} from '../madeUpFacility';
import type {Random} from '../random';
import {shortPlaceName, type Village} from './villages';
import {HOSPITAL_WEEK, OFFICE_WEEK} from './weeks';
import {HOSPITAL_NAMES} from './words';

const CORE_SPECIALTIES = ['家醫科', '內科', '外科'];
const LARGE_HOSPITAL_SPECIALTIES = [
  ...FILTER_SPECIALTIES,
  '神經外科',
  '急診醫學科',
  '麻醉科',
  '放射診斷科',
  '解剖病理科',
];

function largeHospital(random: Random, village: Village): Practice {
  const brand = random.pick(HOSPITAL_NAMES);
  const city = shortPlaceName(REGIONS[village.regionCode].name);
  return {
    type: 'hospital',
    name: random.pick([
      `${brand}醫療財團法人${city}${brand}紀念醫院`,
      `${brand}醫療財團法人${city}${brand}綜合醫院`,
      `${brand}醫學大學附設醫院${city}分院`,
      `${brand}學校財團法人${brand}大學附設${city}醫院`,
      `財團法人${brand}社會福利基金會附設${city}${brand}醫院`,
    ]),
    hospitalLevel: random.chance(0.27) ? 'medicalCentre' : 'regional',
    specialties: LARGE_HOSPITAL_SPECIALTIES,
    hasEmergencyRoom: true,
    usualWeek: HOSPITAL_WEEK,
    registrationFee: random.pick([100, 120, 150, 150, 200]),
    stepFree: true,
  };
}

/** With an emergency room. */
export function districtHospital(random: Random, village: Village): Practice {
  const brand = random.pick(HOSPITAL_NAMES);
  const town = shortPlaceName(village.district);
  return {
    type: 'hospital',
    name: random.pick([
      `${brand}醫院`,
      `${town}${brand}醫院`,
      `${town}${brand}綜合醫院`,
      `${brand}醫療社團法人${town}${brand}醫院`,
      `${brand}綜合醫院${town}分院`,
    ]),
    hospitalLevel: 'district',
    specialties: FILTER_SPECIALTIES.filter(
      specialty => CORE_SPECIALTIES.includes(specialty) || random.chance(0.35),
    ),
    hasEmergencyRoom: true,
    usualWeek: HOSPITAL_WEEK,
    registrationFee: random.pick([50, 80, 100, 100, 120, 150]),
    stepFree: random.chance(0.75),
  };
}

const psychiatricHospital = (random: Random, village: Village): Practice => ({
  ...districtHospital(random, village),
  name: `${shortPlaceName(village.district)}${random.pick(HOSPITAL_NAMES)}療養院`,
  specialties: ['精神科'],
  psychiatric: true,
  usualWeek: OFFICE_WEEK,
});

export function hospital(random: Random, village: Village): Practice {
  if (random.chance(0.25)) {
    return largeHospital(random, village);
  }
  const small = random.chance(0.1) ? psychiatricHospital : districtHospital;
  return {...small(random, village), hasEmergencyRoom: random.chance(0.5)};
}
