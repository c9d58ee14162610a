import {createSearchIndex} from '../../../domain/search/searchIndex';
import {DISTRICTS} from '../../../domain/vocabulary/districts';
import {CHILD_COMPLAINTS} from '../../../domain/vocabulary/phraseWords';
import {DISTRICT_WORDS} from '../../../domain/vocabulary/placeWords';
import {SPECIALTY_WORDS} from '../../../domain/vocabulary/searchWords';
import {SPECIALTIES} from '../../../domain/vocabulary/specialties';
import {aFacility} from '../../support/fixtures';
import {HERE, NOW, TOWN} from './town';

const index = createSearchIndex(TOWN);
const found = (q, filters) =>
  index
    .search({q, ...filters, ...HERE}, NOW)
    .hits.map(hit => hit.facility.displayName);

const WAYS_TO_ASK = Object.entries({
  臺豐藥局:
    '臺豐藥局, 台豐, 台丰药局, 文化路藥局, 文化路1段 藥房, 板橋 pharmacy, New Taipei pharmacies, 文化路一段9之2號, 220新北市板橋區文聖里文化路1段9-2號3樓',
  ＡＢＣ１０１眼科診所: 'abc101, ＡＢＣ, 101眼科, eye doctor, 近視',
  晴禾小兒科診所:
    'qing he xiao er, QingHeXiao, qhxek, ㄑㄧㄥˊㄏㄜˊㄒㄧㄠˇ, ㄑㄏㄒㄦ, 晴禾小ㄦ, 晴hexiao, 情和小兒科, 晴禾兒科, pediatrician, 附近的小兒科, 小孩發燒, Sunny clinic',
  呂𠀋中醫診所: '呂𠀋, lü, lv, lyu, 針灸, Chinese medicine near me',
  柏林牙醫診所: 'bolin, bailin, 百林牙醫, dentist',
  林志遠牙醫診所:
    '板橋牙醫, 板橋區 牙科, 板橋林牙醫, banqiao yayi, ㄅㄢˇㄑㄧㄠˊㄧㄚˊㄧ, dentist in Banciao, braces',
  微笑牙醫診所: '永康 牙醫, 永康區牙醫, dentist Tainan, 台南 牙痛',
  晴荷診所: '身心科, 失眠, psychiatrist',
  馬傑耳鼻喉科診所: 'ENT, ear nose and throat, 馬傑',
  馬偕紀念醫院:
    '馬偕, 馬偕醫院, 馬街, Mackay, ㄇㄚˇㄐㄧㄝ, majie, 急診, +886 2 2543 3535, +886 (0)2 2543-3535, (02) 2543-3535#12, ０２２５４３３５３５, 25433535, 3535',
  臺大醫院:
    '台大, 台大醫院, NTUH, National Taiwan University Hospital, 台灣大學附設醫院, 台ㄉ, 台大 急診',
  大晴禾藥局: '8861234, 08-886-1234',
  靜心醫院: '醫院, hospitals',
}).flatMap(([name, ways]) => ways.split(', ').map(q => [q, name]));

test.each(WAYS_TO_ASK)('%s puts %s first', (q, name) => {
  expect(found(q)[0]).toBe(name);
});

test.each(['886225433535', '00886 2 2543 3535'])(
  '%s is a number dialled from abroad',
  q => {
    expect(found(q)).toEqual(['馬偕紀念醫院']);
  },
);

test.each([
  ['台ㄉㄚˋㄧㄩㄢˋ', '臺大醫院'],
  ['qing he xiao er ke', '晴禾小兒科診所'],
  ['板橋ㄧㄚˊㄧ', '林志遠牙醫診所'],
  ['Mackay Memorial', '馬偕紀念醫院'],
  ['dentist Tainan', '微笑牙醫診所'],
  ['大安區 針灸', '呂𠀋中醫診所'],
  ['pharmacy', '臺豐藥局'],
  ['+886 2 2543 3535', '馬偕紀念醫院'],
  ['(02) 2543', '馬偕紀念醫院'],
])('every keystroke of %s after the first keeps %s in the list', (q, name) => {
  const typedSoFar = Array.from(q, (_, at) => q.slice(0, at + 1)).slice(1);
  expect(typedSoFar.filter(typed => !found(typed).includes(name))).toEqual([]);
});

test('a better match comes before a nearer one', () => {
  expect(found('晴禾診所')).toEqual(['晴禾診所', '晴禾小兒科診所', '晴荷診所']);
  expect(found('晴禾')).toEqual([
    '晴禾小兒科診所',
    '晴禾診所',
    '大晴禾藥局',
    '晴荷診所',
  ]);
  expect(found('林牙醫')).toEqual([
    '林牙醫診所',
    '柏林牙醫診所',
    '林志遠牙醫診所',
  ]);
});

test('a place and a specialty may be a name, unless a space parts them', () => {
  expect(found('永康牙醫')).toEqual(['永康牙醫診所', '微笑牙醫診所']);
  expect(found('永康 牙醫')).toEqual(['微笑牙醫診所', '永康牙醫診所']);
});

test('general clinics follow family and internal medicine', () => {
  expect(found('家醫科')).toEqual(['晴禾診所', '何診所']);
  expect(found('內科')).toEqual(['何診所']);
  expect(found('', {specialty: '家醫科'})).toEqual(['晴禾診所', '何診所']);
});

test.each([
  '%',
  '.*',
  '😀',
  'constructor',
  '__proto__',
  '高雄 牙醫',
  '林林',
  '0225433536',
  '文化路一段99號',
])('%s finds nothing', q => expect(found(q)).toEqual([]));

test('the longest name that can be typed is found', () => {
  const place = aFacility({name: '安'.repeat(100)});
  expect(createSearchIndex([place]).matching({q: place.name}, NOW)).toEqual([
    place,
  ]);
});

test('the vocabulary names only specialties and districts that exist', () => {
  expect(Object.keys(SPECIALTIES)).toEqual(
    expect.arrayContaining(
      Object.keys({...SPECIALTY_WORDS, ...CHILD_COMPLAINTS}),
    ),
  );
  expect(Object.values(DISTRICTS).flatMap(Object.keys)).toEqual(
    expect.arrayContaining(Object.keys(DISTRICT_WORDS)),
  );
});
