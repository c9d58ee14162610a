import {inPinyin} from '../../../domain/readings/inPinyin';
import {REGIONS} from '../../../domain/regions';
import {DISTRICTS} from '../../../domain/vocabulary/districts';
import {withFormalTai} from '../tidyAddress';

const SURNAMES =
  '陳林黃張李王吳劉蔡楊許鄭謝洪郭邱曾廖賴徐周葉蘇莊呂江何蕭羅高潘簡朱鍾游彭詹胡施沈余盧梁趙顏柯翁魏孫戴范方宋鄧杜傅侯曹薛丁卓阮馬董温溫唐藍石蔣古紀姚連馮歐程湯黄田康姜白汪鄒尤巫鐘黎涂龔嚴韓袁金童陸夏柳凃邵錢伍倪于譚駱熊任甘秦顧毛章史官萬俞雷粘饒闕凌崔尹孔辛武辜陶段龍韋葛池孟褚殷麥賀賈莫文管關向包丘梅華利裴樊房全佘左花';

/** 臺北 is Taipei and 淡水 is Tamsui, whatever pinyin says. */
const PLACE_NAMES = new Map(
  [
    ...Object.values(DISTRICTS).flatMap(names => Object.entries(names)),
    ...Object.values(REGIONS).map(({name, nameEn}) => [name, nameEn] as const),
  ]
    .filter(([name]) => name.length > 2)
    .map(([name, nameEn]) => [name.slice(0, -1), nameEn.replace(/ \w+$/, '')]),
);

const placeName = (characters: string[]) =>
  PLACE_NAMES.get(withFormalTai(characters.join('')));

/** Chinese names run in pairs, but for a person's, which is a surname and a pair. */
function firstWordLength(characters: string[]): number {
  const {length} = characters;
  if (length !== 4 && characters[2] === '堂') {
    return 3;
  }
  const startsWithPlace = placeName(characters.slice(0, 2));
  const isSurname = (at: number) => SURNAMES.includes(characters[at] ?? ' ');
  if (length === 3) {
    if (isSurname(0)) {
      return 1;
    }
    return startsWithPlace && isSurname(2) ? 2 : 3;
  }
  const startsWithThree =
    length === 5
      ? placeName(characters.slice(1, 3)) || placeName(characters.slice(3))
      : length === 6 && isSurname(0) && isSurname(3);
  return startsWithThree && !startsWithPlace
    ? firstWordLength(characters.slice(0, 3))
    : 2;
}

/** A proper name in pinyin: Wang Daming, Ren'ai, Taipei Anxin. */
export function romanise(name: string): string {
  const characters = [...name];
  const words = [];
  while (characters.length > 0) {
    const word = characters.splice(0, firstWordLength(characters));
    words.push(placeName(word) ?? inPinyin(word.join('').replace('ㄦ', '兒')));
  }
  return words.join(' ');
}
