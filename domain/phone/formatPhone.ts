import {splitNationalNumber, toNational} from './numberingPlan';

/** As Taiwan writes it: (02) 2543-3535, 0921-539-380. Short codes such as 119 stay as they are. */
export function formatPhone(phone: string): string {
  const parts = splitNationalNumber(toNational(phone));
  if (!parts) {
    return phone;
  }
  const {prefix, line} = parts;
  const cut = prefix === '02' ? 4 : Math.floor(line.length / 2);
  const grouped =
    line.length > 5 ? `${line.slice(0, cut)}-${line.slice(cut)}` : line;
  const isAreaCode = !/^0(9|80)/.test(prefix);
  return isAreaCode ? `(${prefix}) ${grouped}` : `${prefix}-${grouped}`;
}

/** A comma is a pause. iOS refuses `#` in a link, and Android may dial `;ext=` as digits. */
export const dialLink = (phone: string, extension?: string | null) =>
  extension ? `tel:${phone},${extension}` : `tel:${phone}`;
