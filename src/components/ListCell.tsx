import {useFlashListContext} from '@shopify/flash-list';
import {View, type ViewProps} from 'react-native';

/**
 * The `CellRendererComponent` of a FlashList that can shrink, which otherwise throws when
 * a row's layout arrives after the row has gone: https://github.com/Shopify/flash-list/issues/2291
 */
export function ListCell({
  index,
  onLayout,
  ...props
}: ViewProps & {index: number}) {
  const list = useFlashListContext();
  return (
    <View
      {...props}
      onLayout={event => list?.getRef()?.getLayout(index) && onLayout?.(event)}
    />
  );
}
