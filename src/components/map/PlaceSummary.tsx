import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Marker} from '../../../domain/contract/markers';
import {useFacilityPage} from '../../network/facilities/useFacilityPage';
import {useOpenFacility} from '../../network/facilities/useOpenFacility';
import {useQueue} from '../../network/facilities/useQueue';
import {useOrigin} from '../../shared/hooks/useWhereabouts';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {FailureRow} from '../states/Failure';
import {Spinner} from '../states/Loading';
import {PlaceRow} from './PlaceRow';

interface Props {
  place: Marker['places'][number];
  emergency?: boolean;
  /** Given when the place has the sheet to itself: a control to set beside its main button. */
  beside: ReactNode;
}

export function PlaceSummary({place, emergency, beside}: Props) {
  const {t} = useTranslation();
  const origin = useOrigin();
  const openFacility = useOpenFacility();
  const {facility, error, refetch} = useFacilityPage(place.id);
  const {data: queue} = useQueue(place.id, facility?.listed === true);

  if (!facility) {
    return (
      <View style={Boolean(beside) && styles.roomForButton}>
        <AppText variant="strong">{place.name}</AppText>
        {error ? <FailureRow error={error} onRetry={refetch} /> : <Spinner />}
      </View>
    );
  }

  return (
    <>
      <PlaceRow
        facility={facility}
        queue={queue}
        emergency={emergency}
        origin={origin.isPosition ? origin : null}
      />
      {beside && (
        <View style={styles.actions}>
          <Button
            label={t(`map.view.${facility.type}`)}
            onPress={() => openFacility(facility)}
            style={styles.button}
          />
          {beside}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  roomForButton: {minHeight: 140},
  actions: {flexDirection: 'row', alignItems: 'center', gap: 10, marginTop: 4},
  button: {flex: 1},
});
