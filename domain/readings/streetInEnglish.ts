import {enUS} from 'date-fns/locale/en-US';
import {inPinyin} from './inPinyin';

const DIGITS = '一二三四五六七八九';
const NUMBER = `[${DIGITS}]?十[${DIGITS}]?|[${DIGITS}]`;

const SIDES: Record<string, string> = {東: 'E.', 西: 'W.', 南: 'S.', 北: 'N.'};
const ROADS = {大道: 'Blvd.', 路: 'Rd.', 街: 'St.'};

function valueOf(numeral: string) {
  const digit = (character = '') => [...DIGITS].indexOf(character) + 1;
  const [first, units] = numeral.split('十');
  return units === undefined
    ? digit(first)
    : (digit(first) || 1) * 10 + digit(units);
}

/** Makes a function that writes a road, or one of `otherKinds` of place, as Taiwan's signs do. */
export function signWriter(otherKinds: Record<string, string>) {
  const kinds: Record<string, string> = {...ROADS, ...otherKinds};
  // A name has two characters before a side or a number counts: 中南路 is Zhongnan Rd.
  const pattern = new RegExp(
    `^(.{2,}?|.)(?:([東西南北])?(${NUMBER})?(?=大道|[路街巷村里]))?` +
      `(${Object.keys(kinds).join('|')})(?:(${NUMBER})段)?$`,
    'u',
  );
  return (name: string) => {
    const [, stem = name, side, number, kind, section] =
      pattern.exec(name) ?? [];
    const word = inPinyin(stem);
    const parts = [
      word,
      side && SIDES[side],
      number && enUS.localize.ordinalNumber(valueOf(number)),
      kind && kinds[kind],
      section && `Sec.\u00a0${valueOf(section)}`,
    ];
    return {
      stem,
      /** Undefined when a character has no reading. */
      english: /[^a-z']/i.test(word)
        ? undefined
        : parts.filter(Boolean).join(' '),
    };
  };
}

const writeStreet = signWriter({巷: 'Ln.', 村: 'Village', 里: 'Village'});

export const streetInEnglish = (street: string) =>
  writeStreet(street).english ?? street;
