import {useIsFocused, useNavigation} from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {TextButton} from '../../components/Button';
import {RowsCard} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Section} from '../../components/Section';
import {FailureRow} from '../../components/states/Failure';
import {SkeletonRows} from '../../components/states/Loading';
import {useFavourites} from '../../network/favourites/useFavourites';
import {ROUTES} from '../../routes/names';
import {useOpenTab} from '../../routes/useOpenTab';
import {GUTTER} from '../../styles/theme';
import {FeaturedCard} from './FeaturedCard';

export function FeaturedSection() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const {data, error, isLoading, refetch} = useFavourites({
    followQueues: useIsFocused(),
  });
  const pinned = data?.filter(favourite => favourite.pinned) ?? [];
  const hasFavourites = Boolean(data?.length);
  const manage = () => navigation.navigate(ROUTES.Favourites);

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
          <FailureRow error={error} onRetry={refetch} />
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
