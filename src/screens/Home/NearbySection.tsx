import {useNavigation} from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {SearchHit} from '../../../domain/contract/search';
import {distanceText} from '../../../domain/distance';
import {isOpen} from '../../../domain/hours';
import {taiwanTime} from '../../../domain/taiwanTime';
import {AmbulanceRow} from '../../components/AmbulanceRow';
import {TextButton} from '../../components/Button';
import {RowsCard} from '../../components/Card';
import {FacilityRow} from '../../components/facility/FacilityRow';
import {LiveTags} from '../../components/facility/LiveTags';
import {OpenStatusText} from '../../components/facility/OpenStatusText';
import {ListRow} from '../../components/ListRow';
import {Section} from '../../components/Section';
import {FailureRow} from '../../components/states/Failure';
import {SkeletonRows} from '../../components/states/Loading';
import {dotted, usePlaceWords} from '../../language/usePlaceWords';
import {
  NEARBY_COUNT,
  useNearbyClinics,
} from '../../network/facilities/useNearbyClinics';
import {ROUTES} from '../../routes/names';
import {useOpenTab} from '../../routes/useOpenTab';
import {useNow} from '../../shared/hooks/useNow';
import {useRegion} from '../../shared/redux/hooks';
import {useOnline} from '../../shared/services';
import {useSession} from '../../shared/session/useSession';
import {TOUCH} from '../../styles/theme';
import {NearbyShortcuts} from './NearbyShortcuts';

/** Leaves a signed-in person's own visits and favourites on the first screenful. */
const FOLDED_COUNT = 2;

export function NearbySection() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const online = useOnline();
  const words = usePlaceWords();
  const region = words.shortRegion(useRegion());
  const {data, error, refetch, origin} = useNearbyClinics();
  const {userId} = useSession();
  const [unfolded, setUnfolded] = useState(false);
  const folded = userId !== null && !unfolded;
  const rowHeight = words.english ? 115 : 85;

  return (
    <Section
      title={t('home.nearby.title')}
      note={
        data &&
        (data.isPosition
          ? t('home.nearby.fromPosition')
          : t('home.nearby.fromCentre', {region}))
      }
      action={
        <TextButton
          label={t('home.nearby.map')}
          onPress={() => openTab({screen: ROUTES.Map})}
        />
      }>
      <NearbyShortcuts />
      {data || error ? (
        <RowsCard>
          {data?.clinics
            .slice(0, folded ? FOLDED_COUNT : NEARBY_COUNT)
            .map(clinic => (
              <FacilityRow
                key={clinic.id}
                facility={clinic}
                detail={dotted(
                  words.kind(clinic),
                  distanceText(origin, clinic),
                )}>
                <OpenStatusText facility={clinic} />
                <LiveTags
                  queue={clinic.queue}
                  bookingEnabled={clinic.bookingEnabled}
                />
              </FacilityRow>
            ))}
          {data?.clinics.length === 0 && (
            <ListRow
              icon={MapPin}
              title={t('home.nearby.none')}
              note={t('home.nearby.noneHint')}
              onPress={() => navigation.navigate(ROUTES.RegionPicker)}
            />
          )}
          {error && (online || !data) && (
            <FailureRow error={error} onRetry={refetch} />
          )}
          {folded && data && data.clinics.length > FOLDED_COUNT && (
            <TextButton
              icon={ChevronDown}
              label={t('search.more')}
              onPress={() => setUnfolded(true)}
            />
          )}
        </RowsCard>
      ) : (
        <SkeletonRows
          count={folded ? FOLDED_COUNT : NEARBY_COUNT}
          height={rowHeight + (folded ? TOUCH / FOLDED_COUNT : 0)}
        />
      )}
      {data && <WhenNoneIsOpen clinics={data.clinics} />}
    </Section>
  );
}

function WhenNoneIsOpen({clinics}: {clinics: SearchHit[]}) {
  const now = taiwanTime(useNow());
  return clinics.some(clinic => isOpen(clinic, now)) ? null : (
    <RowsCard>
      <AmbulanceRow />
    </RowsCard>
  );
}
