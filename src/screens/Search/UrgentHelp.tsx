import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Moon from 'lucide-react-native/icons/moon';
import {useTranslation} from 'react-i18next';
import {isPublicHoliday} from '../../../domain/holidays';
import {urgencyOf} from '../../../domain/search/urgency';
import {isAnyNear} from '../../../domain/searchRules';
import {taiwanTime} from '../../../domain/taiwanTime';
import {AmbulanceRow} from '../../components/AmbulanceRow';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {RowsCard} from '../../components/Card';
import {Section} from '../../components/Section';
import {FailureRow} from '../../components/states/Failure';
import {SkeletonRows} from '../../components/states/Loading';
import {useLanguage} from '../../language/LanguageProvider';
import {useWhereWords} from '../../language/useWhereWords';
import {
  useSearch,
  type SearchResults,
} from '../../network/facilities/useSearch';
import {useNow} from '../../shared/hooks/useNow';
import type {Choices} from './FilterChips';
import {isAskedFor} from './isAskedFor';
import {ResultRow} from './ResultRow';
import type {SearchOrigin} from './useSearchOrigin';

const EMERGENCY_ROOMS = 3;
const SHORTEST_PLACE_NAME = {en: 4, 'zh-TW': 2};

interface Props {
  results: SearchResults;
  origin: SearchOrigin;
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
  const language = useLanguage();
  const whereOf = useWhereWords();
  const urgency = urgencyOf(filters, hits);
  if (urgency === null || urgency === 'emergency') {
    return urgency && <AmbulanceCard />;
  }

  const {q = '', openNow, ...others} = filters;
  const action = openNow
    ? {label: t('search.showClosed'), onPress: () => onChoose(others)}
    : undefined;
  const holidayBanner = holiday && urgency === 'now' && (
    <Banner
      icon={CalendarOff}
      title={t('search.holiday')}
      message={t('search.holidayHint')}
      action={action}
    />
  );
  // Whoever types a place means near that place.
  const where = hits[0] ? whereOf(hits[0], {street: false}) : '';
  if (isAnyNear(hits) || isAskedFor(where, q, SHORTEST_PLACE_NAME[language])) {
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

export const AmbulanceCard = () => (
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
              <ResultRow
                key={hit.id}
                hit={hit}
                standingIn={origin.standingIn}
                emergency
              />
            )) ?? <FailureRow error={error} onRetry={refetch} />}
        </RowsCard>
      ) : (
        <SkeletonRows count={EMERGENCY_ROOMS} />
      )}
    </Section>
  );
}
