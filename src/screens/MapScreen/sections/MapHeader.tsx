import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {ChipRow} from '../components/ChipRow';
import {LoadingIndicator} from '../components/LoadingIndicator';
import {MapBanner, type MapBannerProps} from '../components/MapBanner';
import {SearchBar} from '../components/SearchBar';
import type {MapLayout} from '../hooks/useMapLayout';
import type {PanelControl} from '../hooks/usePanel';
import {FiltersSheet} from '../modals/FiltersSheet';

interface MapHeaderProps {
  layout: MapLayout;
  panel: PanelControl['panel'];
  focusTarget: PanelControl['focusTarget'];
  banners: MapBannerProps[];
  isLoading: boolean;
  /** Null while the count for the current filters is unknown. */
  placeCount: number | null;
  onToiletsPress: () => void;
}

/** A list covers the banners; a card leaves room for one row, where a banner outranks the chips. */
function getBannerLimit({panel, layout}: MapHeaderProps): number {
  if (panel === null) {
    return Infinity;
  }
  return panel.type === 'card' && layout.hasRoomForChips ? 1 : 0;
}

export function MapHeader(props: MapHeaderProps) {
  const {
    layout,
    panel,
    focusTarget,
    banners,
    isLoading,
    placeCount,
    onToiletsPress,
  } = props;
  const insets = useSafeAreaInsets();
  const [isFiltersSheetOpen, setIsFiltersSheetOpen] = useState(false);
  const shownBanners = banners.slice(0, getBannerLimit(props));
  const hasChips =
    panel?.type !== 'card' || (layout.hasRoomForChips && banners.length === 0);
  return (
    <View style={[styles.overlay, {top: insets.top}]}>
      <View onLayout={layout.onSearchBarLayout}>
        <SearchBar shouldTakeFocus={focusTarget === 'search'} />
      </View>
      {hasChips && (
        <ChipRow
          shouldFocusToilets={focusTarget === 'toilets'}
          onLayout={layout.onChipsLayout}
          onFiltersPress={() => setIsFiltersSheetOpen(true)}
          onToiletsPress={onToiletsPress}
        />
      )}
      <View className="gap-2 px-4" style={styles.banners}>
        {shownBanners.map(banner => (
          <MapBanner key={banner.message} {...banner} />
        ))}
        <LoadingIndicator isLoading={isLoading && panel === null} />
      </View>
      {isFiltersSheetOpen && (
        <FiltersSheet
          placeCount={placeCount}
          onClose={() => setIsFiltersSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none'},
  banners: {pointerEvents: 'box-none'},
});
