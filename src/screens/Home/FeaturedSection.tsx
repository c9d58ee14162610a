import {useNavigation} from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {TextButton} from '../../components/Button';
import {RowsCard} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Section} from '../../components/Section';
import {FailureRow} from '../../components/states/Failure';
import {SkeletonRows} from '../../components/states/Loading';
import {useAppointments} from '../../network/appointments/useAppointments';
import {useFavourites} from '../../network/favourites/useFavourites';
import {ROUTES} from '../../routes/names';
import {useOpenTab} from '../../routes/useOpenTab';
import {useDebounced} from '../../shared/hooks/useDebounced';
import {GUTTER} from '../../styles/theme';
import {FeaturedCard} from './FeaturedCard';
import {useRefreshHome} from './useRefreshHome';

const WAIT_FOR_VISITS_MS = 1000;

export function FeaturedSection() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const refresh = useRefreshHome();
  const {data, error, isLoading} = useFavourites();
  const pinned = data?.filter(favourite => favourite.pinned) ?? [];
  const hasFavourites = Boolean(data?.length);
  const manage = () => navigation.navigate(ROUTES.Favourites);

  // The visits above have no known height until they arrive, and would push these cards from under a finger.
  const visitsLoading = useAppointments().isLoading;
  const hasWaited = useDebounced(!isLoading, WAIT_FOR_VISITS_MS);
  if (visitsLoading && !hasWaited) {
    return null;
  }

  const content = () => {
    if (isLoading) {
      return <SkeletonRows count={1} />;
    }
    if (pinned.length > 0) {
      return (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          role="list"
          aria-label={t('home.featured.title')}
          style={styles.strip}
          contentContainerStyle={styles.cards}>
          {pinned.map(favourite => (
            <FeaturedCard key={favourite.facilityId} favourite={favourite} />
          ))}
        </ScrollView>
      );
    }
    return (
      <RowsCard>
        {error && !data ? (
          <FailureRow error={error} onRetry={refresh} />
        ) : (
          <ListRow
            icon={Star}
            tone="amber"
            title={t('home.featured.none')}
            note={t(
              hasFavourites
                ? 'home.featured.pinHint'
                : 'home.featured.starHint',
            )}
            onPress={
              hasFavourites ? manage : () => openTab({screen: ROUTES.PhoneBook})
            }
          />
        )}
      </RowsCard>
    );
  };

  return (
    <Section
      title={t('home.featured.title')}
      action={
        hasFavourites && (
          <TextButton label={t('home.featured.manage')} onPress={manage} />
        )
      }>
      {content()}
    </Section>
  );
}

const styles = StyleSheet.create({
  strip: {marginHorizontal: -GUTTER, marginVertical: -4},
  cards: {gap: 10, paddingHorizontal: GUTTER, paddingVertical: 4},
});
