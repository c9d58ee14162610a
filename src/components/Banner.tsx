import {View} from 'react-native';
import {useAnnounce} from '../shared/hooks/useAnnounce';
import {TONES, type Tone} from '../styles/colors';
import {RADIUS, themedStyles, useTheme} from '../styles/theme';
import {AppText} from './AppText';
import {TextButton} from './Button';
import {CARD_PADDING} from './Card';
import {Icon, type IconShape} from './Icon';
import {useStacked} from './useStacked';

interface Props {
  icon: IconShape;
  tone?: Tone;
  title?: string;
  message?: string;
  action?: {label: string; onPress(): void};
}

/** A state that lasts, such as being offline, or why a save failed. */
export function Banner({icon, tone = 'amber', title, message, action}: Props) {
  const {colors, largeType} = useTheme();
  const stacked = useStacked(340);
  const styles = useStyles();
  useAnnounce(title ?? message);
  const {ink, ground} = TONES[tone];
  const button = action && (
    <TextButton
      label={action.label}
      color={ink}
      underlined
      style={stacked && styles.actionBelow}
      onPress={() => action.onPress()}
    />
  );
  return (
    <View
      role="alert"
      style={[styles.banner, {backgroundColor: colors[ground]}]}>
      {!largeType && <Icon icon={icon} size={20} color={ink} />}
      <View style={styles.words}>
        {title !== undefined && (
          <AppText variant="strong" color={ink}>
            {title}
          </AppText>
        )}
        {message !== undefined && (
          <AppText variant="note" color={ink}>
            {message}
          </AppText>
        )}
        {stacked && button}
      </View>
      {!stacked && button}
    </View>
  );
}

const useStyles = themedStyles(() => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: CARD_PADDING,
    borderRadius: RADIUS,
  },
  words: {flex: 1, alignItems: 'flex-start', paddingVertical: 11},
  actionBelow: {marginBottom: -6},
}));
