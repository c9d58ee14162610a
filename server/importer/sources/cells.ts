import {z} from 'zod';
import {PlainError} from '../../PlainError';

const USE_THE_ORIGINAL =
  'Import the original file, or open it with every column set to text.';

/** Text on one line, without what PostgreSQL cannot store. The source writes "none" as - or 無. */
export function cleanText(value: string): string {
  const text = value
    .replace(/[\p{Cf}\p{Cs}]/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  return text === '-' || text === '無' ? '' : text;
}

/**
 * Undoes what a spreadsheet does to a run of digits. Rounding cannot be undone,
 * so it refuses the file unless the first `needed` digits have survived.
 */
export function restoreDigits(cell: string, needed = Infinity): string {
  const text = cell.normalize('NFKC').replace(/^'|^="(.*)"$/, '$1');
  const [, first, decimals = '', exponent] =
    /^(\d)(?:[.,](\d+))?E\+?(\d{1,3})$/i.exec(text) ?? [];
  if (first) {
    const digits = first + decimals;
    const length = Number(exponent) + 1;
    if (digits.length < Math.min(length, needed)) {
      throw new PlainError(
        `a spreadsheet has rounded a number to ${cell} (scientific notation), and digits are lost. ${USE_THE_ORIGINAL}`,
      );
    }
    return digits.padEnd(length, '0').slice(0, length);
  }
  const whole = /^(\d+|[1-9]\d{0,2}(?:[,. ']\d{3})+)(?:[.,]00?)?$/.exec(
    text,
  )?.[1];
  return whole?.replace(/\D/g, '') ?? text;
}

/** An NHI code. Those of public hospitals begin with one zero, which spreadsheets drop. */
export function readCode(cell: string): string | null {
  const code = restoreDigits(cell)
    .toUpperCase()
    .replace(/^[1-9]\d{8}$/, '0$&');
  return /^[0-9A-Z]{10}$/.test(code) ? code : null;
}

const REPUBLIC_YEAR_ZERO = 1911;
const COMPACT_DATE = /^(\d{4}|\d{3})(\d\d)(\d\d)(?:\d{6})?$/;
const SPELT_DATE =
  /^(?:民國)?(\d{3,4}) ?[-/.年] ?(\d\d?) ?[-/.月] ?(\d\d?)(?!\d)/;
const YEAR_NOT_FIRST = /^\d\d?[-/. ]+\w+[-/. ]+\d\d|^[a-z]{3,9}\.? \d/i;
const isoDate = z.iso.date();

/** YYYY-MM-DD from a date that starts with its Western or Republic of China year; else null. */
export function readDate(cell: string): string | null {
  const text = restoreDigits(cell, 'YYYYMMDD'.length);
  if (YEAR_NOT_FIRST.test(text)) {
    throw new PlainError(
      `the date ${cell} does not begin with its year, so day and month could be mistaken. Save dates as YYYY-MM-DD.`,
    );
  }
  const [, year, month = '', day = ''] =
    COMPACT_DATE.exec(text) ?? SPELT_DATE.exec(text) ?? [];
  const westernYear =
    Number(year) + (Number(year) < 1000 ? REPUBLIC_YEAR_ZERO : 0);
  const date = `${westernYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isoDate.safeParse(date).success ? date : null;
}

/** Null unless the point is in Taiwan or its outlying islands: the source writes 0 for unknown. */
export function readPoint(latitude: string, longitude: string) {
  const lat = Number(latitude);
  const lng = Number(longitude);
  return lat > 21 && lat < 27 && lng > 118 && lng < 123 ? {lat, lng} : null;
}

/** A JSON field that should hold text, a number or nothing. */
export const jsonText = z
  .union([z.string(), z.number(), z.null()])
  .transform(value => cleanText(String(value ?? '')))
  .optional();
