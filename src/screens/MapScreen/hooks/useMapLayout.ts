import {useMemo, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {Size} from '@/features/map/projection';
import {useMeasuredHeight} from '@/hooks/useMeasuredHeight';

/** A card that leaves less map than this under the search bar hides the chips. */
const MIN_HEIGHT_WITH_CHIPS = 160;

type LayoutHandler = (event: LayoutChangeEvent) => void;

export interface MapLayout {
  padding: {top: number; bottom: number};
  /** The map's area inside `padding`. */
  visibleSize: Size;
  cardHeight: number;
  /** The height of map that the card covers, beyond the bottom safe area. */
  coveredHeight: number;
  cardTopInset: number;
  listTopInset: number;
  hasRoomForChips: boolean;
  onScreenLayout: LayoutHandler;
  onSearchBarLayout: LayoutHandler;
  onChipsLayout: LayoutHandler;
  onCardHeightChange: (height: number) => void;
}

/** Banners do not count as padding: a banner would change the viewport that caused it. */
export function useMapLayout(isCardOpen: boolean): MapLayout {
  const insets = useSafeAreaInsets();
  const [screenSize, setScreenSize] = useState<Size>({width: 0, height: 0});
  const [searchBarHeight, onSearchBarLayout] = useMeasuredHeight();
  const [chipsHeight, onChipsLayout] = useMeasuredHeight();
  const [cardHeight, onCardHeightChange] = useState(0);

  const cardTopInset = insets.top + searchBarHeight;
  const listTopInset = cardTopInset + chipsHeight;
  const bottom = Math.max(isCardOpen ? cardHeight : 0, insets.bottom);
  const hasRoomForChips =
    !isCardOpen ||
    screenSize.height - cardTopInset - bottom >= MIN_HEIGHT_WITH_CHIPS;
  const top = hasRoomForChips ? listTopInset : cardTopInset;
  const padding = useMemo(() => ({top, bottom}), [top, bottom]);

  return {
    padding,
    visibleSize: {...screenSize, height: screenSize.height - top - bottom},
    cardHeight,
    coveredHeight: bottom - insets.bottom,
    cardTopInset,
    listTopInset,
    hasRoomForChips,
    onScreenLayout: ({nativeEvent: {layout}}) =>
      setScreenSize({width: layout.width, height: layout.height}),
    onSearchBarLayout,
    onChipsLayout,
    onCardHeightChange,
  };
}
