import {REGIONS} from '../../domain/regions';
import type {Practice} from '../madeUpFacility';
import type {Random, Weighted} from '../random';
import {
  auspicious,
  familyName,
  fullName,
  herbalHall,
  inDistrict,
  neighbourhood,
  oneOf,
  type Sign,
} from './signs';
import {shortPlaceName, type Village} from './villages';
import {clinicWeek, OFFICE_WEEK} from './weeks';
import {
  CHILDREN_NAMES,
  DENTAL_NAMES,
  EYE_NAMES,
  MIND_NAMES,
  MODERN_NAMES,
} from './words';

interface Kind {
  specialty: string;
  /** What the sign says before 診所. */
  words: string[];
  /** Second specialties that some have. */
  also?: string[];
  /** Names that only this kind takes. */
  sign?: Sign;
}

// prettier-ignore
const KINDS: Weighted<Kind> = [
  [{specialty: '牙科', words: ['牙醫'], also: ['齒顎矯正科', '兒童牙科', '牙周病科'], sign: oneOf(DENTAL_NAMES)}, 320],
  [{specialty: '中醫一般科', words: ['中醫'], sign: herbalHall}, 180],
  [{specialty: '不分科', words: ['', '', '', '', '', '', '聯合']}, 100],
  [{specialty: '內科', words: ['', '', '內科'], also: ['兒科', '家醫科']}, 70],
  [{specialty: '家醫科', words: ['', '', '', '家醫科', '家庭醫學科'], also: ['內科', '兒科', '外科']}, 60],
  [{specialty: '耳鼻喉科', words: ['耳鼻喉科'], also: ['兒科', '家醫科']}, 50],
  [{specialty: '兒科', words: ['小兒科', '小兒科', '小兒科', '兒科', '親子'], also: ['家醫科'], sign: oneOf(CHILDREN_NAMES)}, 48],
  [{specialty: '眼科', words: ['眼科'], sign: oneOf(EYE_NAMES)}, 34],
  [{specialty: '婦產科', words: ['婦產科'], also: ['兒科']}, 26],
  [{specialty: '皮膚科', words: ['皮膚科']}, 20],
  [{specialty: '復健科', words: ['復健科'], also: ['骨科', '神經科']}, 18],
  [{specialty: '精神科', words: ['身心', '身心', '身心科', ''], sign: oneOf(MIND_NAMES)}, 17],
  [{specialty: '骨科', words: ['骨科'], also: ['外科', '復健科']}, 17],
  [{specialty: '外科', words: ['外科', ''], also: ['骨科', '家醫科']}, 12],
  [{specialty: '泌尿科', words: ['泌尿科'], also: ['外科']}, 4],
  [{specialty: '神經科', words: ['神經科', '']}, 3],
  [{specialty: '整形外科', words: ['整形外科']}, 2],
];

const SIGNS: Weighted<Sign> = [
  [auspicious, 54],
  [fullName, 22],
  [neighbourhood, 10],
  [familyName, 5],
  [inDistrict(auspicious), 4],
  [oneOf(MODERN_NAMES), 3],
  [inDistrict(oneOf(MODERN_NAMES)), 2],
];

const FEES: Weighted<number | null> = [
  [100, 28],
  [150, 28],
  [null, 14],
  [50, 14],
  [200, 11],
  [0, 3],
  [250, 2],
];

function signOf(kind: Kind, random: Random): Sign {
  if (kind.sign && random.chance(0.12)) {
    return random.chance(0.5) ? kind.sign : inDistrict(kind.sign);
  }
  return random.weighted(SIGNS);
}

export function clinic(random: Random, village: Village): Practice {
  const kind = random.weighted(KINDS);
  return {
    type: 'clinic',
    name: `${signOf(kind, random)(random, village)}${random.pick(kind.words)}診所`,
    specialties:
      kind.also && random.chance(0.15)
        ? [kind.specialty, random.pick(kind.also)]
        : [kind.specialty],
    usualWeek: random.chance(0.98) ? clinicWeek(random) : null,
    registrationFee: random.weighted(FEES),
    stepFree: random.chance(0.45),
  };
}

/** Named for its village, since the district's own name belongs to a real one. */
export const healthCentre = (random: Random, village: Village): Practice => ({
  type: 'clinic',
  name: `${REGIONS[village.regionCode].name}${village.district}${shortPlaceName(village.name)}衛生所`,
  specialties: random.chance(0.2) ? ['不分科', '牙科'] : ['不分科', '家醫科'],
  usualWeek: OFFICE_WEEK,
  registrationFee: random.pick([0, 30, 50, 50]),
  stepFree: true,
});
