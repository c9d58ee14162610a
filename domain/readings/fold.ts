import {VARIANT_CHARACTERS} from '../vocabulary/readings';
import {SIMPLIFIED, TRADITIONAL} from './characters.generated';
import {once} from '../once';

const simplifiedForms = once(() => {
  const forms = new Map<string, string>();
  [...TRADITIONAL].forEach((form, at) => forms.set(form, SIMPLIFIED[at]!));
  for (const [variant, usual] of Object.entries(VARIANT_CHARACTERS)) {
    forms.set(variant, forms.get(usual) ?? usual);
  }
  return forms;
});

const UNSEARCHABLE = /[^0-9a-zㄅ-ㄩ\u3400-\u9fff\ue000-\uf8ff]/g;
const PRIVATE_USE = {first: 0xe000, count: 0x1900};

export const isIdeograph = (folded: string) => folded >= '\u3400';

export function foldCharacter(character: string): string {
  const code = character.codePointAt(0)!;
  if (code >= 0x20000 && code < 0x40000) {
    // A rare ideograph is two UTF-16 units; a stand-in keeps every character at one.
    return String.fromCharCode(PRIVATE_USE.first + (code % PRIVATE_USE.count));
  }
  // Normalising is slow on a phone, so the usual characters go without.
  if (code < 0x80) {
    return character.toLowerCase().replace(UNSEARCHABLE, '');
  }
  const plain =
    code >= 0x4e00 && code <= 0x9fff
      ? character
      : character.normalize('NFKD').toLowerCase().replace(UNSEARCHABLE, '');
  return simplifiedForms().get(plain) ?? plain;
}

/**
 * The form in which texts are compared: simplified (so 臺 is 台), half-width and lower-case,
 * without accents, tones, spaces or punctuation.
 */
export const fold = (text: string) => Array.from(text, foldCharacter).join('');
