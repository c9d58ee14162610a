import Pin from 'lucide-react-native/icons/pin';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Favourite} from '../../../domain/contract/favourite';
import {CallButton} from '../../components/facility/CallButton';
import {FacilityRow} from '../../components/facility/FacilityRow';
import {LiveTags} from '../../components/facility/LiveTags';
import {OpenStatusText} from '../../components/facility/OpenStatusText';
import {IconButton} from '../../components/IconButton';
import {useStacked} from '../../components/useStacked';
import {dotted, usePlaceWords} from '../../language/usePlaceWords';
import {useWhereWords} from '../../language/useWhereWords';
import {useFavouriteChanges} from '../../network/favourites/useFavouriteChanges';
import {useRegion} from '../../shared/redux/hooks';
import {useTheme} from '../../styles/theme';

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
  const {largeType} = useTheme();
  const narrow = useStacked(375);
  const changes = useFavouriteChanges();
  const {id} = facility;
  const where = useWhereWords(useRegion())(facility, {street: false});
  const toggle = pinned ? 'unpin' : 'pin';

  return (
    <FacilityRow
      facility={facility}
      leading={
        !largeType && handle && <View style={styles.handle}>{handle}</View>
      }
      detail={dotted(words.kind(facility), where)}
      trailing={
        <View
          style={!largeType && (narrow ? styles.stacked : styles.sideBySide)}>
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
          {largeType && handle}
        </View>
      }>
      <OpenStatusText facility={facility} />
      <LiveTags queue={queue} bookingEnabled={facility.bookingEnabled} />
    </FacilityRow>
  );
}

const styles = StyleSheet.create({
  handle: {marginLeft: -12, marginRight: -6},
  sideBySide: {flexDirection: 'row'},
  stacked: {paddingBottom: 10},
});
