const pairs = (table: string) =>
  new Map(table.split(/\s+/).map(pair => pair.split(':') as [string, string]));

const INITIALS = pairs(
  `b:ㄅ p:ㄆ m:ㄇ f:ㄈ d:ㄉ t:ㄊ n:ㄋ l:ㄌ g:ㄍ k:ㄎ h:ㄏ j:ㄐ q:ㄑ x:ㄒ
   zh:ㄓ ch:ㄔ sh:ㄕ r:ㄖ z:ㄗ c:ㄘ s:ㄙ`,
);

const FINALS = pairs(
  `a:ㄚ o:ㄛ e:ㄜ ai:ㄞ ei:ㄟ ao:ㄠ ou:ㄡ an:ㄢ en:ㄣ ang:ㄤ eng:ㄥ er:ㄦ
   i:ㄧ ia:ㄧㄚ io:ㄧㄛ ie:ㄧㄝ iai:ㄧㄞ iao:ㄧㄠ iu:ㄧㄡ iou:ㄧㄡ ian:ㄧㄢ in:ㄧㄣ
   iang:ㄧㄤ ing:ㄧㄥ u:ㄨ ua:ㄨㄚ uo:ㄨㄛ uai:ㄨㄞ ui:ㄨㄟ uei:ㄨㄟ uan:ㄨㄢ
   un:ㄨㄣ uen:ㄨㄣ uang:ㄨㄤ ong:ㄨㄥ ueng:ㄨㄥ v:ㄩ ve:ㄩㄝ van:ㄩㄢ vn:ㄩㄣ iong:ㄩㄥ`,
);

/** A toneless pinyin syllable in Zhuyin. */
export function zhuyinOf(syllable: string): string {
  // Undoes pinyin's spelling rules for ü, y and w, and drops the silent i of zhi or si.
  const regular = syllable
    .replace(/^([jqxy])u/, '$1v')
    .replace(/^y([iv])/, '$1')
    .replace(/^y/, 'i')
    .replace(/^wu?/, 'u')
    .replace(/^([zcs]h?|r)i$/, '$1');
  const final = regular.replace(/^[^aeiouv]+/, '');
  const initial = regular.slice(0, regular.length - final.length);
  return (INITIALS.get(initial) ?? '') + (FINALS.get(final) ?? '');
}
