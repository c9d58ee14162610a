import {useIsFocused} from '@react-navigation/native';
import {View} from 'react-native';
import type {Favourite} from '../../../domain/contract/favourite';
import {liveNumber} from '../../../domain/queue';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {CallButton} from '../../components/facility/CallButton';
import {LiveTags} from '../../components/facility/LiveTags';
import {OpenStatusText} from '../../components/facility/OpenStatusText';
import {Touchable} from '../../components/Touchable';
import {useLanguage} from '../../language/LanguageProvider';
import {useOpenFacility} from '../../network/facilities/useOpenFacility';
import {useQueue} from '../../network/facilities/useQueue';
import {useNow} from '../../shared/hooks/useNow';
import {themedStyles, TOUCH} from '../../styles/theme';

const PADDING = 12;

export function FeaturedCard({
  favourite: {facility, queue: listed},
}: {
  favourite: Favourite;
}) {
  const styles = useStyles();
  const openFacility = useOpenFacility();
  const english = useLanguage() === 'en';
  // Only the queue is polled: the list it came with can hold hundreds of places.
  const {data: queue = listed} = useQueue(
    facility.id,
    useIsFocused() && listed !== null,
  );
  const serving = liveNumber(queue, useNow()) !== null;
  return (
    <Card role="listitem" style={styles.card}>
      <Touchable style={styles.main} onPress={() => openFacility(facility)}>
        <View>
          <AppText variant="strong">{facility.displayName}</AppText>
          {english && (
            <AppText variant="note" color="quiet">
              {facility.nameEn}
            </AppText>
          )}
        </View>
        <View style={styles.status}>
          {serving ? (
            <LiveTags queue={queue} />
          ) : (
            <OpenStatusText facility={facility} />
          )}
        </View>
      </Touchable>
      <View style={styles.call}>
        <CallButton facility={facility} />
      </View>
    </Card>
  );
}

const useStyles = themedStyles(({largeType}) => ({
  card: {
    width: largeType ? 264 : 208,
    paddingHorizontal: 0,
    paddingVertical: 0,
  },
  main: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: 2,
    padding: PADDING,
  },
  status: {
    minHeight: TOUCH,
    marginRight: TOUCH + 4,
    alignItems: 'flex-start',
    justifyContent: 'center',
  },
  call: {position: 'absolute', right: PADDING, bottom: PADDING},
}));
