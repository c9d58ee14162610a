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

/** Buttons of equal width side by side, or stacked at large type. */
export function ButtonRow({children}: ViewProps) {
  const {largeType} = useTheme();
  return (
    <View style={[styles.buttons, !largeType && styles.sideBySide]}>
      {Children.map(
        children,
        child =>
          child && <View style={!largeType && styles.share}>{child}</View>,
      )}
    </View>
  );
}

/** A small action in words, such as "See all" beside a heading. */
export function TextButton({
  label,
  icon,
  color = 'brand',
  style,
  ...props
}: TouchableProps & {label: string; icon?: IconShape; color?: ColorName}) {
  return (
    <Touchable style={[styles.textButton, style]} {...props}>
      {icon && <Icon icon={icon} size={16} color={color} />}
      <AppText variant="label" color={color}>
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
});
