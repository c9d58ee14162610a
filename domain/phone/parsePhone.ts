import type {RegionCode} from '../regions';
import {LOCAL_LINES, splitNationalNumber, toE164} from './numberingPlan';

const LONGEST_SPELLING = 80;
const COUNTRY_CODE = /^\(?(?:\+|00)?886\)?[\s.-]*(?:\(0\)|0)?(?=(?:\D*\d){8})/;
const EXTENSION = /(?:#|轉?分機|轉|ext\.?|x)[\s:]*(\d{1,6})\)?$/i;
const NEXT_NUMBER = /(?<=(?:\d\D*){7})[、,;/或](?=(?:\D*\d){6})/;
/** 3485317~8 is the lines 3485317 and 3485318. */
const RUN_OF_LINES = /(?<=\d{4})(?:\s*[~∼〜/]\s*\d{1,4}|-\d{1,2})$/;
const NUMBER_ONLY = /^[\d\s().\p{Pd}−]+$/u;

const isValid = (national: string) => splitNationalNumber(national) !== null;

const withZero = (digits: string) => digits.replace(/^0?/, '0');

function isLocal(national: string, regionCode: RegionCode) {
  const {area, firstDigits} = LOCAL_LINES[regionCode];
  const parts = splitNationalNumber(national);
  return parts?.prefix === area && firstDigits.includes(parts.line.charAt(0));
}

/** 2543-3535 in Taipei is what a neighbour would dial. */
function addAreaCode(written: string, regionCode?: RegionCode) {
  if (!regionCode || !/^\d{3,4}[\s-]?\d{2,4}$/.test(written)) {
    return null;
  }
  const national = LOCAL_LINES[regionCode].area + written.replace(/\D/g, '');
  return isLocal(national, regionCode) ? national : null;
}

/** Mends an area code typed twice, or typed before a mobile number. */
function dropExtraAreaCode(
  area: string,
  rest: string,
  regionCode?: RegionCode,
) {
  if (rest.startsWith(area) || rest.startsWith('09')) {
    return rest;
  }
  if (area.length > 2 && rest.startsWith(area.slice(1))) {
    return withZero(rest);
  }
  // One repeated digit proves nothing where a line may itself begin with it.
  const asWritten = area + rest.slice(0, -1);
  const mayBeStrayDigit = regionCode
    ? isLocal(asWritten, regionCode)
    : isValid(asWritten);
  return rest.charAt(0) === area.slice(-1) && !mayBeStrayDigit
    ? area + rest.slice(1)
    : null;
}

function nationalNumberOf(written: string, regionCode?: RegionCode) {
  const [first, ...others] = written.match(/\d+/g) ?? [];
  if (!first || !NUMBER_ONLY.test(written)) {
    return undefined;
  }
  const area = withZero(first);
  const rest = others.join('');
  return [
    addAreaCode(written, regionCode),
    area + rest,
    dropExtraAreaCode(area, rest, regionCode),
  ].find(national => national && isValid(national));
}

/**
 * Reads a number as a clinic typed it, the first if it gives several, into E.164.
 * One that cannot be made valid without guessing is null.
 */
export function parsePhone(
  source: string,
  regionCode?: RegionCode,
): {phone: string | null; phoneExtension: string | null} {
  const [text = ''] = source
    .trim()
    .slice(0, LONGEST_SPELLING)
    .normalize('NFKC')
    .replace(COUNTRY_CODE, '0')
    .split(NEXT_NUMBER)
    .map(part => part.trim());
  const written = text.replace(EXTENSION, '').trim().replace(RUN_OF_LINES, '');
  const national = nationalNumberOf(written, regionCode);
  return national
    ? {
        phone: toE164(national),
        phoneExtension: EXTENSION.exec(text)?.[1] ?? null,
      }
    : {phone: null, phoneExtension: null};
}
