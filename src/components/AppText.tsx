import {StyleSheet, Text, type TextProps} from 'react-native';
import type {ColorName} from '../styles/colors';
import {useTheme} from '../styles/theme';
import {textStyle, type TextVariant} from '../styles/typography';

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
  const {colors, fontScale} = useTheme();
  return (
    <Text
      // The theme applies the system's text size, so that layouts can follow it too.
      allowFontScaling={false}
      style={[
        styles.text,
        textStyle(variant, Math.min(fontScale, maxScale)),
        {color: colors[color]},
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
