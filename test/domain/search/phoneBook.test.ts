import fc from 'fast-check';
import {facilitySummary} from '../../../domain/contract/facility';
import {FORMAT_VERSION} from '../../../domain/phoneBook/format';
import {openPhoneBook} from '../../../domain/phoneBook/openPhoneBook';
import {packPhoneBook} from '../../../domain/phoneBook/packPhoneBook';
import {spell} from '../../../domain/readings/sounds';
import {createSearchIndex} from '../../../domain/search/searchIndex';
import {nameFacility} from '../../../server/importer/names';
import {aFacility} from '../../support/fixtures';
import {anyQuery, PLACES} from './places';
import {NOW, TOWN} from './town';

const json = packPhoneBook('TNN', PLACES);
const book = openPhoneBook(json);
const inTainan = PLACES.filter(
  place => place.regionCode === 'TNN' && !place.closed,
);

function sectionsOf(places, order, field) {
  const small = openPhoneBook(packPhoneBook('TNN', places.map(aFacility)));
  const {rows, sections} = small.filter({}, order);
  return sections.map(({title, start}, at) =>
    [
      title,
      ...rows
        .slice(start, sections[at + 1]?.start)
        .map(row => small.at(row)[field]),
    ].join(' '),
  );
}

test("it holds the region's open places, unchanged", () => {
  expect(book).toMatchObject({region: 'TNN', size: inTainan.length});
  expect([...book.districts].sort()).toEqual(['東區', '永康區']);
  expect(PLACES.flatMap(place => book.find(place.id) ?? [])).toEqual(
    inTainan.map(place => facilitySummary.parse(place)),
  );
  expect(book.at(3)).toBe(book.at(3));
});

test('the same places pack to the same text in any order', () => {
  expect(packPhoneBook('TNN', [...PLACES].reverse())).toBe(json);
});

test('names stand in Zhuyin order, as they are read in names', () => {
  const names =
    '101診所 曾診所 元氣診所 重慶診所 沈診所 安心診所 林文診所 霖安診所 林安診所 長庚診所 樂活診所 ABC診所';
  const hospital = {
    name: '台灣基督長老教會馬偕紀念醫院',
    displayName: '馬偕紀念醫院',
  };
  expect(
    sectionsOf(
      [...names.split(' ').map(name => ({name})), hospital],
      'zhuyin',
      'displayName',
    ),
  ).toEqual([
    'ㄇ 馬偕紀念醫院',
    'ㄌ 樂活診所 林安診所 林文診所 霖安診所',
    'ㄔ 長庚診所 重慶診所',
    'ㄕ 沈診所',
    'ㄗ 曾診所',
    'ㄢ 安心診所',
    'ㄩ 元氣診所',
    '# 101診所 ABC診所',
  ]);
});

test('English names stand from A to Z, then #', () => {
  const names = [
    'Zeng Clinic',
    '101 Clinic',
    'Anxin Clinic',
    'abc Clinic',
    'An Pharmacy',
    'Élan Clinic',
  ];
  expect(
    sectionsOf(
      names.map(nameEn => ({nameEn})),
      'latin',
      'nameEn',
    ),
  ).toEqual([
    'A abc Clinic An Pharmacy Anxin Clinic',
    'E Élan Clinic',
    'Z Zeng Clinic',
    '# 101 Clinic',
  ]);
});

test('imported names stand under the letter of their reading in a name', () => {
  const letters = ['沈', '曾', '長庚', '重慶', '樂'].map(start => {
    const place = aFacility({name: `${start}診所`});
    return sectionsOf(
      [{...place, ...nameFacility(place)}],
      'latin',
      'nameEn',
    )[0][0];
  });
  expect(letters).toEqual(['S', 'Z', 'C', 'C', 'L']);
});

test('it finds what search finds, under any filters', () => {
  const index = createSearchIndex(inTainan);
  const anyFilters = fc.record(
    {
      type: fc.constantFrom('clinic', 'pharmacy'),
      specialty: fc.constantFrom('牙科', '中醫'),
      district: fc.constantFrom(...book.districts),
    },
    {requiredKeys: []},
  );
  fc.assert(
    fc.property(
      anyQuery,
      anyFilters,
      fc.constantFrom('zhuyin', 'latin'),
      (text, {district, ...filters}, order) => {
        const {rows, sections} = book.filter(
          {text, district, ...filters},
          order,
        );
        const expected = index
          .matching({q: text, ...filters}, NOW)
          .filter(place => !district || place.district === district);
        expect(rows.map(row => book.at(row).id).sort()).toEqual(
          expected.map(place => place.id).sort(),
        );
        expect(sections.length > 0).toBe(!text && rows.length > 0);
      },
    ),
  );
});

test.each([
  ['+886 2 2543 3535', ['馬偕紀念醫院']],
  ['台ㄉ', ['臺大醫院', '台大藥局']],
  ['NTUH', ['臺大醫院']],
  ['晴禾診所', ['晴禾診所', '晴禾小兒科診所', '晴荷診所']],
])('%s lists %s, with no collation on the device', (text, names) => {
  const packed = packPhoneBook('TPE', TOWN);
  const collations = [
    jest.spyOn(String.prototype, 'localeCompare'),
    jest.spyOn(Intl, 'Collator'),
  ];
  const taipei = openPhoneBook(packed);
  taipei.filter({}, 'latin');
  const {rows} = taipei.filter({text}, 'zhuyin');
  expect(rows.map(row => taipei.at(row).displayName)).toEqual(names);
  collations.forEach(collation => expect(collation).not.toHaveBeenCalled());
  jest.restoreAllMocks();
});

test('a region with no places opens empty', () => {
  const empty = openPhoneBook(packPhoneBook('LIE', []));
  expect(empty.filter({text: '林'}, 'zhuyin')).toEqual({
    rows: [],
    sections: [],
  });
});

function altered(change) {
  const packed = JSON.parse(json);
  change(packed);
  return JSON.stringify(packed);
}

test.each([
  ['cut off', json.slice(0, -100)],
  ["a Wi-Fi portal's page", '<html></html>'],
  ['other JSON', '{"items": []}'],
  ['null', 'null'],
  ['of another version', altered(packed => packed.version++)],
  ['short of a column', altered(packed => delete packed.columns.phone)],
  ['short of a name', altered(packed => packed.columns.id.values.pop())],
  ['short of a section', altered(packed => packed.orders.latin.pop())],
])('a download that is %s is refused', (_, text) => {
  expect(() => openPhoneBook(text)).toThrow();
});

test('spellings saved on devices keep their meaning until the version is raised', () => {
  expect([FORMAT_VERSION, spell('臺安Ａ藥𠀋')]).toEqual([
    1,
    {text: '台安a药\uec0b', sounds: '\u0255\u0109 \u0115 '},
  ]);
});
