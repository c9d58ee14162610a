/** Longer prefixes come first, so that 049 is not taken for 04. */
const NUMBERING_PLAN = [
  /^(09\d\d)(\d{6})$/,
  /^(080[09])(\d{6})$/,
  /^(0826|0836)(\d{5})$/,
  /^(037|082|089)(\d{6})$/,
  /^(049)(\d{7})$/,
  /^(02)([2-9]\d{7}|412\d{4})$/,
  /^(04)([23]\d{7}|[4-8]\d{6})$/,
  /^(0[35678])([2-9]\d{6})$/,
];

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
