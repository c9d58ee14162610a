import type {ReactNode} from 'react';
import {View} from 'react-native';
import {TONES, type Tone} from '../styles/colors';
import {themedStyles, useTheme} from '../styles/theme';
import {AppText} from './AppText';
import {Card} from './Card';
import {Icon, type IconShape} from './Icon';

const MEDALLION = 80;

interface Props {
  icon: IconShape;
  tone?: Tone;
  title?: string;
  message?: string;
  children?: ReactNode;
}

/** A card that announces something, with a round medallion over its top edge. */
export function NoticeCard({
  icon,
  tone = 'brand',
  title,
  message,
  children,
}: Props) {
  const {colors} = useTheme();
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View
        style={[styles.medallion, {backgroundColor: colors[TONES[tone].ink]}]}>
        <Icon icon={icon} size={34} color="onBrand" />
      </View>
      {title !== undefined && (
        <AppText role="heading" variant="title" centred>
          {title}
        </AppText>
      )}
      {message !== undefined && (
        <AppText color="quiet" centred style={styles.message}>
          {message}
        </AppText>
      )}
      {children}
    </Card>
  );
}

const useStyles = themedStyles(({colors}) => ({
  card: {
    marginTop: MEDALLION / 2,
    paddingHorizontal: 18,
    paddingTop: 0,
    paddingBottom: 18,
    gap: 10,
  },
  medallion: {
    alignSelf: 'center',
    width: MEDALLION,
    height: MEDALLION,
    marginTop: -MEDALLION / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MEDALLION / 2,
    borderWidth: 5,
    borderColor: colors.card,
  },
  message: {marginTop: -2, marginBottom: 4},
}));
