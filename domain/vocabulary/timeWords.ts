// Model-written, in the form of searchWords.ts.
import type {Session} from '../taiwanTime';
import type {Synonyms} from './searchWords';

/** With no field set, a word asks for what is open now, unless another gives the time. */
export interface TimeWords extends Synonyms {
  /** 0 is Sunday. */
  days?: number[];
  inDays?: number;
  session?: Session;
  night?: 'neverShuts' | 'smallHours';
}

const WEEKDAYS = 'Sun Mon Tues Wednes Thurs Fri Satur'.split(' ');

export const TIME_WORDS: TimeWords[] = [
  {
    zh: '現在 目前 營業中 看診中 有開 還有開 有開門 還開著 有營業 還在營業 有看診 還有看診',
    en: 'open, still open, now, right now',
  },
  ...WEEKDAYS.map((name, day) => ({
    zh: ['星期', '禮拜', '週', '周']
      .map(week => week + '日一二三四五六'[day])
      .join(' '),
    en: `${name}day, ${name}days`,
    days: [day],
  })),
  {zh: '星期天 禮拜天 假日 例假日', days: [0]},
  {zh: '週末 周末 週六日', en: 'weekend, weekends', days: [6, 0]},
  {zh: '平日', en: 'weekday, weekdays', days: [1, 2, 3, 4, 5]},
  {zh: '今天', en: 'today', inDays: 0},
  {zh: '明天', en: 'tomorrow', inDays: 1},
  {zh: '今晚', en: 'tonight', inDays: 0, session: 'evening'},
  {zh: '早上 上午 早診', en: 'morning', session: 'morning'},
  {zh: '下午 午診', en: 'afternoon', session: 'afternoon'},
  {
    zh: '晚上 晚間 夜間 夜診 晚診 下班後',
    en: 'evening, night, late',
    session: 'evening',
  },
  {
    zh: '24小時 二十四小時',
    en: '24 hour, 24 hours, 24-hour, 24hours, 24h, 24hr, 24hrs, 24/7',
    night: 'neverShuts',
  },
  {
    zh: '半夜 深夜 凌晨',
    en: 'midnight, overnight, all night',
    night: 'smallHours',
  },
];
