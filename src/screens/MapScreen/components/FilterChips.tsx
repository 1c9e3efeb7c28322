import {useAtom} from 'jotai';
import {useTranslation} from 'react-i18next';

import {Category, type Feature} from '@/api/generated/model';
import {Chip} from '@/components/Chip';
import {filtersAtom, toggleItem} from '@/features/map/filters';
import {CATEGORY_ICONS, FEATURE_ICONS} from '@/features/places/icons';

interface FilterChipsProps {
  variant: 'floating' | 'muted';
}

export function CategoryChips({variant}: FilterChipsProps) {
  const {t} = useTranslation('place');
  const [filters, setFilters] = useAtom(filtersAtom);
  return Object.values(Category).map(category => (
    <Chip
      key={category}
      role="checkbox"
      variant={variant}
      icon={CATEGORY_ICONS[category]}
      title={t(`category.${category}`)}
      isSelected={filters.categories.includes(category)}
      onPress={() =>
        setFilters({
          ...filters,
          categories: toggleItem(filters.categories, category),
        })
      }
    />
  ));
}

interface FeatureChipProps extends FilterChipsProps {
  feature: Feature;
  title: string;
}

export function FeatureChip({feature, title, variant}: FeatureChipProps) {
  const [filters, setFilters] = useAtom(filtersAtom);
  return (
    <Chip
      role="checkbox"
      variant={variant}
      icon={FEATURE_ICONS[feature]}
      title={title}
      isSelected={filters.features.includes(feature)}
      onPress={() =>
        setFilters({
          ...filters,
          features: toggleItem(filters.features, feature),
        })
      }
    />
  );
}
