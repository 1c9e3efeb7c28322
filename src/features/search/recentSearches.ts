import {z} from 'zod/mini';

import {
  Category,
  Subcategory,
  type Suggestion,
  SuggestionType,
} from '@/api/generated/model';
import {createPersistedAtom} from '@/atoms/persistedAtom';

export const MAX_RECENT_SEARCH_COUNT = 8;

/** The suggestions that the user chose, newest first. */
export const recentSearchesAtom = createPersistedAtom<Suggestion[]>({
  key: 'recentSearches',
  version: 1,
  schema: z.array(
    z.object({
      type: z.enum(SuggestionType),
      name: z.nullable(z.string()),
      secondaryText: z.string(),
      lat: z.number(),
      lng: z.number(),
      placeId: z.nullable(z.string()),
      category: z.nullable(z.enum(Category)),
      subcategory: z.nullable(z.enum(Subcategory)),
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
