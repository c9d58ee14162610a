import {AppText} from '../../components/AppText';
import {Touchable, type TouchableProps} from '../../components/Touchable';
import {RADIUS, themedStyles} from '../../styles/theme';

interface Props extends TouchableProps {
  title: string;
  note: string;
  selected: boolean;
}

/** A date or a time to choose. */
export function ChoiceTile({title, note, selected, style, ...props}: Props) {
  const styles = useStyles();
  const ink = props.disabled ? 'quiet' : 'text';
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      style={[
        styles.tile,
        props.disabled && styles.unavailable,
        selected && styles.selected,
        style,
      ]}
      {...props}>
      <AppText variant="strong" color={selected ? 'onBrand' : ink}>
        {title}
      </AppText>
      <AppText variant="note" color={selected ? 'onBrand' : 'quiet'} centred>
        {note}
      </AppText>
    </Touchable>
  );
}

const useStyles = themedStyles(({colors}) => ({
  tile: {
    minWidth: 62,
    alignItems: 'center',
    padding: 8,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  unavailable: {backgroundColor: colors.page},
  selected: {borderColor: colors.brand, backgroundColor: colors.brand},
}));
