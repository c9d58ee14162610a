import {
  createContext,
  useContext,
  useMemo,
  type PropsWithChildren,
} from 'react';
import {StyleSheet} from 'react-native';
import {useServices, useSignal} from '../shared/services';
import {DARK, LIGHT} from './colors';

export const RADIUS = 10;
export const GUTTER = 16;
export const TOUCH = 44;

const MAX_FONT_SCALE = 2.5;

const createTheme = (dark: boolean, fontScale: number) => ({
  dark,
  colors: dark ? DARK : LIGHT,
  fontScale: Math.min(fontScale, MAX_FONT_SCALE),
  /** Side-by-side layouts stack, and ornaments give way to text. */
  largeType: fontScale >= 1.4,
});

export type Theme = ReturnType<typeof createTheme>;

const ThemeContext = createContext(createTheme(false, 1));

export function ThemeProvider({children}: PropsWithChildren) {
  const {device} = useServices();
  const dark = useSignal(device.dark);
  const fontScale = useSignal(device.fontScale);
  const theme = useMemo(() => createTheme(dark, fontScale), [dark, fontScale]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export const useTheme = () => useContext(ThemeContext);

/** Makes a file's `useStyles` hook. Each sheet is built once per theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
) {
  const sheets = new WeakMap<Theme, Styles>();
  return function useStyles(): Styles {
    const theme = useTheme();
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
}
