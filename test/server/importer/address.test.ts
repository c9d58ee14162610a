import fc from 'fast-check';
import {REGIONS} from '../../../domain/regions';
import {DISTRICTS} from '../../../domain/vocabulary/districts';
import {isSameBuilding, parseAddress} from '../../../server/importer/address';

test.each([
  [
    '台南市東區長榮路２段１００－１號１Ｆ',
    '臺南市東區長榮路二段100-1號1樓',
    '長榮路二段',
  ],
  [
    '701 臺南市 東區 大學里12鄰勝利路一二０號二樓',
    '臺南市東區大學里勝利路120號2樓',
    '勝利路',
  ],
  ['臺南市東區崇德19街一百零五號', '臺南市東區崇德十九街105號', '崇德十九街'],
  ['桃園縣中壢市中山路二十五巷十號', '桃園市中壢區中山路25巷10號', '中山路'],
  [
    '臺北縣板橋市縣民大道2段6.8號',
    '新北市板橋區縣民大道二段6、8號',
    '縣民大道二段',
  ],
  ['臺南市中區民權路9號', '臺南市中西區民權路9號', '民權路'],
  ['臺南市東區東寧路9號一、二層', '臺南市東區東寧路9號1、2層', '東寧路'],
  ['屏東縣潮洲鎮中山路9號', '屏東縣潮州鎮中山路9號', '中山路'],
  ['台東市更生路9號', '臺東縣臺東市更生路9號', '更生路'],
  ['新北市汐止區新台五路1段9號', '新北市汐止區新台五路一段9號', '新台五路一段'],
])('reads %s', (source, address, street) => {
  expect(parseAddress(source)).toMatchObject({address, street});
});

test.each([
  ['臺中市西區美村路一段9號', '美村路一段'],
  ['臺中市南區美村南路9號', '美村南路'],
  ['臺中市大里區大里里大里路9號', '大里路'],
  ['桃園市桃園區中路里正光街9號', '正光街'],
  ['苗栗縣南庄鄉東村中山路9號', '中山路'],
  ['高雄市路竹區路科五路9號', '路科五路'],
  ['嘉義縣民雄鄉興南村頭橋9號', '頭橋'],
  ['嘉義縣中埔鄉中埔村9號', '中埔村'],
])('the street of %s is %s', (source, street) => {
  expect(parseAddress(source).street).toBe(street);
});

test.each(['中山路9號', '東區中山路9號', '東京都港區9號', ''])(
  'finds no region in "%s"',
  source => {
    expect(parseAddress(source)).toBeNull();
  },
);

test('knows every district, with 台 for 臺 too', () => {
  for (const [regionCode, districts] of Object.entries(DISTRICTS)) {
    for (const district of Object.keys(districts)) {
      const address = `${REGIONS[regionCode].name}${district}中正路1號`;
      expect(parseAddress(address.replaceAll('臺', '台'))).toEqual({
        regionCode,
        district,
        street: '中正路',
        address,
      });
    }
  }
});

test('a tidy address stays as it is', () => {
  const doors = fc.stringMatching(
    /^(仁愛里)?([1-9]鄰)?中山路([1-5二]段)?([1-9]巷)?[1-9１-９]{1,3}([之－][1-9])?號([1-9三][樓F])?$/,
  );
  fc.assert(
    fc.property(doors, door => {
      const tidy = parseAddress(`台南市東區${door}`);
      expect(tidy.address).not.toMatch(/[台鄰１-９F]/);
      expect(parseAddress(tidy.address)).toEqual(tidy);
    }),
  );
});

test.each([
  ['新竹市東區光復路二段10-1號2樓', true],
  ['新竹市光復路2段10號之1', true],
  ['新竹市東區光明里3鄰光復路二段10之1、12號', true],
  ['新竹市東區光復路二段88號', false],
  ['新竹市東區光復路一段10-1號', false],
  ['新竹市東區光復路二段5巷10-1號', false],
  ['新竹市北區光復路二段10-1號', false],
])('is %s the building at 東區光復路二段10-1號? %s', (other, same) => {
  expect(
    isSameBuilding(
      parseAddress('新竹市東區光復路二段10-1號'),
      parseAddress(other),
    ),
  ).toBe(same);
});
