import {useNavigation} from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import {useTranslation} from 'react-i18next';
import {visitsForHome} from '../../../domain/booking/visits';
import {TextButton} from '../../components/Button';
import {RowsCard} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Section} from '../../components/Section';
import {FailureRow} from '../../components/states/Failure';
import {SkeletonRows} from '../../components/states/Loading';
import {VisitCard} from '../../components/visit/VisitCard';
import {useAppointments} from '../../network/appointments/useAppointments';
import {ROUTES} from '../../routes/names';
import {useOpenTab} from '../../routes/useOpenTab';
import {useNow} from '../../shared/hooks/useNow';
import {useRefreshHome} from './useRefreshHome';

export function AppointmentsSection() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const refresh = useRefreshHome();
  const query = useAppointments();
  const visits = visitsForHome(query.data ?? [], useNow());

  return (
    <Section
      title={t('appointments.nextThreeDays')}
      action={
        <TextButton
          label={t('common.all')}
          onPress={() => openTab({screen: ROUTES.Appointments})}
        />
      }>
      {visits.map(visit => (
        <VisitCard key={visit.id} visit={visit} />
      ))}
      {query.isLoading && <SkeletonRows count={1} />}
      {!query.isLoading && visits.length === 0 && (
        <RowsCard>
          {query.isLoadingError ? (
            <FailureRow error={query.error} onRetry={refresh} />
          ) : (
            <ListRow
              icon={CalendarCheck}
              title={t('appointments.none.upcoming')}
              note={t('appointments.find')}
              onPress={() =>
                navigation.navigate(ROUTES.Search, {booking: 'true'})
              }
            />
          )}
        </RowsCard>
      )}
    </Section>
  );
}
