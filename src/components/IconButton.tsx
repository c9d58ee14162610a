import {StyleSheet} from 'react-native';
import type {ColorName} from '../styles/colors';
import {TOUCH, useTheme} from '../styles/theme';
import {Icon, type IconShape} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

interface Props extends TouchableProps {
  icon: IconShape;
  label: string;
  color?: ColorName;
  fill?: ColorName;
  /** Draws a disc behind the icon. */
  ground?: ColorName;
}

export function IconButton({
  icon,
  label,
  color = 'text',
  fill,
  ground,
  style,
  ...props
}: Props) {
  const {colors} = useTheme();
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        ground && {backgroundColor: colors[ground]},
        style,
      ]}
      {...props}>
      <Icon icon={icon} color={color} fill={fill} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH,
    height: TOUCH,
    borderRadius: TOUCH / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
