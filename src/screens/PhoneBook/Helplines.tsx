import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {EMERGENCY_NUMBER, type Helpline} from '../../../domain/helplines';
import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/Touchable';
import {spokenDigits, useCall} from '../../shared/hooks/useCall';
import {
  GUTTER,
  RADIUS,
  themedStyles,
  TOUCH,
  useTheme,
} from '../../styles/theme';
import {INDEX_WIDTH} from './SideIndex';

interface Props {
  helplines: Helpline[];
  besideIndex: boolean;
}

/** Tiles, in one strip at large type, so that the book itself starts on the first screen. */
export function Helplines({helplines, besideIndex}: Props) {
  const {t} = useTranslation();
  const {dial} = useCall();
  const styles = useStyles();
  const {largeType} = useTheme();
  const tiles = (
    <View style={styles.tiles}>
      {helplines.map(({name, number}) => {
        const urgent = number === EMERGENCY_NUMBER;
        const label = t(`phoneBook.helpline.${name}`);
        const digits = number.replace(/-/g, '');
        return (
          <Touchable
            key={name}
            accessibilityHint={t('facility.callLabel', {
              name: label,
              digits: spokenDigits(digits),
            })}
            style={[
              styles.tile,
              urgent && styles.urgent,
              digits !== number && !largeType && styles.wide,
            ]}
            onPress={() => dial(digits)}>
            <AppText variant="strong" color={urgent ? 'danger' : 'brand'}>
              {number}
            </AppText>
            <AppText
              variant="caption"
              color={urgent ? 'danger' : 'quiet'}
              centred>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
  return (
    <View style={[styles.ground, besideIndex && styles.besideIndex]}>
      {largeType ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled">
          {tiles}
        </ScrollView>
      ) : (
        tiles
      )}
    </View>
  );
}

const useStyles = themedStyles(({colors, largeType}) => ({
  tiles: {
    flexDirection: 'row',
    flexWrap: largeType ? 'nowrap' : 'wrap',
    gap: 6,
  },
  ground: {
    paddingLeft: GUTTER,
    paddingRight: GUTTER,
    paddingVertical: 10,
    backgroundColor: colors.card,
  },
  besideIndex: {paddingRight: INDEX_WIDTH},
  tile: {
    flexGrow: 1,
    flexBasis: largeType ? 'auto' : '30%',
    minHeight: TOUCH,
    alignItems: 'center',
    paddingVertical: 4,
    paddingHorizontal: largeType ? 10 : 4,
    borderRadius: RADIUS,
    backgroundColor: colors.tint,
  },
  wide: {flexGrow: 2, flexBasis: '62%'},
  urgent: {backgroundColor: colors.dangerTint},
}));
