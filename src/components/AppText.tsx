import {StyleSheet, Text, type TextProps} from 'react-native';
import type {ColorName} from '../styles/colors';
import {themedStyles, useTheme} from '../styles/theme';
import {textStyle, TYPE, type TextVariant} from '../styles/typography';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  centred?: boolean;
  /** Caps the system's text size, for the few labels whose room is fixed. */
  maxScale?: number;
}

export function AppText({
  variant = 'body',
  color = 'text',
  centred,
  maxScale = Infinity,
  style,
  ...props
}: Props) {
  const {fontScale} = useTheme();
  const inks = useInks();
  const sizes = useSizes();
  return (
    <Text
      // The theme applies the system's text size, so that layouts can follow it too.
      allowFontScaling={false}
      style={[
        styles.text,
        maxScale < fontScale ? textStyle(variant, maxScale) : sizes[variant],
        inks[color],
        centred && styles.centred,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: {flexShrink: 1},
  centred: {textAlign: 'center'},
});

const useInks = themedStyles(({colors}) =>
  Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [name, {color}]),
  ),
);

const useSizes = themedStyles(({fontScale}) =>
  Object.fromEntries(
    (Object.keys(TYPE) as TextVariant[]).map(variant => [
      variant,
      textStyle(variant, fontScale),
    ]),
  ),
);
