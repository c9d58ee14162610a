import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

/** A made-up place, from which a row of each of the Administration's formats can be written. */
export const aPlace = (overrides = {}) => ({
  id: '3521010001',
  name: '晴禾小兒科診所',
  contract: 4,
  phone: '06-2000158',
  address: '台南市東區長榮路２段１００號',
  specialties: ['兒科', '家醫科'],
  category: '專科診所',
  services: '門診診療',
  endDate: '',
  week: 'NNNNNNYNNNNNYYYYYYYYY',
  note: '-',
  published: '20250806070046',
  lat: 22.9905,
  lng: 120.2218,
  ...overrides,
});

export const aHospital = (overrides = {}) =>
  aPlace({
    id: '0921019990',
    name: '晴川醫療社團法人晴川紀念醫院',
    contract: 3,
    category: '綜合醫院',
    services: '門診診療,急診業務',
    ...overrides,
  });

/** In code order. */
export const clinics = (count, overrides = {}) =>
  Array.from({length: count}, (_, n) =>
    aPlace({id: String(3521010001 + n), ...overrides}),
  );

const KIND_NAMES = [
  '',
  '醫學中心',
  '區域醫院',
  '地區醫院',
  '基層醫療單位',
  '特約藥局',
  '居家照護',
];

export const recordsOf = places =>
  places
    .map(place => ({
      hosP_NAME: place.name,
      hosP_CNT_TYPE: KIND_NAMES[place.contract],
      hosptel: place.phone,
      hosP_ADDR: place.address,
      hosP_ID: place.id,
      firsT_AID_LEVEL: null,
      nonE_OBS: '無障礙通路、提供無障礙廁所',
      srV_LIST: place.services,
      funC_TYPE: place.specialties.join('、') || '-',
      fee: {
        regisT_FEE_NAME: '門診掛號費 150元。',
        regisT_URL_NAME: 'https://clinic.example/',
      },
      hosP_TYPE_NAME: place.category,
      longitude: place.lng,
      latitude: place.lat,
      ...place.record,
    }))
    .map(record => `${JSON.stringify(record)}\n`)
    .join('');

const csv = (header, rows) => `\ufeff${[header, ...rows].join('\r\n')}\r\n`;

export const listOf = places =>
  csv(
    '醫事機構代碼,醫事機構名稱,醫事機構種類,電話,地址,分區業務組,特約類別,服務項目,診療科別,終止合約或歇業日期,固定看診時段,備註,縣市別代碼,合約起日',
    places.map(
      p =>
        `${p.id},${p.name},${p.category},${p.phone},${p.address},南區業務組,${p.contract},"${p.services}","${p.specialties}",${p.endDate},,-,67000,20010101`,
    ),
  );

export const sessionsOf = places =>
  csv(
    '醫事機構代碼,醫事機構名稱,業務組別,特約類別,看診年度,看診星期,看診備註,開業狀況,資料集更新時間',
    places.map(
      p =>
        `${p.id},${p.name},4,${p.contract},2025,${p.week},${p.note},0,${p.published}`,
    ),
  );

export const coordinatesOf = places =>
  JSON.stringify({
    mapdata: places.map(place => ({
      hosp_id: place.id,
      hosp_addr: place.address,
      hosp_cnt_type: String(place.contract),
      wgs_lon: place.lng,
      wgs_lat: place.lat,
    })),
  });

/** A folder that lasts for the test file. `write` returns the path. */
export function scratchFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'zhenhao-import-'));
  afterAll(() => rmSync(folder, {recursive: true}));
  return {
    folder,
    write(name, content) {
      writeFileSync(path.join(folder, name), content);
      return path.join(folder, name);
    },
  };
}
