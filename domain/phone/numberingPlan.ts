import type {RegionCode} from '../regions';

/** Longer prefixes come first, so that 049 is not taken for 04. */
const NUMBERING_PLAN = [
  /^(09\d\d)(\d{6})$/,
  /^(080[09])(\d{6})$/,
  /^(0826|0836)([2-9]\d{4})$/,
  /^(037|082|089)([2-9]\d{5})$/,
  /^(049)([2-7]\d{6})$/,
  /^(02)([235-8]\d{7}|40\d{6})$/,
  /^(04)([23]\d{7}|[78]\d{6})$/,
  /^(0[3567])([2-9]\d{6})$/,
  /^(08)([78]\d{6})$/,
  // Nationwide service lines have seven digits in every area.
  /^(0[248])(4(?:12|49)\d{4})$/,
];

/** Each region's area code, and the digits that its lines begin with. */
export const LOCAL_LINES: Record<
  RegionCode,
  {area: string; firstDigits: string}
> = {
  TPE: {area: '02', firstDigits: '235678'},
  NWT: {area: '02', firstDigits: '235678'},
  KEE: {area: '02', firstDigits: '235678'},
  TAO: {area: '03', firstDigits: '234'},
  HSZ: {area: '03', firstDigits: '56'},
  HSQ: {area: '03', firstDigits: '56'},
  HUA: {area: '03', firstDigits: '8'},
  ILA: {area: '03', firstDigits: '9'},
  MIA: {area: '037', firstDigits: '23456789'},
  TXG: {area: '04', firstDigits: '23'},
  CHA: {area: '04', firstDigits: '78'},
  NAN: {area: '049', firstDigits: '2'},
  YUN: {area: '05', firstDigits: '567'},
  CYI: {area: '05', firstDigits: '23'},
  CYQ: {area: '05', firstDigits: '23'},
  TNN: {area: '06', firstDigits: '23567'},
  PEN: {area: '06', firstDigits: '9'},
  KHH: {area: '07', firstDigits: '2356789'},
  PIF: {area: '08', firstDigits: '78'},
  TTT: {area: '089', firstDigits: '2356789'},
  KIN: {area: '082', firstDigits: '3'},
  LIE: {area: '0836', firstDigits: '2578'},
};

/** Splits a national number such as 0225433535; null when Taiwan has no such number. */
export function splitNationalNumber(digits: string) {
  for (const pattern of NUMBERING_PLAN) {
    const [, prefix, line] = pattern.exec(digits) ?? [];
    if (prefix && line) {
      return {prefix, line};
    }
  }
  return null;
}

export const toNational = (e164: string) => e164.replace(/^\+886/, '0');

export const toE164 = (national: string) => national.replace(/^0/, '+886');
