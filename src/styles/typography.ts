export const TYPE = {
  display: {size: 40, line: 48, weight: '700'},
  figure: {size: 24, line: 32, weight: '700'},
  title: {size: 18, line: 25, weight: '600'},
  strong: {size: 16, line: 23, weight: '600'},
  body: {size: 16, line: 23, weight: '400'},
  label: {size: 14, line: 20, weight: '600'},
  note: {size: 14, line: 20, weight: '400'},
  caption: {size: 12, line: 17, weight: '600'},
} as const;

export type TextVariant = keyof typeof TYPE;

/** As on iOS and Android, type that is already large grows less. */
const FULLY_SCALED_SIZE = 16;

export function textStyle(variant: TextVariant, fontScale: number) {
  const {size, line, weight} = TYPE[variant];
  const fontSize = size + Math.min(size, FULLY_SCALED_SIZE) * (fontScale - 1);
  return {
    fontSize,
    lineHeight: Math.round((fontSize * line) / size),
    fontWeight: weight,
  };
}
