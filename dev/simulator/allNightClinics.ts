import {REGIONS} from '../../domain/regions';
import {madeUpFacility, SIMULATOR_SOURCE} from '../madeUpFacility';

// prettier-ignore
const CENTRES = {
  TPE: {district: '信義區', street: '松智路', phone: '+8862272001', signs: ['星河', '月兔', '長夜']},
  NWT: {district: '板橋區', street: '新府路', phone: '+8862296001', signs: ['北辰', '小夜燈', '守望']},
  TXG: {district: '西屯區', street: '惠中路一段', phone: '+8864225001', signs: ['曉星', '螢火蟲', '明燈']},
  TNN: {district: '安平區', street: '永華路二段', phone: '+886629901', signs: ['晴禾', '貓頭鷹', '望月']},
  KHH: {district: '苓雅區', street: '四維三路', phone: '+886733601', signs: ['燈塔', '小海星', '港灣']},
};

type LiveRegion = keyof typeof CENTRES;
export const LIVE_REGIONS = Object.keys(CENTRES) as LiveRegion[];

// `north` and `east` are degrees from the city hall.
// prettier-ignore
const KINDS = [
  {word: '家醫科', specialties: ['家醫科', '內科'], open: '00:00', close: '24:00', north: 0.0005, east: 0.0006},
  {word: '小兒科', specialties: ['兒科'], open: '18:00', close: '08:00', north: -0.0009, east: -0.0011},
  {word: '耳鼻喉科', specialties: ['耳鼻喉科'], open: '00:00', close: '24:00', north: 0.0012, east: -0.0024},
];

const idOf = (region: LiveRegion, kind: number) => `SIM${region}000${kind + 1}`;

/** Never closes, and keeps its queue fresh. */
export const ALWAYS_OPEN_IN_TAINAN = idOf('TNN', 0);

/** Their staff forget to update the queue. */
export const STALE_CLINICS = [idOf('TPE', 2), idOf('TNN', 2)];

/** Made-up clinics beside each live city's hall, so that the app is alive at any hour. */
export const allNightClinics = () =>
  LIVE_REGIONS.flatMap(regionCode =>
    KINDS.map(({word, specialties, open, close, north, east}, kind) => {
      const {district, street, phone, signs} = CENTRES[regionCode];
      const city = REGIONS[regionCode];
      return madeUpFacility({
        id: idOf(regionCode, kind),
        source: SIMULATOR_SOURCE,
        type: 'clinic',
        name: `${signs[kind]}${word}診所`,
        specialties,
        regionCode,
        district,
        street,
        address: `${city.name}${district}${street}${18 + kind * 47}號`,
        lat: Number((city.lat + north).toFixed(5)),
        lng: Number((city.lng + east).toFixed(5)),
        phone: `${phone}${18 + kind * 20}`,
        hours: [0, 1, 2, 3, 4, 5, 6].map(day => ({day, open, close})),
        registrationFee: 200,
        stepFree: true,
        listed: true,
        verified: true,
        bookingEnabled: true,
      });
    }),
  );
