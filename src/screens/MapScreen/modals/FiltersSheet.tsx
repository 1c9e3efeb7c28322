import {useAtom} from 'jotai';
import Award from 'lucide-react-native/icons/award';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Feature} from '@/api/generated/model';
import {Button} from '@/components/Button';
import {Chip} from '@/components/Chip';
import {Heading} from '@/components/Heading';
import {ModalSheet} from '@/components/ModalSheet';
import {SectionBand} from '@/components/Separators';
import {Text} from '@/components/Text';
import {NO_FILTERS, countFilters, filtersAtom} from '@/features/map/filters';
import {useAnnouncement} from '@/hooks/useAnnouncement';

import {CategoryChips, FeatureChip} from '../components/FilterChips';
import {PinLegend} from '../components/PinLegend';

interface FiltersSheetProps {
  /** Null while the count for the current filters is unknown. */
  placeCount: number | null;
  onClose: () => void;
}

/** Each choice applies at once, so closing the sheet loses nothing. */
export function FiltersSheet({placeCount, onClose}: FiltersSheetProps) {
  const {t} = useTranslation(['map', 'place', 'common']);
  const [filters, setFilters] = useAtom(filtersAtom);
  const resultText =
    placeCount === null ? undefined : t('filters.show', {count: placeCount});
  useAnnouncement(resultText);
  return (
    <ModalSheet
      title={t('filters.title')}
      onClose={onClose}
      actions={
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="neutral"
            title={t('filters.clear')}
            isDisabled={countFilters(filters) === 0}
            onPress={() => setFilters(NO_FILTERS)}
            className="max-w-full grow"
          />
          <Button
            title={resultText ?? t('common:done')}
            onPress={onClose}
            className="min-w-40 max-w-full grow-[2]"
          />
        </View>
      }>
      <ChipGroup title={t('filters.features')} hint={t('filters.featuresHint')}>
        {Object.values(Feature).map(feature => (
          <FeatureChip
            key={feature}
            variant="muted"
            feature={feature}
            title={t(`place:feature.${feature}`)}
          />
        ))}
        <Chip
          role="checkbox"
          icon={Award}
          title={t('place:badge')}
          isSelected={filters.hasBadge}
          onPress={() => setFilters({...filters, hasBadge: !filters.hasBadge})}
        />
      </ChipGroup>
      <ChipGroup title={t('filters.categories')}>
        <CategoryChips variant="muted" />
      </ChipGroup>
      <SectionBand />
      <PinLegend />
    </ModalSheet>
  );
}

interface ChipGroupProps extends PropsWithChildren {
  title: string;
  hint?: string;
}

function ChipGroup({title, hint, children}: ChipGroupProps) {
  return (
    <View className="px-gutter pb-4">
      <Heading size="body" weight="semibold">
        {title}
      </Heading>
      {hint && (
        <Text size="label" color="text-secondary">
          {hint}
        </Text>
      )}
      <View className="mt-1.5 flex-row flex-wrap gap-x-2">{children}</View>
    </View>
  );
}
