import {memo} from 'react';
import {View} from 'react-native';
import type {FacilitySummary} from '../../../domain/contract/facility';
import type {LiveListing} from '../../../domain/contract/region';
import {localTime} from '../../../domain/localTime';
import type {RegionCode} from '../../../domain/regions';
import {AppText} from '../../components/AppText';
import {Divider} from '../../components/Card';
import {FacilityRow} from '../../components/facility/FacilityRow';
import {Highlighted} from '../../components/facility/Highlighted';
import {LiveTags} from '../../components/facility/LiveTags';
import {useCalendarWords} from '../../language/useCalendarWords';
import {dotted, usePlaceWords} from '../../language/usePlaceWords';
import {useWhereWords} from '../../language/useWhereWords';
import {useNow} from '../../shared/hooks/useNow';
import {GUTTER, themedStyles} from '../../styles/theme';
import {INDEX_WIDTH} from './SideIndex';

interface Props {
  facility: FacilitySummary;
  query: string;
  live?: LiveListing;
  calledAt?: string;
  /** A favourite or a recent call can be in another region than the book's. */
  bookRegion: RegionCode;
  besideIndex: boolean;
}

/** The district and street tell namesakes apart. */
export const BookRow = memo(function PlaceInBook({
  facility,
  query,
  live,
  calledAt,
  bookRegion,
  besideIndex,
}: Props) {
  const words = usePlaceWords();
  const styles = useStyles();
  const where = useWhereWords(bookRegion)(facility, {street: true});

  return (
    <View style={[styles.row, besideIndex && styles.besideIndex]}>
      <FacilityRow
        facility={facility}
        query={query}
        detail={
          <Highlighted
            text={dotted(words.kind(facility), where)}
            query={query}
            shortest={2}
          />
        }>
        <AppText variant="note" color={facility.phone ? 'text' : 'quiet'}>
          <Highlighted
            text={words.phone(facility)}
            query={/[\d０-９]/.test(query) ? query : ''}
            shortest={3}
          />
        </AppText>
        {calledAt !== undefined && <CallTime calledAt={calledAt} />}
        {live && (
          <LiveTags queue={live.queue} bookingEnabled={live.bookingEnabled} />
        )}
      </FacilityRow>
      <Divider />
    </View>
  );
});

function CallTime({calledAt}: {calledAt: string}) {
  const {dayAndClock} = useCalendarWords();
  return (
    <AppText variant="note" color="quiet">
      {dayAndClock(localTime(calledAt), localTime(useNow()).date)}
    </AppText>
  );
}

const useStyles = themedStyles(({colors}) => ({
  row: {
    paddingLeft: GUTTER,
    paddingRight: GUTTER,
    backgroundColor: colors.card,
  },
  besideIndex: {paddingRight: INDEX_WIDTH},
}));
