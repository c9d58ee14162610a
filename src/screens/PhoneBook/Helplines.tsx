import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EMERGENCY_NUMBER, type Helpline} from '../../../domain/helplines';
import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/Touchable';
import {spokenDigits, useCall} from '../../shared/hooks/useCall';
import {GUTTER, RADIUS, themedStyles, TOUCH} from '../../styles/theme';
import {INDEX_WIDTH} from './SideIndex';

interface Props {
  helplines: Helpline[];
  besideIndex: boolean;
}

/** Tiles and not rows, so that the book itself starts on the first screen. */
export function Helplines({helplines, besideIndex}: Props) {
  const {t} = useTranslation();
  const {dial} = useCall();
  const styles = useStyles();
  return (
    <View style={[styles.tiles, besideIndex && styles.besideIndex]}>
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
              digits !== number && styles.wide,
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
}

const useStyles = themedStyles(({colors, largeType}) => ({
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    paddingLeft: GUTTER,
    paddingRight: GUTTER,
    paddingVertical: 10,
    backgroundColor: colors.card,
  },
  besideIndex: {paddingRight: INDEX_WIDTH},
  tile: {
    flexGrow: 1,
    flexBasis: largeType ? '100%' : '30%',
    minHeight: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 4,
    borderRadius: RADIUS,
    backgroundColor: colors.tint,
  },
  wide: {flexGrow: 2, flexBasis: '62%'},
  urgent: {backgroundColor: colors.dangerTint},
}));
