import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {PickupWindow} from '../../../domain/reminders/refill';
import {AppText} from '../../components/AppText';
import {DateField} from '../../components/reminder/TimeFields';
import {useCalendarWords} from '../../language/useCalendarWords';

interface Props extends PickupWindow {
  date: string;
  passed: boolean;
  onChange(date: string): void;
}

export function PickupField({pickup, from, to, date, passed, onChange}: Props) {
  const {t} = useTranslation();
  const {format} = useCalendarWords();
  return (
    <View style={styles.field}>
      <DateField
        label={t(`reminders.refill.pickup.${pickup}`)}
        value={date}
        onChange={onChange}
      />
      <AppText variant="note" color={passed ? 'amber' : 'quiet'}>
        {passed
          ? t('reminders.refill.passed')
          : t('reminders.refill.window', {
              from: format(from, 'day'),
              to: format(to, 'day'),
            })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({field: {gap: 6}});
