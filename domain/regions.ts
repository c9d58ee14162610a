/** ISO 3166-2:TW codes without the prefix. Each centre is the city or county hall. */
export const REGIONS = {
  TPE: {name: '臺北市', nameEn: 'Taipei City', lat: 25.0375, lng: 121.5644},
  NWT: {name: '新北市', nameEn: 'New Taipei City', lat: 25.0125, lng: 121.4654},
  TAO: {name: '桃園市', nameEn: 'Taoyuan City', lat: 24.9932, lng: 121.301},
  TXG: {name: '臺中市', nameEn: 'Taichung City', lat: 24.1617, lng: 120.6468},
  TNN: {name: '臺南市', nameEn: 'Tainan City', lat: 22.9922, lng: 120.1851},
  KHH: {name: '高雄市', nameEn: 'Kaohsiung City', lat: 22.6209, lng: 120.3118},
  KEE: {name: '基隆市', nameEn: 'Keelung City', lat: 25.1319, lng: 121.7442},
  HSZ: {name: '新竹市', nameEn: 'Hsinchu City', lat: 24.8068, lng: 120.969},
  CYI: {name: '嘉義市', nameEn: 'Chiayi City', lat: 23.4811, lng: 120.4536},
  HSQ: {name: '新竹縣', nameEn: 'Hsinchu County', lat: 24.8272, lng: 121.0131},
  MIA: {name: '苗栗縣', nameEn: 'Miaoli County', lat: 24.5651, lng: 120.8208},
  CHA: {name: '彰化縣', nameEn: 'Changhua County', lat: 24.0755, lng: 120.545},
  NAN: {name: '南投縣', nameEn: 'Nantou County', lat: 23.9023, lng: 120.6899},
  YUN: {name: '雲林縣', nameEn: 'Yunlin County', lat: 23.6988, lng: 120.5262},
  CYQ: {name: '嘉義縣', nameEn: 'Chiayi County', lat: 23.4586, lng: 120.2929},
  PIF: {name: '屏東縣', nameEn: 'Pingtung County', lat: 22.683, lng: 120.4879},
  ILA: {name: '宜蘭縣', nameEn: 'Yilan County', lat: 24.7306, lng: 121.7631},
  HUA: {name: '花蓮縣', nameEn: 'Hualien County', lat: 23.9914, lng: 121.6193},
  TTT: {name: '臺東縣', nameEn: 'Taitung County', lat: 22.7557, lng: 121.1501},
  PEN: {name: '澎湖縣', nameEn: 'Penghu County', lat: 23.5701, lng: 119.5665},
  KIN: {name: '金門縣', nameEn: 'Kinmen County', lat: 24.4372, lng: 118.3192},
  LIE: {
    name: '連江縣',
    nameEn: 'Lienchiang County',
    lat: 26.1579,
    lng: 119.9519,
  },
};

export type RegionCode = keyof typeof REGIONS;

export const REGION_CODES = Object.keys(REGIONS) as RegionCode[];

export const DEFAULT_REGION: RegionCode = 'TPE';
