// Model-written. The official Chinese and English names count too, with or without their ending.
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
  士林區: {zh: '天母', en: 'Shihlin'},
  北投區: {zh: '石牌', en: 'Peitou'},
  文山區: {zh: '木柵 景美'},
  萬華區: {zh: '西門町 艋舺'},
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
