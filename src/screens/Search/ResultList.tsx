import {useNavigation} from '@react-navigation/native';
import {type FlashListRef} from '@shopify/flash-list';
import {hashKey} from '@tanstack/react-query';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import {useLayoutEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {SearchHit} from '../../../domain/contract/search';
import {urgencyOf} from '../../../domain/search/urgency';
import {Button} from '../../components/Button';
import {CARD_PADDING, Divider, RowsCard} from '../../components/Card';
import {LongList} from '../../components/LongList';
import {ListRow} from '../../components/ListRow';
import {LocateChip} from '../../components/LocateChip';
import {FailureRow, SavedDataBanner} from '../../components/states/Failure';
import {Spinner} from '../../components/states/Loading';
import type {
  SearchResults,
  useSearch,
} from '../../network/facilities/useSearch';
import {ROUTES} from '../../routes/names';
import {useWhereabouts} from '../../shared/hooks/useWhereabouts';
import {GUTTER, RADIUS, themedStyles} from '../../styles/theme';
import type {Choices} from './FilterChips';
import {NoResults} from './NoResults';
import {ResultRow} from './ResultRow';
import {UrgentHelp} from './UrgentHelp';
import type {SearchOrigin} from './useSearchOrigin';

interface Props {
  results: SearchResults;
  search: ReturnType<typeof useSearch>;
  origin: SearchOrigin;
  onChoose(choices: Choices): void;
}

export function ResultList({results, search, origin, onChoose}: Props) {
  const {hits, filters} = results;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const list = useRef<FlashListRef<SearchHit>>(null);
  const asked = hashKey([filters]);
  useLayoutEffect(() => list.current?.scrollToTop({animated: false}), [asked]);

  const urgency = urgencyOf(filters, hits);
  const refused = useWhereabouts().whereabouts?.permission === 'denied';
  const offersLocation =
    !filters.region && (urgency !== null || (!refused && hits.length > 0));

  const loadMore = () => {
    if (search.hasNextPage && !search.isFetchingNextPage) {
      void search.fetchNextPage();
    }
  };

  return (
    <LongList
      ref={list}
      data={hits}
      keyExtractor={hit => hit.id}
      renderItem={({item, index}) => (
        <View
          style={[
            styles.row,
            index === 0 && styles.first,
            index === hits.length - 1 && styles.last,
          ]}>
          {index > 0 && <Divider />}
          <ResultRow
            hit={item}
            q={filters.q}
            standingIn={origin.standingIn}
            emergency={urgency === 'emergency'}
          />
        </View>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <SavedDataBanner
            error={search.isRefetchError ? search.error : null}
            onRetry={search.refetch}
          />
          {offersLocation && <LocateChip />}
          <UrgentHelp results={results} origin={origin} onChoose={onChoose} />
          {/* Brings a gap only when something stands above it. */}
          <View />
        </View>
      }
      ListEmptyComponent={
        <View style={styles.spaced}>
          <NoResults filters={filters} onChoose={onChoose} />
        </View>
      }
      ListFooterComponent={
        hits.length > 0 ? <Foot search={search} text={filters.q} /> : null
      }
      ListFooterComponentStyle={styles.spaced}
      contentContainerStyle={{
        paddingHorizontal: GUTTER,
        paddingBottom: insets.bottom + GUTTER,
      }}
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      onEndReached={loadMore}
      onEndReachedThreshold={0.8}
    />
  );
}

function Foot({search, text}: Pick<Props, 'search'> & {text?: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  if (search.isFetchNextPageError && !search.isFetching) {
    return (
      <RowsCard>
        <FailureRow error={search.error} onRetry={search.fetchNextPage} />
      </RowsCard>
    );
  }
  if (search.isFetchingNextPage) {
    return <Spinner />;
  }
  return search.hasNextPage ? (
    <Button
      kind="plain"
      label={t('search.more')}
      onPress={() => search.fetchNextPage()}
    />
  ) : (
    <RowsCard>
      <ListRow
        icon={MessageSquarePlus}
        title={t('search.missing')}
        note={t('search.report')}
        onPress={() =>
          navigation.navigate(ROUTES.Feedback, {facilityName: text})
        }
      />
    </RowsCard>
  );
}

const useStyles = themedStyles(({colors}) => ({
  header: {gap: 12},
  row: {paddingHorizontal: CARD_PADDING, backgroundColor: colors.card},
  first: {borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS},
  last: {borderBottomLeftRadius: RADIUS, borderBottomRightRadius: RADIUS},
  spaced: {paddingTop: 12},
}));
