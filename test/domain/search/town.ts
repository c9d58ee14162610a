import {createSearchIndex} from '../../../domain/search/searchIndex';
import {aFacility} from '../../support/fixtures';

export const NOW = new Date('2027-03-02T10:00:00+08:00');
export const HERE = {lat: 25, lng: 121.5};

const TAIPEI = {
  regionCode: 'TPE',
  city: '臺北市',
  district: '大安區',
  street: '和平東路二段',
};
const BANQIAO = {
  regionCode: 'NWT',
  city: '新北市',
  district: '板橋區',
  street: '文化路一段',
};
const YONGKANG = {
  regionCode: 'TNN',
  city: '臺南市',
  district: '永康區',
  street: '中華路',
};

const DENTIST = {specialties: ['牙科']};
const PHARMACY = {type: 'pharmacy'};
const CENTRE = {
  type: 'hospital',
  hospitalLevel: 'medicalCentre',
  hasEmergencyRoom: true,
};

/** Made-up places, and two hospitals from the vocabulary. Each is 1 km farther from HERE than the last. */
export const TOWN = [
  ['何診所', {specialties: ['不分科']}],
  ['柏林牙醫診所', DENTIST],
  ['永康牙醫診所', DENTIST],
  ['晴荷診所', {specialties: ['精神科']}],
  ['大晴禾藥局', {...PHARMACY, phone: '+88688861234'}],
  [
    '晴禾小兒科診所',
    {specialties: ['兒科'], nameEn: 'Sunny Paediatric Clinic'},
  ],
  ['林志遠牙醫診所', {...BANQIAO, specialties: ['齒顎矯正科']}],
  ['林牙醫診所', DENTIST],
  ['臺豐藥局', {...BANQIAO, ...PHARMACY}],
  ['ＡＢＣ１０１眼科診所', {specialties: ['眼科']}],
  ['呂𠀋中醫診所', {specialties: ['中醫一般科']}],
  ['晴禾診所', {specialties: ['家醫科']}],
  ['馬傑耳鼻喉科診所', {specialties: ['耳鼻喉科']}],
  ['台大藥局', PHARMACY],
  [
    '靜心醫院',
    {
      type: 'hospital',
      hospitalLevel: 'district',
      hasEmergencyRoom: true,
      psychiatric: true,
    },
  ],
  [
    '馬偕紀念醫院',
    {
      ...CENTRE,
      id: '1101100011',
      nameEn: 'MacKay Memorial Hospital',
      phone: '+886225433535',
    },
  ],
  [
    '臺大醫院',
    {
      ...CENTRE,
      id: '0401180014',
      name: '國立臺灣大學醫學院附設醫院',
      nameEn: 'National Taiwan University Hospital',
    },
  ],
  ['微笑牙醫診所', {...YONGKANG, ...DENTIST}],
].map(([displayName, fields], index) => {
  const {city, ...place} = {...TAIPEI, ...fields};
  return aFacility({
    name: displayName,
    displayName,
    nameEn: 'Place',
    specialties: [],
    phone: null,
    address: `${city}${place.district}${place.street}${index + 1}-2號`,
    lat: HERE.lat + (index + 1) * 0.009,
    lng: HERE.lng,
    ...place,
  });
});

/** Searches these places, each farther from HERE than the last, and gives the names found. */
export function finderOf(places) {
  const index = createSearchIndex(
    Object.entries(places).map(([name, fields], at) =>
      aFacility({
        name,
        displayName: name,
        nameEn: 'Place',
        specialties: [],
        hours: [],
        usualWeek: null,
        lat: HERE.lat + at / 1000,
        lng: HERE.lng,
        ...fields,
      }),
    ),
  );
  return (q, filters, now = NOW) =>
    index
      .search({q, ...filters, ...HERE}, now)
      .hits.map(hit => hit.facility.displayName)
      .join(' ');
}
