// What a place's own note on its hours says of the night.
import type {Facility} from '../contract/facility';

/** The phone book holds no notes. */
export type Noted = Partial<Pick<Facility, 'usualWeekNote'>>;

const ALL_DAY = /(24|二十四)\s*(小時|H)|00:00.24:00/i;
const NOT_ALL_DAY = /(非|無|沒有|不是|[未不]提供)(24|二十四)/;
/** As in 急診時間：07:00-22:00, 急診看診時間:0800-2200 and 晚上10點以後無提供急診. */
const EMERGENCY_HOURS =
  /急診[^,，;；。門]{0,8}?\d:?\d\d\s*[-~至到]\s*\d|[無未不]提供急診|(夜間|點)\S{0,3}(無|暫停)急診/;

const textOf = ({usualWeekNote}: Noted) =>
  usualWeekNote?.normalize('NFKC') ?? '';

export const saysAllDay = (place: Noted) =>
  ALL_DAY.test(textOf(place)) && !NOT_ALL_DAY.test(textOf(place));

export const saysEmergencyRoomShuts = (place: Noted) =>
  EMERGENCY_HOURS.test(textOf(place)) && !saysAllDay(place);
