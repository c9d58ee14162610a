export const LIGHT = {
  page: '#E9F0F4',
  card: '#FFFFFF',
  line: '#DDE5E9',
  outline: '#7F8C91',
  text: '#2B2B2B',
  quiet: '#5F686C',
  /** Rings, bars and icons. Too light for text. */
  accent: '#0A9F9D',
  accentSoft: '#A5DBD9',
  brand: '#067674',
  onBrand: '#FFFFFF',
  tint: '#E9F5F7',
  masthead: '#067674',
  mastheadChip: '#045B5A',
  onMasthead: '#FFFFFF',
  amber: '#9A5004',
  amberTint: '#FDF0DE',
  blue: '#3D5AC4',
  blueTint: '#E9EDFC',
  green: '#16783F',
  danger: '#B3261E',
  dangerTint: '#FCEBEA',
  star: '#F2A60D',
  scrim: 'rgba(9, 22, 25, 0.5)',
  shadow: 'rgba(20, 50, 60, 0.10)',
};

export type Colors = typeof LIGHT;
export type ColorName = keyof Colors;

export const DARK: Colors = {
  page: '#0F1719',
  card: '#1A2528',
  line: '#2B3A3E',
  outline: '#6F8085',
  text: '#EDF3F4',
  quiet: '#A2B1B5',
  accent: '#3CC7C4',
  accentSoft: '#266B6B',
  brand: '#3CC7C4',
  onBrand: '#06282A',
  tint: '#16383A',
  masthead: '#0E4445',
  mastheadChip: '#2A6061',
  onMasthead: '#FFFFFF',
  amber: '#F2B266',
  amberTint: '#3B2C17',
  blue: '#9DB0F7',
  blueTint: '#232D4F',
  green: '#4CC583',
  danger: '#FF9C94',
  dangerTint: '#42201E',
  star: '#F5B83D',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.3)',
};

/** A colour with the ground that it reads well on, for tags, tiles and banners. */
export const TONES = {
  brand: {ink: 'brand', ground: 'tint'},
  amber: {ink: 'amber', ground: 'amberTint'},
  blue: {ink: 'blue', ground: 'blueTint'},
  danger: {ink: 'danger', ground: 'dangerTint'},
  quiet: {ink: 'quiet', ground: 'page'},
} satisfies Record<string, {ink: ColorName; ground: ColorName}>;

export type Tone = keyof typeof TONES;
