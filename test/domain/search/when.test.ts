import {sessionBit} from '../../../domain/hours';
import {openPhoneBook} from '../../../domain/phoneBook/openPhoneBook';
import {packPhoneBook} from '../../../domain/phoneBook/packPhoneBook';
import {createSearchIndex} from '../../../domain/search/searchIndex';
import {urgencyOf} from '../../../domain/search/urgency';
import {taiwanInstant} from '../../../domain/taiwanTime';
import {aFacility, daily} from '../../support/fixtures';
import {PLACES} from './places';
import {finderOf, NOW} from './town';

describe('words for days and hours, on a Tuesday morning', () => {
  const found = finderOf({
    甲診所: {usualWeekNote: '24小時接生'},
    乙診所: {usualWeek: sessionBit(2, 'morning')},
    丙診所: {usualWeek: sessionBit(3, 'evening') | sessionBit(0, 'morning')},
    丁診所: {
      usualWeek: sessionBit(2, 'morning'),
      hours: [{day: 0, open: '17:00', close: '19:00'}],
    },
    周一安診所: {},
    甲藥局: {type: 'pharmacy', hours: daily('09:00', '22:00')},
    乙藥局: {type: 'pharmacy', hours: daily('00:00', '24:00')},
    丙藥局: {type: 'pharmacy', usualWeekNote: '全年無休，２４小時營業'},
    丁藥局: {type: 'pharmacy', usualWeekNote: '非24小時營業'},
  });

  test.each([
    ['診所 營業中', '乙診所'],
    ['诊所 营业中', '乙診所'],
    ['Pharmacy Open Now', '甲藥局 乙藥局'],
    ['診所 夜診', '丙診所 丁診所'],
    ['禮拜天有開的診所', '丙診所 丁診所'],
    ['clinic open on Sunday evening', '丁診所'],
    ['明天晚上 診所', '丙診所'],
    ['今晚 診所', ''],
    ['週六', '甲藥局 乙藥局'],
    ['24小時藥局', '乙藥局 丙藥局'],
    ['24-hour pharmacy', '乙藥局 丙藥局'],
    ['24小時診所', ''],
    ['某某不存在診所 晚上', ''],
    ['周一安診所', '周一安診所'],
  ])('%s finds "%s"', (q, names) => expect(found(q)).toBe(names));

  test('the phone book reads them too', () => {
    const text = '星期日晚上 牙醫';
    const book = openPhoneBook(packPhoneBook('TNN', PLACES));
    const idsOf = places => places.map(place => place.id).sort();
    const online = createSearchIndex(PLACES).matching(
      {q: text, region: 'TNN'},
      NOW,
    );
    expect(online).not.toEqual([]);
    expect(idsOf(book.filter({text}, 'zhuyin').rows.map(book.at))).toEqual(
      idsOf(online),
    );
  });
});

test.each([
  ['20:00', '今晚', 'early late overnight usual'],
  ['21:15', '今晚', 'late overnight usual'],
  ['22:00', '今天', 'late overnight'],
  ['23:30', 'tonight', 'overnight'],
  ['20:00', '今天早上', ''],
  ['23:30', '星期二晚上', 'early late overnight usual'],
  ['21:00', '半夜', 'overnight'],
  ['03:00', '半夜', 'overnight'],
  ['21:00', '24小時', ''],
])('at %s on a Tuesday, %s finds "%s"', (clock, q, ids) => {
  const index = createSearchIndex(
    [
      {id: 'early', hours: daily('09:00', '21:00')},
      {id: 'late', hours: daily('18:00', '23:00')},
      {id: 'overnight', hours: daily('18:00', '08:00')},
      {
        id: 'usual',
        usualWeek: sessionBit(2, 'morning') | sessionBit(2, 'evening'),
      },
    ].map(place => aFacility(place)),
  );
  const found = index.matching({q}, taiwanInstant('2027-03-02', clock));
  expect(
    found
      .map(({id}) => id)
      .sort()
      .join(' '),
  ).toBe(ids);
});

test.each([
  ['胸痛', 'emergency'],
  ['小兒科 有開', 'now'],
  ['今晚 小兒科', 'today'],
  ['半夜 藥局', 'today'],
  ['星期日有開的診所', null],
  ['小兒科', null],
])('the urgency of %s is %s', (q, urgency) =>
  expect(urgencyOf({q})).toBe(urgency),
);

describe('emergency rooms', () => {
  const ROOM = {type: 'hospital', hasEmergencyRoom: true};
  const withNearerNoting = usualWeekNote =>
    finderOf({
      近醫院: {...ROOM, hospitalLevel: 'district', usualWeekNote},
      遠醫院: {...ROOM, hospitalLevel: 'regional', specialties: ['兒科']},
    });

  test.each([
    '急診時間：07:00-22:00',
    '急診看診時間:0800-2200',
    '假日急診服務時間：9：00～19：50',
    '急診服務時間為8:30~21:45（未提供24小時急診）',
    '晚上10點至隔天早上8點無提供急診服務',
  ])('one that notes %s comes last', note => {
    const found = withNearerNoting(note);
    for (const q of ['急診', 'ER', 'urgent care', '半夜 急診']) {
      expect(found(q)).toBe('遠醫院 近醫院');
    }
    expect(found('', {emergency: true})).toBe('遠醫院 近醫院');
    expect(found('24小時醫院')).toBe('遠醫院');
    expect(found('醫院')).toBe('近醫院 遠醫院');
  });

  test.each([
    null,
    '急診時間00:00~24:00',
    '急診24小時，門診8:30-12:00',
    '急診照常 門診8:30-12:00',
  ])('one that notes %s keeps its place', note =>
    expect(withNearerNoting(note)('急診')).toBe('近醫院 遠醫院'),
  );

  test("a child's emergency needs paediatrics", () => {
    expect(withNearerNoting(null)('兒童急診')).toBe('遠醫院');
  });
});
