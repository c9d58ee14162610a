import {doorInEnglish} from '../../domain/readings/doorInEnglish';
import {streetInEnglish} from '../../domain/readings/streetInEnglish';

test.each([
  ['忠孝東路三段', 'Zhongxiao E. Rd. Sec. 3'],
  ['中南路', 'Zhongnan Rd.'],
  ['四維四路', 'Siwei 4th Rd.'],
  ['大墩十四街', 'Dadun 14th St.'],
  ['工業區三十一路', 'Gongyequ 31st Rd.'],
  ['崇德十路二段', 'Chongde 10th Rd. Sec. 2'],
  ['仁愛路', "Ren'ai Rd."],
  ['重慶北路', 'Chongqing N. Rd.'],
  ['縣民大道', 'Xianmin Blvd.'],
  ['三和村', 'Sanhe Village'],
  ['大社', 'Dashe'],
  ['?菜埔', '?菜埔'],
])('%s is written %s', (street, english) => {
  expect(streetInEnglish(street).replace(/\s/g, ' ')).toBe(english);
});

test.each([
  ['100號', 'No. 100'],
  ['89巷7之5號2樓', 'No. 7-5, Ln. 89'],
  ['287巷1弄3號', 'No. 3, Aly. 1, Ln. 287'],
  ['12號之1', undefined],
  ['福德巷3號', undefined],
])('the door %s is written %s', (door, english) => {
  expect(
    doorInEnglish(`臺南市東區長榮路二段${door}`, '長榮路二段')?.replace(
      /\s/g,
      ' ',
    ),
  ).toBe(english);
});
