import fc from 'fast-check';
import {nameFacility} from '../../../server/importer/names';

const named = (name, type = 'clinic', id = '0') =>
  nameFacility({id, name, type});

test.each([
  ['台灣基督長老教會馬偕醫療財團法人馬偕紀念醫院', '馬偕紀念醫院'],
  ['晴川醫療財團法人淡水晴川紀念醫院', '淡水晴川紀念醫院'],
  ['竹北晴川醫療社團法人晴川醫院', '竹北晴川醫院'],
  ['醫療財團法人晴川基金會晴川診所', '晴川診所'],
  ['財團法人晴川基金會附設醫務室', '晴川基金會附設醫務室'],
  ['財團法人台灣省私立晴川之家附設仁心醫院', '仁心醫院'],
  ['衛生福利部臺南醫院新化分院', '部立臺南醫院新化分院'],
  ['國立臺灣大學醫學院附設醫院金山分院', '臺大醫院金山分院'],
  ['三軍總醫院松山分院附設民眾診療服務處', '三軍總醫院松山分院'],
  ['臺南市立晴川醫院（委託晴川醫療財團法人經營）', '臺南市立晴川醫院'],
  ['臺南市立晴川醫院－委託晴川大學辦理', '臺南市立晴川醫院'],
  ['臺南市立晴川醫院(委託晴川醫療財團法人興', '臺南市立晴川醫院'],
  ['晴禾內科診所〈晴禾聯合診所〉', '晴禾內科診所'],
  ['晴禾聯合門診林小明牙醫診所', '林小明牙醫診所'],
  ['青禾藥局〈新園店〉', '青禾藥局新園店'],
  ['晴禾中醫診', '晴禾中醫診所'],
  ['晴禾聯合診所', '晴禾聯合診所'],
])('%s is known as %s', (name, displayName) => {
  expect(named(name).displayName).toBe(displayName);
});

test.each([
  ['安心牙醫診所', 'Anxin Dental Clinic'],
  ['臺南市南區衛生所', 'Tainan South District Health Centre'],
  ['台東縣台東巿衛生所', 'Taitung City Health Centre'],
  ['曾大明耳鼻喉專科診所', 'Zeng Daming ENT Clinic'],
  ['林小明黃大文眼科診所', 'Lin Xiaoming Huang Dawen Eye Clinic'],
  ['呂內科小兒科診所', 'Lu Internal Medicine and Paediatric Clinic'],
  ['晴禾婦產科外科診所', 'Qinghe Obstetrics, Gynaecology and Surgical Clinic'],
  ['淡水仁愛診所', "Tamsui Ren'ai Clinic"],
  ['高生堂中醫診所', 'Gaoshengtang Chinese Medicine Clinic'],
  ['晴禾齒科牙醫診所', 'Qinghe Dental Clinic'],
  ['ＡＢＣ１０１牙醫診所', 'ABC101 Dental Clinic'],
  ['青禾健保大藥局', 'Qinghe Pharmacy'],
  ['宏大藥局', 'Hongda Pharmacy'],
  ['青禾連鎖藥局鹿港店', 'Qinghe Pharmacy Lukang Branch'],
  ['台中醫院', 'Taichung Hospital'],
  ['晴禾眼科', 'Qinghe Eye Clinic'],
])('%s is %s', (name, nameEn) => {
  expect(named(name).nameEn).toBe(nameEn);
});

test('a well-known hospital goes by its own names', () => {
  expect(named('國立成功大學醫學院附設醫院', 'hospital', '0421040011')).toEqual(
    {
      displayName: '成大醫院',
      nameEn: 'National Cheng Kung University Hospital',
    },
  );
});

test('no name comes out empty or loosely spaced', () => {
  const parts = fc.constantFrom(
    ...'醫療財團法人 基金會 附設 ( ) 委託 健保 診所 藥局 店 牙科 衛生所 臺南市 陳 安 𠀋 A 1 、'.split(
      ' ',
    ),
  );
  fc.assert(
    fc.property(fc.array(parts, {minLength: 1}), words => {
      const {displayName, nameEn} = named(words.join(''));
      expect(displayName).not.toBe('');
      expect(nameEn).toMatch(/^\S+( \S+)*$/);
    }),
  );
});
