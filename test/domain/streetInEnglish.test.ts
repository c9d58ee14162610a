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
