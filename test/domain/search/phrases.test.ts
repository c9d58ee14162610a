import {finderOf} from './town';

const HOSPITAL = {type: 'hospital', hospitalLevel: 'regional'};
const found = finderOf({
  安安藥局: {type: 'pharmacy'},
  站前藥局: {
    type: 'pharmacy',
    lat: 25.046,
    lng: 121.515,
    street: '忠孝西路一段',
  },
  林內科診所: {specialties: ['內科']},
  晴禾診所: {specialties: ['兒科'], district: '板橋區'},
  微笑牙醫診所: {specialties: ['牙科']},
  小熊兒童牙醫診所: {specialties: ['牙科']},
  明亮診所: {specialties: ['眼科']},
  清新診所: {specialties: ['耳鼻喉科']},
  嗎哪診所: {specialties: ['洗腎科']},
  部立臺北醫院: HOSPITAL,
  臺北市立聯合醫院: {...HOSPITAL, id: '0101090517'},
  小樹兒童醫院: HOSPITAL,
});

test.each(
  Object.entries({
    晴禾診所:
      '晴禾診所電話, 請問晴禾診所的地址, 晴禾诊所挂号, 打疫苗, 寶寶發燒, 寶寶一直拉肚子, 小孩發燒39度, 板橋車站 小兒科, my baby has a fever, pediatrican',
    林內科診所: '拉肚子, 照胃鏡, 血糖高, I need a doctor',
    '微笑牙醫診所 小熊兒童牙醫診所':
      '看牙科, 拔智齒, 小朋友牙痛, wisdom tooth removal',
    '小熊兒童牙醫診所 微笑牙醫診所': "兒童牙醫, 小兒牙科, children's dentist",
    明亮診所: '眼睛癢, 附近有眼科嗎？, eye exam',
    清新診所: '我要找耳鼻喉科, 耳鼻喉科門診, 耳鼻侯科, 耳鼻侯科診所',
    嗎哪診所: '洗腎中心, 嗎哪',
    站前藥局:
      '台北車站 藥局, pharmacy near Taipei Main Station, Zhongxiao West Road pharmacy',
    '安安藥局 站前藥局': 'pharmcy',
    部立臺北醫院: '省立台北醫院, 署立臺北醫院',
    臺北市立聯合醫院:
      '仁愛院區, 聯合醫院 和平, 市立仁愛醫院, 婦幼醫院, Heping Hospital',
    小樹兒童醫院: "children's hospital, Children’s Hospital",
  }).flatMap(([names, ways]) => ways.split(', ').map(q => [q, names])),
)('%s finds %s', (q, names) => expect(found(q)).toBe(names));

test.each([
  '某某不存在診所',
  '某某不存在診所電話',
  '某某牙醫',
  '牙醫 某某',
  '寶寶王國診所',
  'Imaginary Clinic',
  'English-speaking dentist',
])('%s finds nothing', q => expect(found(q)).toBe(''));

test.each(['兒科', '小兒科', 'Paediatrics', 'Pediatrics', 'pediatrician'])(
  'the specialty filter takes %s',
  specialty => expect(found('', {specialty})).toBe('晴禾診所'),
);
