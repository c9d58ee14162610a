import {useNavigation} from '@react-navigation/native';
import BookUser from 'lucide-react-native/icons/book-user';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {distanceText} from '../../../domain/distance';
import {isOpen} from '../../../domain/hours';
import {nearestWithOneOpen} from '../../../domain/searchRules';
import {taiwanTime} from '../../../domain/taiwanTime';
import {AmbulanceRow} from '../../components/AmbulanceRow';
import {TextButton} from '../../components/Button';
import {RowsCard} from '../../components/Card';
import {FacilityRow} from '../../components/facility/FacilityRow';
import {StatusTags} from '../../components/facility/StatusTags';
import {ListRow} from '../../components/ListRow';
import {FailureRow} from '../../components/states/Failure';
import {SkeletonRows} from '../../components/states/Loading';
import {dotted, usePlaceWords} from '../../language/usePlaceWords';
import {
  NEARBY_COUNT,
  type useNearbyClinics,
} from '../../network/facilities/useNearbyClinics';
import {ROUTES} from '../../routes/names';
import {useOpenTab} from '../../routes/useOpenTab';
import {useNow} from '../../shared/hooks/useNow';
import {useOnline} from '../../shared/services';
import {useSession} from '../../shared/session/useSession';
import {TOUCH, useTheme} from '../../styles/theme';
import {useRefreshHome} from './useRefreshHome';

/** Leaves a signed-in person's own visits and favourites on the first screenful. */
const FOLDED_COUNT = 2;

const ROW_PADDING = 20;

export function NearbyList({
  data,
  error,
  origin,
}: ReturnType<typeof useNearbyClinics>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const online = useOnline();
  const refresh = useRefreshHome();
  const words = usePlaceWords();
  const {fontScale} = useTheme();
  const now = taiwanTime(useNow());
  const {userId} = useSession();
  const [unfolded, setUnfolded] = useState(false);
  const folded = userId !== null && !unfolded;
  const count = folded ? FOLDED_COUNT : NEARBY_COUNT;

  if (!data) {
    const rowHeight = ROW_PADDING + (words.english ? 86 : 66) * fontScale;
    return error ? (
      <RowsCard>
        <FailureRow error={error} onRetry={refresh} />
        <ListRow
          icon={BookUser}
          title={t('search.offline.phoneBook')}
          onPress={() => openTab({screen: ROUTES.PhoneBook})}
        />
      </RowsCard>
    ) : (
      <SkeletonRows
        count={count}
        height={rowHeight + (folded ? TOUCH / count : 0)}
      />
    );
  }

  const {clinics} = data;
  return (
    <RowsCard>
      {nearestWithOneOpen(clinics, count, now).map(clinic => (
        <FacilityRow
          key={clinic.id}
          facility={clinic}
          detail={dotted(words.kind(clinic), distanceText(origin, clinic))}>
          <StatusTags facility={clinic} queue={clinic.queue} />
        </FacilityRow>
      ))}
      {clinics.length === 0 && (
        <ListRow
          icon={MapPin}
          title={t('home.nearby.none')}
          note={t('home.nearby.noneHint')}
          onPress={() => navigation.navigate(ROUTES.RegionPicker)}
        />
      )}
      {folded && clinics.length > count && (
        <TextButton
          icon={ChevronDown}
          label={t('search.more')}
          onPress={() => setUnfolded(true)}
        />
      )}
      {error && online && <FailureRow error={error} onRetry={refresh} />}
      {!clinics.some(clinic => isOpen(clinic, now)) && <AmbulanceRow />}
    </RowsCard>
  );
}
