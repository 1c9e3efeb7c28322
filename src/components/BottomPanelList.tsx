import {useBottomSheetScrollableCreator} from '@gorhom/bottom-sheet';
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type {Ref} from 'react';
import {View} from 'react-native';

/** A list inside a `BottomPanel`. Dragging down from its top moves the panel. */
export function BottomPanelList<Item>(
  props: FlashListProps<Item> & {ref?: Ref<FlashListRef<Item>>},
) {
  const ScrollComponent = useBottomSheetScrollableCreator();
  // Without a bounded height, FlashList renders every row and reaches its end on mount.
  return (
    <View className="flex-1">
      <FlashList renderScrollComponent={ScrollComponent} {...props} />
    </View>
  );
}
