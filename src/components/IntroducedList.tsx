import {FlashList, type FlashListProps} from '@shopify/flash-list';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {GUTTER} from '@/theme/tokens';

import {RowDivider} from './Separators';
import {Text} from './Text';

interface IntroducedListProps<Item> extends Pick<
  FlashListProps<Item>,
  'keyExtractor' | 'renderItem' | 'ListEmptyComponent'
> {
  data: Item[];
  /** One sentence above the rows. An empty list leaves it out. */
  introduction: string;
}

/** The body of a `Screen` that lists something stored on the phone. */
export function IntroducedList<Item>({
  introduction,
  ...listProps
}: IntroducedListProps<Item>) {
  const insets = useSafeAreaInsets();
  return (
    <FlashList
      ItemSeparatorComponent={RowDivider}
      contentContainerStyle={{paddingBottom: insets.bottom + GUTTER}}
      ListHeaderComponent={
        listProps.data.length > 0 ? (
          <Text size="label" color="text-secondary" className="px-gutter pb-2">
            {introduction}
          </Text>
        ) : null
      }
      {...listProps}
    />
  );
}
