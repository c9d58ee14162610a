import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../styles/theme';

interface Props {
  percent: number;
  size: number;
  thickness: number;
  children: ReactNode;
}

/** The ring is an ornament: put the figure in words in or beside it. */
export function ProgressRing({percent, size, thickness, children}: Props) {
  const {colors} = useTheme();
  const radius = (size - thickness) / 2;
  const length = 2 * Math.PI * radius;
  const half = (sweep: number) => `a${radius} ${radius} 0 0 1 0 ${sweep}`;
  const circle = {
    d: `M${size / 2} ${thickness / 2}${half(2 * radius)}${half(-2 * radius)}`,
    fill: 'none',
    strokeWidth: thickness,
  };

  return (
    <View style={[styles.ring, {width: size, height: size}]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size}>
          <Path {...circle} stroke={colors.tint} />
          {percent > 0 && (
            <Path
              {...circle}
              stroke={colors.accent}
              strokeLinecap="round"
              strokeDasharray={[(length * percent) / 100, length]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {alignItems: 'center', justifyContent: 'center'},
});
