import {useBottomSheetScrollableCreator} from '@gorhom/bottom-sheet';
import {FlashList, type FlashListProps} from '@shopify/flash-list';
import {View} from 'react-native';

/** A list inside a `BottomPanel`. Dragging down from its top moves the panel. */
export function BottomPanelList<Item>(props: FlashListProps<Item>) {
  const ScrollComponent = useBottomSheetScrollableCreator();
  // Without a bounded height, FlashList renders every row and reaches its end on mount.
  return (
    <View className="flex-1">
      <FlashList renderScrollComponent={ScrollComponent} {...props} />
    </View>
  );
}
