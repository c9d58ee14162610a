import Pin from 'lucide-react-native/icons/pin';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Favourite} from '../../../domain/contract/favourite';
import {CallButton} from '../../components/facility/CallButton';
import {FacilityRow} from '../../components/facility/FacilityRow';
import {LiveTags} from '../../components/facility/LiveTags';
import {OpenStatusText} from '../../components/facility/OpenStatusText';
import {IconButton} from '../../components/IconButton';
import {dotted, usePlaceWords} from '../../language/usePlaceWords';
import {useFavouriteChanges} from '../../network/favourites/useFavouriteChanges';
import {themedStyles} from '../../styles/theme';

interface Props {
  favourite: Favourite;
  handle?: ReactNode;
}

export function FavouriteRow({
  favourite: {facility, pinned, queue},
  handle,
}: Props) {
  const {t} = useTranslation();
  const words = usePlaceWords();
  const styles = useStyles();
  const changes = useFavouriteChanges();
  const {id, regionCode, district} = facility;
  const toggle = pinned ? 'unpin' : 'pin';

  return (
    <FacilityRow
      facility={facility}
      leading={handle}
      detail={dotted(
        words.kind(facility),
        district && words.district(regionCode, district),
      )}
      trailing={
        <View style={styles.buttons}>
          <IconButton
            icon={Pin}
            color={pinned ? 'brand' : 'quiet'}
            fill={pinned ? 'brand' : undefined}
            label={t(`favourites.${toggle}`, {
              name: words.spokenName(facility),
            })}
            onPress={() => changes[toggle](id)}
          />
          <CallButton facility={facility} />
        </View>
      }>
      <OpenStatusText facility={facility} />
      <LiveTags queue={queue} bookingEnabled={facility.bookingEnabled} />
    </FacilityRow>
  );
}

const useStyles = themedStyles(({largeType}) => ({
  buttons: {flexDirection: largeType ? 'column' : 'row'},
}));
