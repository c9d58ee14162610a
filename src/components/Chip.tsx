import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {ScrollView, View, type ViewProps} from 'react-native';
import {GUTTER, themedStyles, TOUCH} from '../styles/theme';
import {AppText} from './AppText';
import {Icon, type IconShape} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

interface Props extends TouchableProps {
  label: string;
  /** `radio` for one of several, `checkbox` for on or off; a button by default. */
  role?: 'radio' | 'checkbox' | 'button';
  selected?: boolean;
  icon?: IconShape;
  /** Marks a chip that opens a list to choose from. */
  opensList?: boolean;
}

export function Chip({
  label,
  role = 'button',
  selected = false,
  icon,
  opensList,
  ...props
}: Props) {
  const styles = useStyles();
  const ink = selected ? 'onBrand' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      style={styles.target}
      {...props}>
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon icon={icon} size={16} color={ink} />}
        <AppText variant={selected ? 'label' : 'note'} color={ink}>
          {label}
        </AppText>
        {opensList && <Icon icon={ChevronDown} size={16} color={ink} />}
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls sideways. Place it edge to edge: it brings its own gutter. */
export function ChipStrip({children}: ViewProps) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}>
      {children}
    </ScrollView>
  );
}

/** Chips that wrap onto further lines. */
export const ChipGroup = (props: ViewProps) => (
  <View style={useStyles().group} {...props} />
);

const useStyles = themedStyles(({colors}) => ({
  target: {
    minHeight: TOUCH,
    maxWidth: '100%',
    paddingVertical: 4,
    justifyContent: 'center',
  },
  chip: {
    minHeight: 36,
    minWidth: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 13,
    paddingVertical: 4,
    borderRadius: 26,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  selected: {borderColor: colors.brand, backgroundColor: colors.brand},
  strip: {flexGrow: 0, flexShrink: 0},
  stripContent: {gap: 7, paddingHorizontal: GUTTER, alignItems: 'center'},
  group: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 7},
}));
