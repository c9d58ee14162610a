import {useScrollToTop} from '@react-navigation/native';
import {type FlashListRef, type ListRenderItemInfo} from '@shopify/flash-list';
import {useLayoutEffect, useRef, type ReactElement} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import type {FacilitySummary} from '../../../domain/contract/facility';
import {LongList} from '../../components/LongList';
import {useLiveListings} from '../../network/regions/useLiveListings';
import {usePullToRefresh} from '../../shared/hooks/usePullToRefresh';
import {useRegion} from '../../shared/redux/hooks';
import {NATIVE_DRIVER} from '../../styles/motion';
import {GUTTER} from '../../styles/theme';
import {BookRow} from './BookRow';
import type {Entry} from './entries';
import {Helplines} from './Helplines';
import {SectionHeading} from './SectionHeading';
import {SideIndex} from './SideIndex';
import type {ListContents} from './useEntries';

/** Fewer are quicker to scroll through. */
const INDEXED_FROM = 15;

const kindOf = (entry: Entry) =>
  typeof entry === 'number' ? 'place' : entry.kind;
const keyOf = (entry: Entry) => (typeof entry === 'number' ? entry : entry.key);

interface Props {
  contents: ListContents;
  status: ReactElement;
  footer: ReactElement;
  onRefresh(): Promise<unknown>;
}

export function BookList({contents, status, footer, onRefresh}: Props) {
  const {id, book, text, count, entries, headings, stops} = contents;
  const region = useRegion();
  const live = useLiveListings(region);
  const pull = usePullToRefresh(onRefresh);
  const list = useRef<FlashListRef<Entry>>(null);
  useScrollToTop(list);
  useLayoutEffect(() => list.current?.scrollToTop({animated: false}), [id]);
  const indexed = stops.length > 2 && count >= INDEXED_FROM;

  const renderPlace = (facility: FacilitySummary, calledAt?: string) => (
    <BookRow
      facility={facility}
      calledAt={calledAt}
      query={text}
      live={live?.get(facility.id)}
      bookRegion={region}
      besideIndex={indexed}
    />
  );

  function renderEntry({item, target}: ListRenderItemInfo<Entry>) {
    if (typeof item === 'number') {
      return book ? renderPlace(book.at(item)) : null;
    }
    switch (item.kind) {
      case 'status':
        return status;
      case 'place':
        return renderPlace(item.facility, item.calledAt);
      case 'lines':
        return <Helplines helplines={item.helplines} besideIndex={indexed} />;
      default:
        return (
          <SectionHeading heading={item} stuck={target === 'StickyHeader'} />
        );
    }
  }

  // The index comes first, or a screen reader would meet it after thousands of rows.
  return (
    <View style={styles.list}>
      {indexed && (
        <SideIndex
          key={id}
          stops={stops}
          onPick={index =>
            list.current?.scrollToIndex({index, animated: false})
          }
        />
      )}
      <LongList
        ref={list}
        data={entries}
        renderItem={renderEntry}
        getItemType={kindOf}
        // The list holds its first visible row in place by key, which must not outlast a new filter.
        keyExtractor={entry => `${id} ${keyOf(entry)}`}
        stickyHeaderIndices={headings}
        stickyHeaderConfig={NATIVE_DRIVER}
        ListFooterComponent={footer}
        ListFooterComponentStyle={styles.footer}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        showsVerticalScrollIndicator={!indexed}
        {...pull}
      />
    </View>
  );
}

const styles = StyleSheet.create({list: {flex: 1}, footer: {padding: GUTTER}});
