import {useTranslation} from 'react-i18next';
import {TextButton} from '../../components/Button';
import {Section} from '../../components/Section';
import {SavedDataBanner} from '../../components/states/Failure';
import {usePlaceWords} from '../../language/usePlaceWords';
import {useNearbyClinics} from '../../network/facilities/useNearbyClinics';
import {ROUTES} from '../../routes/names';
import {useOpenTab} from '../../routes/useOpenTab';
import {useRegion} from '../../shared/redux/hooks';
import {useTheme} from '../../styles/theme';
import {NearbyList} from './NearbyList';
import {NearbyShortcuts} from './NearbyShortcuts';
import {useRefreshHome} from './useRefreshHome';

export function NearbySection() {
  const {t} = useTranslation();
  const openTab = useOpenTab();
  const refresh = useRefreshHome();
  const {largeType} = useTheme();
  const region = usePlaceWords().shortRegion(useRegion());
  const nearby = useNearbyClinics();

  return (
    <>
      {nearby.data && <SavedDataBanner error={null} onRetry={refresh} />}
      <Section
        title={t('home.nearby.title')}
        note={
          nearby.isPosition
            ? t('home.nearby.fromPosition')
            : t('home.nearby.fromCentre', {region})
        }
        action={
          // At large type the heading needs the room, and the tab bar leads there too.
          !largeType && (
            <TextButton
              label={t('home.nearby.map')}
              onPress={() => openTab({screen: ROUTES.Map})}
            />
          )
        }>
        <NearbyShortcuts />
        <NearbyList {...nearby} />
      </Section>
    </>
  );
}
