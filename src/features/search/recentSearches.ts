import * as v from 'valibot';

import {
  Category,
  Subcategory,
  type Suggestion,
  SuggestionType,
} from '@/api/generated/model';
import {createPersistedAtom} from '@/atoms/persistedAtom';
import {createListSchema} from '@/atoms/storedValue';

export const MAX_RECENT_SEARCH_COUNT = 8;

/** The suggestions that the user chose, newest first. */
export const recentSearchesAtom = createPersistedAtom<Suggestion[]>({
  key: 'recentSearches',
  version: 1,
  schema: createListSchema(
    v.object({
      type: v.enum(SuggestionType),
      name: v.nullable(v.string()),
      secondaryText: v.string(),
      lat: v.number(),
      lng: v.number(),
      placeId: v.nullable(v.string()),
      category: v.nullable(v.enum(Category)),
      subcategory: v.nullable(v.enum(Subcategory)),
    }),
  ),
  defaultValue: [],
});

export function getSuggestionKey({
  placeId,
  name,
  lat,
  lng,
}: Suggestion): string {
  return placeId ?? `${name}@${lat},${lng}`;
}

export function addRecentSearch(
  recentSearches: Suggestion[],
  suggestion: Suggestion,
): Suggestion[] {
  const key = getSuggestionKey(suggestion);
  const others = recentSearches.filter(item => getSuggestionKey(item) !== key);
  return [suggestion, ...others].slice(0, MAX_RECENT_SEARCH_COUNT);
}
