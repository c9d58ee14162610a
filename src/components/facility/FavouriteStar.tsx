import Star from 'lucide-react-native/icons/star';
import {useTranslation} from 'react-i18next';
import type {FacilitySummary} from '../../../domain/contract/facility';
import {useFavouriteChanges} from '../../network/favourites/useFavouriteChanges';
import {useFavourites} from '../../network/favourites/useFavourites';
import {useStar} from '../../network/favourites/useStar';
import {useAskToSignIn} from '../../shared/session/useAskToSignIn';
import {useSession} from '../../shared/session/useSession';
import {IconButton} from '../IconButton';

export function FavouriteStar({facility}: {facility: FacilitySummary}) {
  const {t} = useTranslation();
  const {userId} = useSession();
  const askToSignIn = useAskToSignIn();
  const star = useStar();
  const {remove} = useFavouriteChanges();
  const starred = useFavourites().data?.some(
    ({facilityId}) => facilityId === facility.id,
  );

  return starred ? (
    <IconButton
      icon={Star}
      color="amber"
      fill="star"
      label={t('favourites.remove')}
      onPress={() => remove(facility.id)}
    />
  ) : (
    <IconButton
      icon={Star}
      label={t('favourites.add')}
      onPress={() =>
        userId ? star(facility) : askToSignIn({kind: 'favourite', facility})
      }
    />
  );
}
