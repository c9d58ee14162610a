import {useIsFocused} from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import Store from 'lucide-react-native/icons/store';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Header} from '../../components/Header';
import {NoticeCard} from '../../components/NoticeCard';
import {Body, Screen} from '../../components/Screen';
import {SavedDataBanner} from '../../components/states/Failure';
import {PendingBody} from '../../components/states/QueryBody';
import {
  useFacilityPage,
  type KnownFacility,
} from '../../network/facilities/useFacilityPage';
import {useQueue} from '../../network/facilities/useQueue';
import {ROUTES, type ScreenProps} from '../../routes/names';
import {FooterActions, HeaderActions} from './Actions';
import {DetailsCard} from './DetailsCard';
import {HoursCard} from './HoursCard';
import {NameCard} from './NameCard';
import {NewsCard} from './NewsCard';
import {QueueCard} from './QueueCard';
import {SourceNote} from './SourceNote';
import {SpecialtiesCard} from './SpecialtiesCard';
import {Ticker} from './Ticker';

export function ClinicScreen({navigation, route}: ScreenProps<'Clinic'>) {
  const {t} = useTranslation();
  const {facility, missing, error, refetch} = useFacilityPage(route.params.id);

  return (
    <Screen>
      <Header right={facility && <HeaderActions facility={facility} />} />
      {facility && (
        <Page
          key={facility.id}
          facility={facility}
          error={error}
          refetch={refetch}
        />
      )}
      {missing && (
        <Body centred>
          <NoticeCard
            icon={SearchX}
            title={t('clinic.notFound')}
            message={t('clinic.notFoundHint')}>
            <Button
              label={t('clinic.findAnother')}
              onPress={() => navigation.replace(ROUTES.Search)}
            />
          </NoticeCard>
        </Body>
      )}
      {!facility && !missing && (
        <PendingBody query={{data: undefined, error, refetch}} />
      )}
    </Screen>
  );
}

interface PageProps {
  facility: KnownFacility;
  error: unknown;
  refetch(): Promise<unknown>;
}

function Page({facility, error, refetch}: PageProps) {
  const {t} = useTranslation();
  const {id, closed, listed, bookingEnabled, news = []} = facility;
  // A phone book's row does not say whether it is listed, but one that takes bookings is.
  const hasQueue = !closed && (listed ?? bookingEnabled);
  const queue = useQueue(id, useIsFocused() && hasQueue);
  const refresh = () => Promise.all([refetch(), hasQueue && queue.refetch()]);
  const pinned = news.filter(item => item.pinned);

  return (
    <>
      <Body onRefresh={refresh}>
        {pinned.length > 0 && <Ticker lines={pinned.map(({text}) => text)} />}
        <SavedDataBanner error={error} onRetry={refresh} />
        <NameCard facility={facility} />
        {hasQueue && (
          <QueueCard
            queue={queue.data === undefined ? facility.queue : queue.data}
            error={queue.error}
          />
        )}
        {closed ? (
          <Banner
            icon={Store}
            tone="danger"
            title={t('clinic.closedDown')}
            message={t('clinic.closedDownHint')}
          />
        ) : (
          <HoursCard facility={facility} />
        )}
        <DetailsCard facility={facility} />
        <NewsCard items={news.filter(item => !item.pinned)} />
        <SpecialtiesCard facility={facility} />
        <SourceNote facility={facility} />
      </Body>
      <FooterActions facility={facility} />
    </>
  );
}
