import fc from 'fast-check';
import {highlight} from '../../../domain/search/highlight';

const marked = (text, query) =>
  highlight(text, query)
    .map(part => (part.matched ? `[${part.text}]` : part.text))
    .join('');

test.each([
  ['台丰', '[臺豐]藥局'],
  ['晴禾診所', '[晴禾]小兒科[診所]'],
  ['ㄑㄏ', '[晴禾]小兒科診所'],
  ['qing he x', '[晴禾小]兒科診所'],
  ['情和', '[晴禾]診所'],
  ['板橋 牙醫', '林[牙醫]診所'],
  ['榮總', '臺北[榮]民[總]醫院'],
  ['呂𠀋', '[呂𠀋]中醫診所'],
  ['101', 'ＡＢＣ[１０１]眼科'],
  ['anxin den', '[Anxin Den]tal Clinic'],
  ['ent', 'Anxin Dental Clinic'],
  ['家醫科', '中山醫院'],
  ['小兒科', '蕭耳鼻喉科診所'],
  ['家醫科', '部立嘉義醫院'],
  ['中醫', '臺大癌醫中心'],
  ['晴禾電話', '[晴禾]診所'],
  ['eye', '諾貝爾眼科'],
  ['', '晴禾診所'],
])('%s marks %s', (query, expected) => {
  expect(marked(expected.replace(/[[\]]/g, ''), query)).toBe(expected);
});

test('the parts always spell the text', () => {
  const anyText = fc.string({unit: fc.constantFrom(...'晴禾𠀋㈱ (aqㄑ1😀')});
  fc.assert(
    fc.property(anyText, anyText, (text, query) => {
      expect(
        highlight(text, query)
          .map(part => part.text)
          .join(''),
      ).toBe(text);
    }),
  );
});
