import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {SearchFilters} from '../../../domain/contract/search';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Divider} from '../../components/Card';
import {LongList} from '../../components/LongList';
import {ListRow} from '../../components/ListRow';
import {PlaceRow} from '../../components/map/PlaceRow';
import {FailureRow} from '../../components/states/Failure';
import {Spinner} from '../../components/states/Loading';
import {PendingBody} from '../../components/states/QueryBody';
import {usePlaceWords} from '../../language/usePlaceWords';
import {useSearch} from '../../network/facilities/useSearch';
import {useOrigin} from '../../shared/hooks/useWhereabouts';
import {useRegion} from '../../shared/redux/hooks';
import {GUTTER, themedStyles} from '../../styles/theme';

interface Props {
  filters: SearchFilters;
  mapFailed: boolean;
}

/** The map's places as a list, nearest first. */
export function NearestList({filters, mapFailed}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const region = usePlaceWords().shortRegion(useRegion());
  const {lat, lng, isPosition} = useOrigin();
  const query = useSearch(filters, {lat, lng});
  const loadMore = () =>
    query.hasNextPage && query.fetchNextPage({cancelRefetch: false});

  const heading = (
    <View style={styles.heading}>
      {mapFailed && <Banner icon={MapPinOff} message={t('map.unavailable')} />}
      <AppText role="heading" variant="note" color="quiet">
        {isPosition
          ? t('map.nearestToYou')
          : t('map.nearestToCentre', {region})}
      </AppText>
    </View>
  );
  if (!query.data) {
    return (
      <>
        {heading}
        <PendingBody query={query} />
      </>
    );
  }
  return (
    <View style={styles.list}>
      <LongList
        key={JSON.stringify(query.data.filters)}
        data={query.data.hits}
        keyExtractor={({id}) => id}
        renderItem={({item}) => (
          <PlaceRow facility={item} queue={item.queue} origin={{lat, lng}} />
        )}
        ListHeaderComponent={heading}
        ListHeaderComponentStyle={styles.edgeToEdge}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <ListRow
            icon={MapPinOff}
            tone="quiet"
            title={t('search.none')}
            note={t('search.noneFiltered')}
          />
        }
        ListFooterComponent={
          query.error ? (
            <FailureRow error={query.error} onRetry={query.refetch} />
          ) : query.isFetchingNextPage ? (
            <Spinner />
          ) : null
        }
        onEndReached={loadMore}
        contentContainerStyle={styles.rows}
      />
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  heading: {
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    backgroundColor: colors.page,
  },
  edgeToEdge: {marginHorizontal: -GUTTER},
  list: {flex: 1, backgroundColor: colors.card},
  rows: {paddingHorizontal: GUTTER},
}));
