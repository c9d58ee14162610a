// pinyin-pro and opencc-js are megabytes each. The phone gets this table instead.
import {writeFileSync} from 'node:fs';
import path from 'node:path';
import {Converter} from 'opencc-js';
import {pinyin} from 'pinyin-pro';

const FIRST_IDEOGRAPH = 0x4e00;
const LAST_IDEOGRAPH = 0x9fff;
const OUTPUT = '../domain/readings/characters.generated.ts';

const fromTaiwan = Converter({from: 'tw', to: 'cn'});

const bySyllable: Record<string, string> = {};
let traditional = '';
let simplified = '';

for (let code = FIRST_IDEOGRAPH; code <= LAST_IDEOGRAPH; code++) {
  const character = String.fromCharCode(code);
  const syllable = pinyin(character, {toneType: 'none', v: true});
  if (/^[a-z]*[aeiouv][a-z]*$/.test(syllable)) {
    bySyllable[syllable] = (bySyllable[syllable] ?? '') + character;
  }
  // Twice, as a few simplified forms are themselves simplified further.
  const simple = fromTaiwan(fromTaiwan(character));
  if (simple !== character && simple.length === 1) {
    traditional += character;
    simplified += simple;
  }
}

const syllableLines = Object.keys(bySyllable)
  .sort()
  .map(syllable => `${syllable} ${bySyllable[syllable]}`);

writeFileSync(
  path.join(__dirname, OUTPUT),
  `// Written by \`npm run characters\` from pinyin-pro (MIT) and OpenCC (Apache-2.0). Do not edit.

/** Each line is a syllable, a space, and the characters read that way. */
export const SYLLABLE_LINES = \`
${syllableLines.join('\n')}
\`;

export const TRADITIONAL = '${traditional}';

export const SIMPLIFIED = '${simplified}';
`,
);
