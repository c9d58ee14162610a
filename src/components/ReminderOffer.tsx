import {useNavigation} from '@react-navigation/native';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {visitsToRemindOf} from '../../domain/reminders/visitReminders';
import {dotted, usePlaceWords} from '../language/usePlaceWords';
import {useVisitTime} from '../language/useVisitTime';
import {useAppointments} from '../network/appointments/useAppointments';
import {useReminders} from '../network/reminders/useReminders';
import {ROUTES} from '../routes/names';
import {useNow} from '../shared/hooks/useNow';
import {useDeviceDispatch, useDeviceState} from '../shared/redux/hooks';
import {offerDismissed} from '../shared/redux/reminderMarks';
import {Button, ButtonRow} from './Button';
import {Card} from './Card';
import {ListRow} from './ListRow';

/** Offers a reminder for this confirmed booking, or else the soonest, until one is saved or the offer is dismissed. */
export function ReminderOffer({appointmentId}: {appointmentId?: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDeviceDispatch();
  const visitTime = useVisitTime();
  const {spokenName} = usePlaceWords();
  const now = useNow();
  const visits = useAppointments().data ?? [];
  const reminders = useReminders().data;
  const closed = useDeviceState(state => state.reminderMarks.closedOffers);

  const visit =
    reminders &&
    visitsToRemindOf(visits, reminders, now).find(
      ({id}) => id === (appointmentId ?? id) && !closed.includes(id),
    );
  if (!visit) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <ListRow
        icon={BellPlus}
        title={t('reminders.offer.title')}
        note={
          appointmentId
            ? undefined
            : dotted(
                visitTime(visit.start),
                visit.memberName,
                spokenName(visit.facility),
              )
        }
      />
      <ButtonRow>
        <Button
          kind="tinted"
          label={t('reminders.offer.decline')}
          onPress={() => dispatch(offerDismissed(visit.id))}
        />
        <Button
          label={t('reminders.offer.accept')}
          onPress={() =>
            navigation.navigate(ROUTES.ReminderForm, {appointmentId: visit.id})
          }
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({card: {paddingTop: 2, gap: 0}});
