import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {isUpcoming, soonestFirst} from '../../../domain/booking/visits';
import {LongList} from '../../components/LongList';
import {NoticeCard} from '../../components/NoticeCard';
import {Body} from '../../components/Screen';
import {SavedDataBanner} from '../../components/states/Failure';
import {PendingBody} from '../../components/states/QueryBody';
import {VisitCard} from '../../components/visit/VisitCard';
import {useAppointments} from '../../network/appointments/useAppointments';
import {useNow} from '../../shared/hooks/useNow';
import {usePullToRefresh} from '../../shared/hooks/usePullToRefresh';
import {GUTTER} from '../../styles/theme';
import {FindClinicButton} from './FindClinicButton';
import {VisitActions} from './VisitActions';

export function VisitList({period}: {period: 'upcoming' | 'past'}) {
  const {t} = useTranslation();
  const now = useNow();
  const query = useAppointments();
  const pull = usePullToRefresh(query.refetch);

  if (!query.data) {
    return <PendingBody query={query} />;
  }
  const upcoming = period === 'upcoming';
  const visits = soonestFirst(
    query.data.filter(visit => isUpcoming(visit, now) === upcoming),
  );
  const banner = (
    <SavedDataBanner error={query.error} onRetry={query.refetch} />
  );

  return visits.length === 0 ? (
    <Body centred onRefresh={query.refetch}>
      {banner}
      <NoticeCard
        icon={CalendarCheck}
        title={t(`appointments.none.${period}`)}
        message={t('appointments.noneHint')}>
        <FindClinicButton />
      </NoticeCard>
    </Body>
  ) : (
    <LongList
      {...pull}
      data={upcoming ? visits : visits.reverse()}
      keyExtractor={({id}) => id}
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={styles.list}
      ListHeaderComponent={banner}
      renderItem={({item}) => (
        <View style={styles.item}>
          <VisitCard visit={item}>
            <VisitActions visit={item} />
          </VisitCard>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: {paddingHorizontal: GUTTER, paddingTop: 6, paddingBottom: GUTTER},
  item: {paddingTop: 10},
});
