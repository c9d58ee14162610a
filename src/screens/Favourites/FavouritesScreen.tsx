import Star from 'lucide-react-native/icons/star';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Header} from '../../components/Header';
import {NoticeCard} from '../../components/NoticeCard';
import {Body, Screen} from '../../components/Screen';
import {PendingBody} from '../../components/states/QueryBody';
import {useFavourites} from '../../network/favourites/useFavourites';
import {ROUTES} from '../../routes/names';
import {useOpenTab} from '../../routes/useOpenTab';
import {FavouriteList} from './FavouriteList';

export function FavouritesScreen() {
  const {t} = useTranslation();
  const openTab = useOpenTab();
  const query = useFavourites();
  const {data: favourites, error, refetch} = query;

  return (
    <Screen>
      <Header title={t('favourites.title')} />
      {!favourites && <PendingBody query={query} />}
      {favourites?.length === 0 && (
        <Body centred>
          <NoticeCard
            icon={Star}
            title={t('favourites.none')}
            message={t('favourites.noneMessage')}>
            <Button
              label={t('favourites.browse')}
              onPress={() => openTab({screen: ROUTES.PhoneBook})}
            />
          </NoticeCard>
        </Body>
      )}
      {favourites && favourites.length > 0 && (
        <FavouriteList
          favourites={favourites}
          error={error}
          refetch={refetch}
        />
      )}
    </Screen>
  );
}
