import {createInstance} from 'i18next';
import {STRINGS} from './strings';

export type Language = 'zh-TW' | 'en';

/** Every string is a pair, [Chinese, English], so neither language can lack one. */
type Strings = readonly [string, string] | {readonly [key: string]: Strings};

type OneLanguage<Tree> = Tree extends readonly [string, infer English]
  ? English
  : {[Key in keyof Tree]: OneLanguage<Tree[Key]>};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: OneLanguage<typeof STRINGS>};
  }
}

const pick = (tree: Strings, side: 0 | 1): object =>
  Array.isArray(tree)
    ? tree[side]
    : Object.fromEntries(
        Object.entries(tree).map(([key, branch]) => [
          key,
          pick(branch as Strings, side),
        ]),
      );

export const languageOfTag = (tag: string): Language =>
  /^(zh|yue|nan|hak)\b/i.test(tag) ? 'zh-TW' : 'en';

export function createI18n(language: Language) {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: false,
    resources: {
      'zh-TW': {translation: pick(STRINGS, 0)},
      en: {translation: pick(STRINGS, 1)},
    },
    initAsync: false,
    // React Native renders text, not markup.
    interpolation: {escapeValue: false},
  });
  return i18n;
}
