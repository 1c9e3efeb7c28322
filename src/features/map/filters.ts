import * as v from 'valibot';

import {Category, Feature} from '@/api/generated/model';
import type {PlaceFilters} from '@/api/placeLists';
import {createPersistedAtom} from '@/atoms/persistedAtom';

export const NO_FILTERS: PlaceFilters = {
  categories: [],
  features: [],
  hasBadge: false,
};

export const filtersSchema = v.object({
  categories: v.array(v.enum(Category)),
  features: v.array(v.enum(Feature)),
  hasBadge: v.boolean(),
});

export const filtersAtom = createPersistedAtom<PlaceFilters>({
  key: 'filters',
  version: 1,
  schema: filtersSchema,
  defaultValue: NO_FILTERS,
});

export function countFilters(filters: PlaceFilters): number {
  const {categories, features, hasBadge} = filters;
  return categories.length + features.length + Number(hasBadge);
}

export function toggleItem<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item)
    ? items.filter(otherItem => otherItem !== item)
    : [...items, item];
}
