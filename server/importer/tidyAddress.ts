const NUMERALS = '〇一二三四五六七八九';

const NUMERAL = '[一二三四五六七八九十][0O〇○零一二三四五六七八九十百]*';

/** A house, floor or lane number; not a name such as 五福路, nor one that digits run into. */
const SPELT_NUMBER = new RegExp(
  [
    `(?<!\\d)${NUMERAL}(?=[號樓層F之、-])`,
    `(?<=[路街道段巷])${NUMERAL}(?=[巷弄])`,
    `(?<=之)${NUMERAL}$`,
  ].join('|'),
  'g',
);

/** Reads both ways of writing 125: 一二五 and 一百二十五. */
function toDigits(numeral: string): string {
  const digits = numeral
    .replace(/[○零O]/g, '0')
    .replace(/[〇一二三四五六七八九]/g, digit =>
      String(NUMERALS.indexOf(digit)),
    );
  const [counted, hundreds = '0', tens = '0', units = '0'] =
    /^(?:(\d)百0?)?(?:(\d?)十)?(\d)?$/.exec(digits) ?? [];
  return counted ? String(Number(hundreds + (tens || '1') + units)) : digits;
}

/** From 1 to 99. */
const toNumeral = (digits: string) =>
  [...digits]
    .map(digit => NUMERALS[Number(digit)])
    .join('十')
    .replace(/^一(?=十)|〇$/g, '');

/** Place names take 臺; a street such as 新台五路 is officially spelt with 台. */
export const withFormalTai = (text: string) =>
  text.replace(/台(?=[北中南東西灣])|(?<=霧)台/g, '臺');

/** One spelling for an address: sections in Chinese numerals, all other numbers in digits. */
export const tidyAddress = (source: string) =>
  withFormalTai(source.normalize('NFKC'))
    .replace(/(?<=\d)\s+(?=\d)/g, '、')
    .replace(/[\s\p{M}]|\(代表\)|。$/gu, '')
    .replace(/^\(?\d{3,6}\)?/, '')
    .replace(/[\p{Pd}─−]/gu, '-')
    .replace(/[〈〔]/g, '(')
    .replace(/[〉〕]/g, ')')
    .replace(/ㄧ/g, '一')
    .replace(/(?<=\d)O/g, '0')
    .replace(/[\d一二三四五六七八九十]+鄰/g, '')
    .replace(SPELT_NUMBER, toDigits)
    .replace(/(?<!\d)[1-9]\d?(?=[段路街])/g, toNumeral)
    .replace(/(?<!B\d)(?<=\d)F/gi, '樓')
    .replace(/(?<=[\d號樓])[.,](?=\d)/g, '、');
