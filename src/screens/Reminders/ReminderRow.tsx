import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Listed} from '../../../domain/reminders/groups';
import {AppText} from '../../components/AppText';
import {IconTile} from '../../components/Icon';
import {REMINDER_LOOKS} from '../../components/reminder/reminderLooks';
import {useReminderWords} from '../../components/reminder/useReminderWords';
import {Touchable} from '../../components/Touchable';
import {dotted, usePlaceWords} from '../../language/usePlaceWords';
import {ROUTES} from '../../routes/names';
import {useTheme} from '../../styles/theme';
import {Toggle} from './Toggle';

interface Props extends Listed {
  on: boolean;
  onTurn(on: boolean): void;
}

export function ReminderRow({reminder, missed, next, on, onTurn}: Props) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {largeType} = useTheme();
  const {spokenName} = usePlaceWords();
  const words = useReminderWords();
  const {id, title, facility, repeatDays} = reminder;

  const time = missed ?? next ?? (!repeatDays && new Date(reminder.fireAt));
  const timeColor = next ? 'brand' : 'quiet';
  return (
    <View style={!largeType && styles.sideBySide}>
      <Touchable
        style={[styles.main, !largeType && styles.fill]}
        onPress={() =>
          navigate(missed ? ROUTES.ReminderCard : ROUTES.ReminderForm, {id})
        }>
        <IconTile {...REMINDER_LOOKS[reminder.type]} />
        <View style={styles.fill}>
          <AppText variant="strong">{title}</AppText>
          {facility && (
            <AppText variant="note" color="quiet">
              {spokenName(facility)}
            </AppText>
          )}
          <AppText
            variant={missed || next ? 'label' : 'note'}
            color={missed ? 'amber' : timeColor}>
            {dotted(time && words.when(time), words.repeat(repeatDays))}
          </AppText>
          {missed && next && (
            <AppText variant="note" color="quiet">
              {t('reminders.next', {time: words.when(next)})}
            </AppText>
          )}
        </View>
      </Touchable>
      {(next || !missed) && (
        <Toggle
          label={title}
          on={on}
          onChange={onTurn}
          style={largeType && styles.toggleBelow}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sideBySide: {flexDirection: 'row', alignItems: 'center', gap: 8},
  main: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 12,
  },
  fill: {flex: 1},
  toggleBelow: {alignSelf: 'flex-start', marginTop: -10, marginBottom: 6},
});
