import {readingOf} from '../../../domain/readings/readingOf';

const KINDS: Record<string, string> = {
  大道: 'Blvd.',
  公路: 'Hwy.',
  路: 'Rd.',
  街: 'St.',
  大橋: 'Bridge',
  橋: 'Bridge',
  溪: 'River',
  河: 'River',
  公園: 'Park',
  國小: 'Elementary',
  國中: 'Junior High',
  高中: 'High School',
  大學: 'University',
  車站: 'Station',
};
const SIDES: Record<string, string> = {東: 'E.', 西: 'W.', 南: 'S.', 北: 'N.'};
const NUMERALS = '一二三四五六七八九十';

const LANE = /(\d+)巷(?:(\d+)弄)?$/;
const PLAIN_NAME = new RegExp(
  `^(\\p{sc=Han}{2,3}?)(?:([東西南北])?([${NUMERALS}])?(?=[路街]))?` +
    `(${Object.keys(KINDS).join('|')})(?:([${NUMERALS}])段)?$`,
  'u',
);

const numberOf = (numeral: string) => NUMERALS.indexOf(numeral) + 1;
const ordinal = (number: number) =>
  ['1st', '2nd', '3rd'][number - 1] ?? `${number}th`;

/** A name as Taiwan's street signs romanise it. One of any other pattern has none, and stays Chinese. */
export function englishName(name: string): string | undefined {
  const [, lane, alley] = LANE.exec(name) ?? [];
  if (lane) {
    return alley ? `Aly. ${alley}, Ln. ${lane}` : `Ln. ${lane}`;
  }
  const [, stem, side, numeral, kind, section] = PLAIN_NAME.exec(name) ?? [];
  if (!stem || !kind) {
    return undefined;
  }
  const word = readingOf(stem)
    .join("'")
    .replace(/'(?![aeo])/g, '');
  return [
    section && `Sec. ${numberOf(section)},`,
    word.charAt(0).toUpperCase() + word.slice(1),
    side && SIDES[side],
    numeral && ordinal(numberOf(numeral)),
    KINDS[kind],
  ]
    .filter(Boolean)
    .join(' ');
}
