import type Phone from 'lucide-react-native/icons/phone';
import {memo} from 'react';
import {View} from 'react-native';
import {TONES, type ColorName, type Tone} from '../styles/colors';
import {RADIUS, themedStyles, useTheme} from '../styles/theme';

export type IconShape = typeof Phone;

interface Props {
  icon: IconShape;
  size?: number;
  color?: ColorName;
  fill?: ColorName;
}

/** Always an ornament: the control or text beside it carries the label. */
export const Icon = memo(function Ornament({
  icon: Shape,
  size = 22,
  color = 'brand',
  fill,
}: Props) {
  const {colors, largeType} = useTheme();
  return (
    <View aria-hidden>
      <Shape
        size={largeType ? size * 1.2 : size}
        color={colors[color]}
        fill={fill ? colors[fill] : 'none'}
      />
    </View>
  );
});

/** The tinted square that leads a row. At large type it leaves its room to the text. */
export const IconTile = memo(function TintedSquare({
  icon,
  tone = 'brand',
}: {
  icon: IconShape;
  tone?: Tone;
}) {
  const {colors, largeType} = useTheme();
  const styles = useStyles();
  return largeType ? null : (
    <View style={[styles.tile, {backgroundColor: colors[TONES[tone].ground]}]}>
      <Icon icon={icon} color={TONES[tone].ink} />
    </View>
  );
});

const useStyles = themedStyles(() => ({
  tile: {
    width: 40,
    height: 40,
    borderRadius: RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
