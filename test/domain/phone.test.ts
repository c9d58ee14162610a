import fc from 'fast-check';
import {dialLink, formatPhone} from '../../domain/phone/formatPhone';
import {
  LOCAL_LINES,
  splitNationalNumber,
  toE164,
  toNational,
} from '../../domain/phone/numberingPlan';
import {parsePhone} from '../../domain/phone/parsePhone';
import {REGION_CODES} from '../../domain/regions';

test.each([
  ['the usual spelling', '02-25550100', '+886225550100'],
  ['the area in brackets', '(02)25550100', '+886225550100'],
  ['full-width digits', '（０２）２５５５－０１００', '+886225550100'],
  ['the country code', '+886 2 2555 0100', '+886225550100'],
  ['the country code and the zero', '+886-(0)2-2555-0100', '+886225550100'],
  ['a short area', '089-320100', '+88689320100'],
  ['a hyphen in the wrong place', '083-620100', '+88683620100'],
  ['the old way to write the area', '035-570100', '+88635570100'],
  ['a mobile with its zero lost', '921-530100', '+886921530100'],
  ['a land line with its zero lost', '4-92630100', '+886492630100'],
  ['a number made of it by a spreadsheet', '225550100', '+886225550100'],
  ['a run of lines', '07-3480107~8', '+88673480107'],
  ['a run of lines after a hyphen', '07-2880105-6', '+88672880105'],
  ['the area twice', '03-03-6660100', '+88636660100'],
  ['the area twice, once without its zero', '037-37550100', '+88637550100'],
  ['the area twice, as one digit', '04-48320100', '+88648320100'],
  ['an area before a mobile', '03-0976330100', '+886976330100'],
  ['stray marks', ' 08-.8330100  ', '+88688330100'],
  ['two numbers', '06-2000158、06-2000159', '+88662000158'],
  ['a service line', '02-4128-678', '+88624128678'],
])('reads %s: %s', (_, source, phone) => {
  expect(parsePhone(source)).toEqual({phone, phoneExtension: null});
});

test.each([
  ['a digit short', '2-2460100', 'NWT'],
  ['a digit too many', '02-246901000', 'KEE'],
  ['a digit too many, or the area twice', '02-225550100', 'TPE'],
  ['two digits too many', '02-2277850100', 'NWT'],
  ['a line from before renumbering', '04-5890100', 'TXG'],
  ['an area that does not exist', '041-24210100', 'TXG'],
  ['an extension on a bad number', '07-625010#23', 'KHH'],
  ['a fax', '傳真06-2000158', 'TNN'],
  ['nothing', '', 'TNN'],
])('never guesses at %s: %s', (_, source, region) => {
  const none = {phone: null, phoneExtension: null};
  expect(parsePhone(source)).toEqual(none);
  expect(parsePhone(source, region)).toEqual(none);
});

test('the region settles what the digits alone cannot', () => {
  expect(parsePhone('2555-0100').phone).toBeNull();
  expect(parsePhone('2555-0100', 'TPE').phone).toBe('+886225550100');
  expect(parsePhone('03-35780100', 'HSZ').phone).toBe('+88635780100');
  expect(parsePhone('03-35780100', 'TAO').phone).toBeNull();
});

test.each(['#23', ' 分機 23', '轉23', ' ext. 23', '（分機23）'])(
  'an extension written %s is dialled after a pause',
  extension => {
    const {phone, phoneExtension} = parsePhone(`07-6250100${extension}`);
    expect(dialLink(phone, phoneExtension)).toBe('tel:+88676250100,23');
  },
);

test.each([
  ['+886225550100', '(02) 2555-0100'],
  ['+88662000158', '(06) 200-0158'],
  ['+886492630100', '(049) 263-0100'],
  ['+88689320100', '(089) 320-100'],
  ['+88683620100', '(0836) 20100'],
  ['+886921530100', '0921-530-100'],
  ['+886800010100', '0800-010-100'],
  ['+88624128678', '(02) 4128-678'],
  ['119', '119'],
])('shows %s as %s', (phone, shown) => {
  expect(formatPhone(phone)).toBe(shown);
});

const localNumbers = fc
  .tuple(
    fc.constantFrom(...REGION_CODES),
    fc.nat(),
    fc.stringMatching(/^\d{7}$/),
  )
  .map(([region, pick, digits]) => {
    const {area, firstDigits} = LOCAL_LINES[region];
    const long = area + firstDigits[pick % firstDigits.length] + digits;
    return [
      region,
      [9, 10].map(length => long.slice(0, length)).find(splitNationalNumber),
    ];
  });

test('any local number reads back as itself, however it is written', () => {
  fc.assert(
    fc.property(localNumbers, ([region, national]) => {
      const phone = toE164(national);
      const {area} = LOCAL_LINES[region];
      for (const written of [
        phone,
        national,
        national.slice(1),
        national.slice(area.length),
        `${area}-${national}`,
        formatPhone(phone),
      ]) {
        expect(parsePhone(written, region).phone).toBe(phone);
      }
    }),
    {numRuns: 500},
  );
});

test('whatever is typed, a result is valid and its digits were typed in that order', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^0?\d{1,3}[- .)]?\d{6,9}([#~-]\d{1,2})?$/),
      source => {
        const {phone} = parsePhone(source);
        fc.pre(phone !== null);
        expect(source.replace(/\D/g, '')).toContain(
          splitNationalNumber(toNational(phone)).line,
        );
      },
    ),
  );
});
