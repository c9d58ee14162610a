import {REGION_CODES, REGIONS, type RegionCode} from '../../domain/regions';
import {DISTRICTS} from '../../domain/vocabulary/districts';
import type {Place} from './place';
import {tidyAddress} from './tidyAddress';

export type Address = Pick<
  Place,
  'regionCode' | 'district' | 'street' | 'address'
>;

const REGION_BY_NAME = new Map<string, RegionCode>([
  ...REGION_CODES.map(code => [REGIONS[code].name, code] as const),
  ['臺北縣', 'NWT'],
  ['桃園縣', 'TAO'],
  ['臺中縣', 'TXG'],
  ['臺南縣', 'TNN'],
  ['高雄縣', 'KHH'],
]);

/** Districts that were merged or renamed, and misspellings that the source holds. */
const OTHER_SPELLINGS: Partial<Record<RegionCode, Record<string, string>>> = {
  TNN: {中區: '中西區', 西區: '中西區'},
  KHH: {三民鄉: '那瑪夏區'},
  HSQ: {穹林鄉: '芎林鄉', 新豊鄉: '新豐鄉'},
  MIA: {通宵鎮: '通霄鎮'},
  CHA: {褔興鄉: '福興鄉', 溪洲鄉: '溪州鄉'},
  PIF: {滿洲鄉: '滿州鄉', 潮洲鎮: '潮州鎮'},
};

/** A township keeps its name when it becomes a city or a district. */
const formerNames = (district: string) =>
  district.length > 2
    ? [...'鄉鎮市'].map(rank => district.slice(0, -1) + rank)
    : [];

const DISTRICT_BY_SPELLING = new Map(
  REGION_CODES.flatMap(code =>
    [
      ...Object.keys(DISTRICTS[code]).flatMap(district =>
        [district, ...formerNames(district)].map(name => [name, district]),
      ),
      ...Object.entries(OTHER_SPELLINGS[code] ?? {}),
    ].map(([spelling, district]) => [code + spelling, district]),
  ),
);

function splitDistrict(regionCode: RegionCode, text: string) {
  for (const length of [4, 3, 2]) {
    const district = DISTRICT_BY_SPELLING.get(
      regionCode + text.slice(0, length),
    );
    if (district) {
      return {regionCode, district, rest: text.slice(length)};
    }
  }
  return {regionCode, district: null, rest: text};
}

/** Takes the region and district off the front. A town alone is enough if no other has its name. */
export function splitArea(text: string) {
  const regionCode = REGION_BY_NAME.get(text.slice(0, 3));
  if (regionCode) {
    return splitDistrict(regionCode, text.slice(3));
  }
  const [only, another] = REGION_CODES.map(code =>
    splitDistrict(code, text),
  ).filter(area => area.district);
  return only && !another ? only : null;
}

/** The look-aheads leave streets such as 美村路 and 新豐里北街 whole. */
const VILLAGE =
  /^[^\d(]{2,3}?[里村](?![東西南北]?[一二三四五六七八九十]?[路街][\d一二三四五六七八九])|^[^\d(][里村](?![東西南北]?.?[路街])/u;
const STREET =
  /^[^\d(][^(號巷]{0,9}?(?:路|街|大道)(?:[一二三四五六七八九十]+段)?/u;
const LANE_OR_HAMLET = /^[^\d(]{2,8}(?=\d)/u;

/** Where houses are numbered by hamlet or village, that stands for the street. */
function streetOf(rest: string): string | null {
  const village = VILLAGE.exec(rest)?.[0] ?? '';
  const local = rest.slice(village.length);
  return (
    (STREET.exec(local) ?? LANE_OR_HAMLET.exec(local))?.[0] ?? (village || null)
  );
}

/** For the second site that a few hospitals add to their address. */
const withCurrentNames = (text: string) =>
  text.replace(/..縣..[鄉鎮市]/g, written => {
    const area = splitArea(written);
    return area?.district
      ? REGIONS[area.regionCode].name + area.district + area.rest
      : written;
  });

/** Null when the text names no city, county or town of Taiwan. */
export function parseAddress(source: string): Address | null {
  const area = splitArea(tidyAddress(source));
  if (!area) {
    return null;
  }
  const {regionCode, district, rest} = area;
  return {
    regionCode,
    district,
    street: streetOf(rest),
    address:
      REGIONS[regionCode].name + (district ?? '') + withCurrentNames(rest),
  };
}

/** Lane, alley and first house number: 12巷52弄10. */
const doorOf = ({address}: Address) =>
  /(?:\d+[巷弄])*\d+(?:[-之]\d+)?/
    .exec(address.replace(/號(?=之)/, ''))?.[0]
    .replace('之', '-');

/** Floors, villages and further house numbers may come and go without a move. */
export const isSameBuilding = (a: Address, b: Address) =>
  a.regionCode === b.regionCode &&
  (a.district === b.district || !a.district || !b.district) &&
  a.street === b.street &&
  doorOf(a) === doorOf(b);
