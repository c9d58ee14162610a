import CalendarX from 'lucide-react-native/icons/calendar-x';
import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {isCalledOff} from '../../../domain/booking/rules';
import type {Reminder} from '../../../domain/contract/reminder';
import {localTime} from '../../../domain/localTime';
import {anchorOf, lastTime} from '../../../domain/reminders/times';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {NoticeCard} from '../../components/NoticeCard';
import {REMINDER_LOOKS} from '../../components/reminder/reminderLooks';
import {useReminderWords} from '../../components/reminder/useReminderWords';
import {useCalendarWords} from '../../language/useCalendarWords';
import {dotted, usePlaceWords} from '../../language/usePlaceWords';
import {useAppointments} from '../../network/appointments/useAppointments';
import {useNow} from '../../shared/hooks/useNow';
import {useDeviceDispatch} from '../../shared/redux/hooks';
import {dueTimesSeen} from '../../shared/redux/reminderMarks';
import {RADIUS, themedStyles} from '../../styles/theme';
import {PlaceActions} from './PlaceActions';

interface Props {
  reminder: Reminder;
  children: ReactNode;
}

/** A reminder at the time that it was last due, which from then on counts as seen. */
export function DueCard({reminder, children}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useDeviceDispatch();
  const calendar = useCalendarWords();
  const {english} = usePlaceWords();
  const {repeat} = useReminderWords();
  const {id, type, title, note, facility, appointmentId, repeatDays} = reminder;
  const visit = useAppointments().data?.find(each => each.id === appointmentId);

  const dueAt = lastTime(reminder, useNow())?.getTime();
  const {date, clock} = dueAt ? localTime(dueAt) : anchorOf(reminder);
  useEffect(() => {
    if (dueAt) {
      dispatch(dueTimesSeen({[id]: dueAt}));
    }
  }, [id, dueAt, dispatch]);

  return (
    <NoticeCard icon={REMINDER_LOOKS[type].icon} title={title}>
      {facility && (
        <AppText color="quiet" centred style={styles.place}>
          {facility.displayName}
          {english && `\n${facility.nameEn}`}
        </AppText>
      )}
      {visit && isCalledOff(visit) && (
        <Banner
          icon={CalendarX}
          tone="danger"
          title={t('reminders.card.calledOff')}
        />
      )}
      <View accessible style={styles.time}>
        <AppText variant="figure" centred>
          {clock}
        </AppText>
        <AppText color="quiet" centred>
          {dotted(calendar.format(date, 'longDay'), repeat(repeatDays))}
        </AppText>
      </View>
      {note !== '' && (
        <AppText centred style={styles.note}>
          {note}
        </AppText>
      )}
      {facility && <PlaceActions facility={facility} />}
      {children}
    </NoticeCard>
  );
}

const useStyles = themedStyles(({colors}) => ({
  place: {marginTop: -8},
  time: {padding: 12, borderRadius: RADIUS, backgroundColor: colors.tint},
  note: {marginVertical: 2},
}));
