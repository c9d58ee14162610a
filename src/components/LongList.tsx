import {
  FlashList,
  useFlashListContext,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type {Ref} from 'react';
import {View, type ViewProps} from 'react-native';

/** Each row drawn beyond the screen slows its opening, and every keystroke of a filter. */
const DRAW_DISTANCE = 160;

/**
 * A list that shrinks otherwise throws when a row's layout arrives after the row has gone:
 * https://github.com/Shopify/flash-list/issues/2291
 */
function Cell({index, onLayout, ...props}: ViewProps & {index: number}) {
  const list = useFlashListContext();
  return (
    <View
      {...props}
      onLayout={event => list?.getRef()?.getLayout(index) && onLayout?.(event)}
    />
  );
}

/** Draws only the rows on or near the screen. */
export function LongList<Item>(
  props: FlashListProps<Item> & {ref?: Ref<FlashListRef<Item>>},
) {
  return (
    <FlashList
      CellRendererComponent={Cell}
      drawDistance={DRAW_DISTANCE}
      {...props}
    />
  );
}
