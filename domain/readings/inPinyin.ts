import {readingOf} from './readingOf';

/** One word as passports and signs spell it: Ren'ai, and ü, which is typed as v, as u. */
export const inPinyin = (word: string) =>
  readingOf(word)
    .join(' ')
    .replace(/ (?=[aeo])/g, "'")
    .replace(/ /g, '')
    .replace(/v/g, 'u')
    .replace(/^./, initial => initial.toUpperCase());
