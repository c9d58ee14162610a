import {enUS} from 'date-fns/locale/en-US';
import {inPinyin} from '../../domain/readings/inPinyin';

const DIGITS = '一二三四五六七八九';
const NUMBER = `[${DIGITS}]?十[${DIGITS}]?|[${DIGITS}]`;

// A name has two characters before a side or a number counts: 中南路 is Zhongnan Rd.
const STREET = new RegExp(
  `^(.{2,}?|.)([東西南北])?(${NUMBER})?(大道|路|街|巷|村|里)(?:(${NUMBER})段)?$`,
  'u',
);

const ON_SIGNS: Record<string, string> = {
  東: 'E.',
  西: 'W.',
  南: 'S.',
  北: 'N.',
  大道: 'Blvd.',
  路: 'Rd.',
  街: 'St.',
  巷: 'Ln.',
  村: 'Village',
  里: 'Village',
};

function valueOf(numeral: string) {
  const digit = (character = '') => [...DIGITS].indexOf(character) + 1;
  const [first, units] = numeral.split('十');
  return units === undefined
    ? digit(first)
    : (digit(first) || 1) * 10 + digit(units);
}

/** A street as Taiwan's road signs write it. One with a character that has no reading stays in Chinese. */
export function streetInEnglish(street: string) {
  const [, name = street, side, number, kind, section] =
    STREET.exec(street) ?? [];
  const word = inPinyin(name);
  if (/[^a-z']/i.test(word)) {
    return street;
  }
  return [
    word,
    side && ON_SIGNS[side],
    number && enUS.localize.ordinalNumber(valueOf(number)),
    kind && ON_SIGNS[kind],
    section && `Sec.\u00a0${valueOf(section)}`,
  ]
    .filter(Boolean)
    .join(' ');
}
