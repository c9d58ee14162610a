import {useTranslation} from 'react-i18next';
import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {PendingBody} from '../../components/states/QueryBody';
import {useAppointments} from '../../network/appointments/useAppointments';
import {useFacilityPage} from '../../network/facilities/useFacilityPage';
import {useReminders} from '../../network/reminders/useReminders';
import type {ScreenProps} from '../../routes/names';
import {newFields, savedFields, visitFields} from './fields';
import {ReminderForm} from './ReminderForm';

/** An id that names nothing gives an empty form. */
export function ReminderFormScreen({route}: ScreenProps<'ReminderForm'>) {
  const {t} = useTranslation();
  const {id, facilityId, appointmentId} = route.params ?? {};
  return (
    <Screen>
      <Header title={t(id ? 'reminders.edit' : 'reminders.add')} />
      {facilityId && !id && !appointmentId ? (
        <FormForPlace key={facilityId} facilityId={facilityId} />
      ) : (
        <FormForRecord
          key={id ?? appointmentId}
          id={id}
          appointmentId={appointmentId}
        />
      )}
    </Screen>
  );
}

function FormForPlace({facilityId}: {facilityId: string}) {
  const {facility, missing, error, refetch} = useFacilityPage(facilityId);
  return facility || missing ? (
    <ReminderForm start={newFields(facility, new Date())} />
  ) : (
    <PendingBody query={{data: undefined, error, refetch}} />
  );
}

function FormForRecord(wanted: {id?: string; appointmentId?: string}) {
  const {t} = useTranslation();
  const reminders = useReminders();
  const visits = useAppointments();

  if ((wanted.id || wanted.appointmentId) && !reminders.data) {
    return <PendingBody query={reminders} />;
  }
  const saved = reminders.data?.find(
    ({id, appointmentId}) =>
      id === wanted.id || appointmentId === wanted.appointmentId,
  );
  if (saved) {
    return (
      <ReminderForm saved={saved} start={savedFields(saved, new Date())} />
    );
  }
  if (wanted.appointmentId && !visits.data) {
    return <PendingBody query={visits} />;
  }
  const visit = visits.data?.find(({id}) => id === wanted.appointmentId);
  return (
    <ReminderForm
      start={visit ? visitFields(visit, t) : newFields(null, new Date())}
    />
  );
}
