import fc from 'fast-check';
import {aFacility, daily} from '../../support/fixtures';

const oneOf = words => fc.constantFrom(...words.split(' '));
const STEMS = '安 安心 欣安 林 長庚 永康 中山 ABC 晴禾';
const ENDINGS = '診所 牙醫診所 中醫診所 藥局 醫院';

/** On a coarse grid, so that many share a point. */
export const anyPosition = fc.record({
  lat: fc.integer({min: 0, max: 12}).map(step => 22.9 + step / 50),
  lng: fc.integer({min: 0, max: 12}).map(step => 120.1 + step / 50),
});

const anyPlace = fc
  .tuple(
    fc.record({
      name: fc
        .tuple(oneOf(STEMS), oneOf(` ${STEMS}`), oneOf(ENDINGS))
        .map(parts => parts.join('')),
      nameEn: fc.constantFrom(
        'Anxin Clinic',
        'Lin Dental Clinic',
        '101 Pharmacy',
      ),
      type: oneOf('clinic clinic pharmacy hospital'),
      hospitalLevel: fc.constantFrom(null, null, null, 'regional'),
      specialties: fc.subarray([
        '牙科',
        '齒顎矯正科',
        '中醫一般科',
        '不分科',
        '家醫科',
      ]),
      regionCode: oneOf('TNN TNN KHH'),
      district: fc.constantFrom('東區', '永康區', null),
      street: fc.constantFrom('中山路', '長榮路二段', null),
      phone: fc.option(
        fc.integer({min: 2000000, max: 2000300}).map(line => `+8866${line}`),
      ),
      hours: fc.constantFrom(
        [],
        daily('09:00', '12:00'),
        daily('18:00', '02:00'),
      ),
      usualWeek: fc.option(fc.nat(2 ** 21 - 1)),
      verified: fc.boolean(),
      bookingEnabled: fc.boolean(),
      hasEmergencyRoom: fc.boolean(),
      psychiatric: fc.boolean(),
      closed: fc.constantFrom(false, false, false, true),
    }),
    fc.option(anyPosition, {nil: {lat: null, lng: null}, freq: 20}),
  )
  .map(([fields, position]) => aFacility({...fields, ...position}));

/** Many namesakes and neighbours, to give ties of every kind. */
export const PLACES = fc.sample(fc.noBias(anyPlace), 700);

export const anyQuery = fc
  .tuple(
    fc.array(
      oneOf(
        `${STEMS} ${ENDINGS} 牙醫 家醫科 台南 東區 中山路 心 新安 an ax z ㄢ ㄒ dentist lin 062000100 20001`,
      ),
      {maxLength: 2},
    ),
    fc.constantFrom('', ' '),
  )
  .map(([words, gap]) => words.join(gap));
