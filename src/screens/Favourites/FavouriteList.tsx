import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {MAX_PINS, type Favourite} from '../../../domain/contract/favourite';
import {AppText} from '../../components/AppText';
import {RowsCard} from '../../components/Card';
import {LongList} from '../../components/LongList';
import {Section} from '../../components/Section';
import {SavedDataBanner} from '../../components/states/Failure';
import {usePullToRefresh} from '../../shared/hooks/usePullToRefresh';
import {GUTTER} from '../../styles/theme';
import {FavouriteRow} from './FavouriteRow';
import {PinnedList} from './PinnedList';

/** The pins are the first item. Below a header, however tall, the list would draw a whole screen of rows. */
const TOP = 'top';

interface Props {
  favourites: Favourite[];
  error: unknown;
  refetch(): Promise<unknown>;
}

export function FavouriteList({favourites, error, refetch}: Props) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const pull = usePullToRefresh(refetch);
  const pinned = favourites.filter(favourite => favourite.pinned);
  const others = favourites.filter(favourite => !favourite.pinned);

  const top = (
    <View style={styles.top}>
      <SavedDataBanner error={error} onRetry={refetch} />
      <Section
        title={t('favourites.pinned')}
        note={`${pinned.length} / ${MAX_PINS}`}>
        {pinned.length !== 1 && (
          <AppText variant="note" color="quiet" style={styles.hint}>
            {t(
              pinned.length === 0
                ? 'favourites.pinnedHint'
                : 'favourites.dragHint',
            )}
          </AppText>
        )}
        <PinnedList pinned={pinned} />
      </Section>
      {others.length > 0 && <Section title={t('favourites.others')} />}
    </View>
  );

  return (
    <LongList
      {...pull}
      data={[TOP, ...others] as const}
      keyExtractor={item => (item === TOP ? TOP : item.facilityId)}
      getItemType={item => (item === TOP ? TOP : 'row')}
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={{
        padding: GUTTER,
        paddingBottom: insets.bottom + GUTTER,
      }}
      renderItem={({item}) =>
        item === TOP ? (
          top
        ) : (
          <RowsCard style={styles.other}>
            <FavouriteRow favourite={item} />
          </RowsCard>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  top: {gap: 8},
  hint: {marginTop: -6},
  other: {marginBottom: 8},
});
