import {Children} from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type ViewProps,
} from 'react-native';
import type {ColorName} from '../styles/colors';
import {RADIUS, TOUCH, useTheme} from '../styles/theme';
import {AppText} from './AppText';
import {Icon, type IconShape} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';
import {useStacked} from './useStacked';

const KINDS = {
  filled: {ink: 'onBrand', ground: 'brand'},
  tinted: {ink: 'brand', ground: 'tint'},
  plain: {ink: 'brand', ground: null},
  danger: {ink: 'danger', ground: 'dangerTint'},
} satisfies Record<string, {ink: ColorName; ground: ColorName | null}>;

const DISABLED = {ink: 'quiet', ground: 'line'} as const;

interface Props extends TouchableProps {
  label: string;
  kind?: keyof typeof KINDS;
  icon?: IconShape;
  /** Shows a spinner and takes no second tap. */
  busy?: boolean;
}

export function Button({
  label,
  kind = 'filled',
  icon,
  busy,
  disabled,
  style,
  ...props
}: Props) {
  const {colors} = useTheme();
  const {ink, ground} = disabled ? DISABLED : KINDS[kind];
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        ground && {backgroundColor: colors[ground]},
        style,
      ]}
      {...props}>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon icon={icon} size={20} color={ink} />
      )}
      <AppText variant="strong" color={ink} centred>
        {label}
      </AppText>
    </Touchable>
  );
}

/** Buttons of equal width side by side, or stacked where the type leaves no room. */
export function ButtonRow({children}: ViewProps) {
  const stacked = useStacked(260);
  return (
    <View style={[styles.buttons, !stacked && styles.sideBySide]}>
      {Children.map(
        children,
        child => child && <View style={!stacked && styles.share}>{child}</View>,
      )}
    </View>
  );
}

interface TextButtonProps extends TouchableProps {
  label: string;
  icon?: IconShape;
  color?: ColorName;
  /** Sets it apart from text of the same colour. */
  underlined?: boolean;
}

/** A small action in words, such as "See all" beside a heading. */
export function TextButton({
  label,
  icon,
  color = 'brand',
  underlined,
  style,
  ...props
}: TextButtonProps) {
  return (
    <Touchable style={[styles.textButton, style]} {...props}>
      {icon && <Icon icon={icon} size={16} color={color} />}
      <AppText
        variant="label"
        color={color}
        style={underlined && styles.underlined}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS,
  },
  buttons: {gap: 10},
  sideBySide: {flexDirection: 'row'},
  share: {flex: 1},
  textButton: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
  },
  underlined: {textDecorationLine: 'underline'},
});
