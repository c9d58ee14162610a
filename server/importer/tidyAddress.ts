const NUMERALS = '〇一二三四五六七八九';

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
    .replace(
      /[一二三四五六七八九十][〇○零O一二三四五六七八九十百]*(?=[號樓之、-])|(?<=[路街道段巷])[〇○零O一二三四五六七八九十百]+(?=[巷弄])|(?<=之)[一二三四五六七八九十]+$/g,
      (numeral, at: number, text: string) =>
        /\d/.test(text.charAt(at - 1)) ? numeral : toDigits(numeral),
    )
    .replace(/(?<!\d)[1-9](?=[段路街])/g, digit =>
      NUMERALS.charAt(Number(digit)),
    )
    .replace(/(?<!B\d)(?<=\d)F/gi, '樓')
    .replace(/(?<=[\d號樓])[.,](?=\d)/g, '、');
