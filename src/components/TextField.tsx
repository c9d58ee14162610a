import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useRef, useState, type Ref} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {RADIUS, themedStyles, useTheme} from '../styles/theme';
import {textStyle} from '../styles/typography';
import {AppText} from './AppText';
import {Fault} from './Fault';
import {Icon, type IconShape} from './Icon';
import {Touchable} from './Touchable';

const PADDING = 12;

/** Writing `value` back, or a `maxLength`, would cut into Zhuyin while it is being composed. */
export interface InputProps extends Omit<
  TextInputProps,
  'value' | 'maxLength'
> {
  ref?: Ref<TextInput>;
}

/** The bare input. `defaultValue` is read once; give it a new `key` to put other text in. */
export function Input({
  defaultValue,
  onChangeText,
  style,
  ...props
}: InputProps) {
  const theme = useTheme();
  const {colors, dark} = theme;
  const styles = useStyles();
  const typed = useRef(defaultValue);
  const [start, setStart] = useState({theme, text: defaultValue});
  if (start.theme !== theme) {
    // A phone puts the default text back whenever its colour or size changes.
    setStart({theme, text: typed.current});
  }
  return (
    <TextInput
      allowFontScaling={false}
      defaultValue={start.text}
      onChangeText={text => {
        typed.current = text;
        onChangeText?.(text);
      }}
      placeholderTextColor={colors.quiet}
      selectionColor={colors.accent}
      keyboardAppearance={dark ? 'dark' : 'light'}
      style={[styles.input, style]}
      {...props}
    />
  );
}

interface Props extends InputProps {
  label: string;
  hint?: string;
  error?: string;
  /** Such as kg or ml. */
  unit?: string;
}

export function TextField({label, hint, error, unit, ...props}: Props) {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <View
        style={[
          styles.box,
          focused && styles.focused,
          error !== undefined && styles.invalid,
        ]}>
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.toEdge, props.multiline && styles.multiline]}
          {...props}
        />
        {unit !== undefined && <AppText color="quiet">{unit}</AppText>}
      </View>
      {error !== undefined ? (
        <Fault>{error}</Fault>
      ) : (
        hint !== undefined && (
          <AppText variant="note" color="quiet">
            {hint}
          </AppText>
        )
      )}
    </View>
  );
}

interface PickerProps {
  label: string;
  value: string;
  icon?: IconShape;
  onPress(): void;
}

/** Looks like a text field, and opens a list or a picker. */
export function PickerField({
  label,
  value,
  icon = ChevronDown,
  onPress,
}: PickerProps) {
  const styles = useStyles();
  return (
    <Touchable style={styles.field} onPress={onPress}>
      <AppText variant="label">{label}</AppText>
      <View style={styles.box}>
        <AppText style={styles.picked}>{value}</AppText>
        <Icon icon={icon} size={20} color="quiet" />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({colors, fontScale}) => ({
  field: {gap: 6},
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: PADDING,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: {borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}`},
  invalid: {
    borderColor: colors.danger,
    boxShadow: `0 0 0 1px ${colors.danger}`,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: textStyle('body', fontScale).lineHeight + 2 * PADDING,
    paddingHorizontal: 0,
    paddingVertical: 8,
    fontSize: textStyle('body', fontScale).fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // The box's padding takes taps too, which a narrow field needs.
  toEdge: {marginLeft: -PADDING, paddingLeft: PADDING},
  picked: {flex: 1, paddingVertical: PADDING},
  multiline: {
    minHeight: 110 * fontScale,
    paddingVertical: PADDING,
    textAlignVertical: 'top',
  },
}));
