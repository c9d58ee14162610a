import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Moon from 'lucide-react-native/icons/moon';
import {useTranslation} from 'react-i18next';
import type {Position} from '../../../domain/distance';
import {isPublicHoliday} from '../../../domain/holidays';
import {isAnyNear} from '../../../domain/searchRules';
import {taiwanTime} from '../../../domain/taiwanTime';
import {AmbulanceRow} from '../../components/AmbulanceRow';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {RowsCard} from '../../components/Card';
import {Section} from '../../components/Section';
import {FailureRow} from '../../components/states/Failure';
import {SkeletonRows} from '../../components/states/Loading';
import {
  useSearch,
  type SearchResults,
} from '../../network/facilities/useSearch';
import {useNow} from '../../shared/hooks/useNow';
import type {Choices} from './FilterChips';
import {ResultRow} from './ResultRow';

const EMERGENCY_ROOMS = 3;

interface Props {
  results: SearchResults;
  origin: Position;
  onChoose(choices: Choices): void;
}

/** Above the results, for someone who needs care now and may find none. */
export function UrgentHelp({
  results: {hits, filters},
  origin,
  onChoose,
}: Props) {
  const {t} = useTranslation();
  const holiday = isPublicHoliday(taiwanTime(useNow()).date);
  if (!filters.openNow) {
    return filters.emergency ? <AmbulanceCard /> : null;
  }

  const {type, specialty, region, booking, verified} = filters;
  const action = {
    label: t('search.showClosed'),
    onPress: () => onChoose({type, specialty, region, booking, verified}),
  };
  const holidayBanner = holiday && (
    <Banner
      icon={CalendarOff}
      title={t('search.holiday')}
      message={t('search.holidayHint')}
      action={action}
    />
  );
  if (isAnyNear(hits)) {
    return holidayBanner;
  }
  return (
    <>
      {holidayBanner || (
        <Banner
          icon={Moon}
          title={t('search.noneOpen')}
          message={t('search.noneOpenHint')}
          action={action}
        />
      )}
      <AmbulanceCard />
      <EmergencyRooms origin={origin} />
      {hits.length > 0 && (
        <AppText role="heading" variant="title">
          {t('search.fartherAway')}
        </AppText>
      )}
    </>
  );
}

const AmbulanceCard = () => (
  <RowsCard>
    <AmbulanceRow />
  </RowsCard>
);

function EmergencyRooms({origin}: Pick<Props, 'origin'>) {
  const {t} = useTranslation();
  const {data, error, refetch} = useSearch({emergency: true}, origin);
  if (data?.hits.length === 0) {
    return null;
  }
  return (
    <Section title={t('search.needs.emergency')}>
      {data || error ? (
        <RowsCard>
          {data?.hits
            .slice(0, EMERGENCY_ROOMS)
            .map(hit => (
              <ResultRow key={hit.id} hit={hit} filters={data.filters} />
            )) ?? <FailureRow error={error} onRetry={refetch} />}
        </RowsCard>
      ) : (
        <SkeletonRows count={EMERGENCY_ROOMS} />
      )}
    </Section>
  );
}
