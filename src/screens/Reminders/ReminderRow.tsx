import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {reminderDraft} from '../../../domain/contract/reminder';
import type {Listed} from '../../../domain/reminders/groups';
import {anchorOf, nextTime, timingFrom} from '../../../domain/reminders/times';
import {AppText} from '../../components/AppText';
import {IconTile} from '../../components/Icon';
import {REMINDER_LOOKS} from '../../components/reminder/reminderLooks';
import {useReminderWords} from '../../components/reminder/useReminderWords';
import {Touchable} from '../../components/Touchable';
import {dotted, usePlaceWords} from '../../language/usePlaceWords';
import {useSaveReminder} from '../../network/reminders/useSaveReminder';
import {ROUTES} from '../../routes/names';
import {useFailureToast, useToast} from '../../shared/messages/toasts';
import {useTheme} from '../../styles/theme';
import {Toggle} from './Toggle';

export function ReminderRow({reminder, missed, next}: Listed) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {largeType} = useTheme();
  const {spokenName} = usePlaceWords();
  const words = useReminderWords();
  const toast = useToast();
  const toastFailure = useFailureToast();
  const {id, title, facility, repeatDays} = reminder;
  const saving = useSaveReminder(id);

  const turn = (active: boolean) => {
    const now = new Date();
    if (active && !nextTime(reminder, now)) {
      toast({text: t('failure.time_has_passed')});
      navigate(ROUTES.ReminderForm, {id});
    } else if (!saving.isPending) {
      // A series starts again at its next turn, so that none counts as missed while it was off.
      const timing =
        repeatDays > 0 && timingFrom(anchorOf(reminder), repeatDays, now);
      saving
        .mutateAsync(reminderDraft.parse({...reminder, ...timing, active}))
        .catch(toastFailure);
    }
  };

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
          on={saving.isPending ? saving.variables.active : next !== null}
          onChange={turn}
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
