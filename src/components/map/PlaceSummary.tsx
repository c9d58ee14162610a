import {StyleSheet, View} from 'react-native';
import type {Marker} from '../../../domain/contract/markers';
import {useFacilityPage} from '../../network/facilities/useFacilityPage';
import {useQueue} from '../../network/facilities/useQueue';
import {useOrigin} from '../../shared/hooks/useWhereabouts';
import {AppText} from '../AppText';
import {FailureRow} from '../states/Failure';
import {Spinner} from '../states/Loading';
import {PlaceRow} from './PlaceRow';

interface Props {
  place: Marker['places'][number];
  emergency?: boolean;
}

export function PlaceSummary({place, emergency}: Props) {
  const origin = useOrigin();
  const {facility, error, refetch} = useFacilityPage(place.id);
  const {data: queue} = useQueue(place.id, facility?.listed === true);

  return facility ? (
    <PlaceRow
      facility={facility}
      queue={queue}
      emergency={emergency}
      origin={origin.isPosition ? origin : null}
    />
  ) : (
    <View style={styles.roomForRow}>
      <AppText variant="strong">{place.name}</AppText>
      {error ? <FailureRow error={error} onRetry={refetch} /> : <Spinner />}
    </View>
  );
}

const styles = StyleSheet.create({roomForRow: {minHeight: 86}});
