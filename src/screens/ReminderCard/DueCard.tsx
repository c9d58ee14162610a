import CalendarX from 'lucide-react-native/icons/calendar-x';
import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {isCalledOff} from '../../../domain/booking/rules';
import type {Reminder} from '../../../domain/contract/reminder';
import {localTime} from '../../../domain/localTime';
import {anchorOf, lastTime} from '../../../domain/reminders/times';
import {keepsTaiwanTime, taiwanTime} from '../../../domain/taiwanTime';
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

/** A reminder with its visit's time, or else the time that it was last due. From then on it counts as seen. */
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
  const due = dueAt ? localTime(dueAt) : anchorOf(reminder);
  // Below a clinic's name, the time that the alarm rang would be read as the time to be there.
  const {date, clock} = visit ? taiwanTime(visit.start) : due;
  const remark = visit
    ? !keepsTaiwanTime(visit.start) && t('calendar.taiwanTime')
    : repeat(repeatDays);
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
          {dotted(calendar.format(date, 'longDay'), remark)}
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
