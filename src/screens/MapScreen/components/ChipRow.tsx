import {useAtomValue} from 'jotai';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Toilet from 'lucide-react-native/icons/toilet';
import {useTranslation} from 'react-i18next';
import {type LayoutChangeEvent, ScrollView} from 'react-native';

import {Chip} from '@/components/Chip';
import {countFilters, filtersAtom} from '@/features/map/filters';

import {useFocusRef} from '../hooks/useFocusRef';
import {CategoryChips, FeatureChip} from './FilterChips';

interface ChipRowProps {
  shouldFocusToilets: boolean;
  onFiltersPress: () => void;
  onToiletsPress: () => void;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Every filter beyond the screen's edge is also in the Filters sheet, which needs no swipe. */
export function ChipRow({
  shouldFocusToilets,
  onFiltersPress,
  onToiletsPress,
  onLayout,
}: ChipRowProps) {
  const {t} = useTranslation(['map', 'place']);
  const filterCount = countFilters(useAtomValue(filtersAtom));
  const toiletsRef = useFocusRef(shouldFocusToilets);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={onLayout}
      className="-mt-1.5 grow-0"
      contentContainerClassName="gap-2 px-4 pb-1.5 pt-0.5">
      <Chip
        variant="floating"
        icon={SlidersHorizontal}
        title={
          filterCount > 0
            ? t('filters.active', {filterCount})
            : t('filters.title')
        }
        isSelected={filterCount > 0}
        onPress={onFiltersPress}
      />
      <Chip
        ref={toiletsRef}
        variant="floating"
        icon={Toilet}
        title={t('toilets.chip')}
        onPress={onToiletsPress}
      />
      <FeatureChip
        variant="floating"
        feature="stepFree"
        title={t('place:featureShort.stepFree')}
      />
      <CategoryChips variant="floating" />
    </ScrollView>
  );
}
