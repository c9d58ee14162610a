// Model-written. The official Chinese and English names count too, with or without their ending.
import type {Position} from '../distance';
import type {RegionCode} from '../regions';
import type {Synonyms} from './searchWords';

/** Short and former names. */
export const REGION_WORDS: Partial<Record<RegionCode, Synonyms>> = {
  TPE: {zh: '北市 雙北'},
  NWT: {zh: '台北縣 北縣 雙北'},
  TAO: {zh: '桃園縣 桃市'},
  TXG: {zh: '台中縣 中市'},
  TNN: {zh: '台南縣 南市'},
  KHH: {zh: '高雄縣 高市'},
  HSZ: {zh: '竹市'},
  HSQ: {zh: '竹縣'},
  CYI: {zh: '嘉市'},
  CYQ: {zh: '嘉縣'},
  ILA: {en: 'Ilan'},
  LIE: {zh: '馬祖', en: 'Matsu'},
};

/** Well-known neighbourhoods, and older spellings still on signs. */
export const DISTRICT_WORDS: Record<string, Synonyms> = {
  士林區: {zh: '天母', en: 'Shihlin, Tianmu'},
  北投區: {zh: '石牌', en: 'Peitou'},
  文山區: {zh: '木柵 景美'},
  萬華區: {zh: '西門町 艋舺 龍山寺', en: 'Ximending'},
  板橋區: {en: 'Banciao, Panchiao'},
  中和區: {en: 'Jhonghe'},
  新店區: {en: 'Sindian'},
  新莊區: {en: 'Sinjhuang'},
  汐止區: {en: 'Sijhih'},
  淡水區: {en: 'Danshuei'},
  中壢區: {zh: '內壢', en: 'Jhongli, Chungli'},
  竹北市: {en: 'Jhubei, Chupei'},
  鳳山區: {en: 'Fongshan'},
  恆春鎮: {zh: '墾丁'},
  琉球鄉: {zh: '小琉球'},
  綠島鄉: {en: 'Green Island'},
  蘭嶼鄉: {en: 'Orchid Island'},
};

const station = (zh: string, en: string, lat: number, lng: number) => ({
  zh: `${zh}車站 ${zh}火車站`,
  en: `${en} Station, ${en} Main Station, ${en} Train Station`,
  lat,
  lng,
});

/** Meeting points that no district stands for. Each finds the places within a short walk. */
export const LANDMARKS: Record<string, Synonyms & Position> = {
  基隆站: station('基隆', 'Keelung', 25.133, 121.739),
  北車: station('台北', 'Taipei', 25.048, 121.517),
  新竹站: station('新竹', 'Hsinchu', 24.802, 120.972),
  台中站: station('台中', 'Taichung', 24.137, 120.686),
  嘉義站: station('嘉義', 'Chiayi', 23.479, 120.441),
  台南站: station('台南', 'Tainan', 22.997, 120.213),
  高雄站: station('高雄', 'Kaohsiung', 22.639, 120.302),
  台北101: {en: 'Taipei 101', lat: 25.034, lng: 121.565},
};
