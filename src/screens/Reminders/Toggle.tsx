import {View, type StyleProp, type ViewStyle} from 'react-native';
import {Touchable} from '../../components/Touchable';
import {themedStyles, TOUCH} from '../../styles/theme';

interface Props {
  label: string;
  on: boolean;
  onChange(on: boolean): void;
  style?: StyleProp<ViewStyle>;
}

/** A switch with a 44-point target, which React Native's own cannot be given. */
export function Toggle({label, on, onChange, style}: Props) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={on}
      style={[styles.target, style]}
      onPress={() => onChange(!on)}>
      <View style={[styles.track, on && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({colors}) => ({
  target: {minHeight: TOUCH, justifyContent: 'center'},
  track: {
    width: 50,
    padding: 3,
    borderRadius: 15,
    backgroundColor: colors.outline,
  },
  on: {alignItems: 'flex-end', backgroundColor: colors.accent},
  thumb: {
    width: 24,
    height: 24,
    borderRadius: 12,
    backgroundColor: colors.card,
  },
}));
