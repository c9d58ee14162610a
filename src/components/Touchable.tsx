import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** iOS has no trait for a tab, and would read one as plain text. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** Anything that can be tapped: it shows the press, and is a button unless told otherwise. */
export const Touchable = ({style, ...props}: TouchableProps) => (
  <Pressable
    role="button"
    style={({pressed}) => [style, pressed && styles.pressed]}
    {...props}
  />
);

const styles = StyleSheet.create({pressed: {opacity: 0.6}});
