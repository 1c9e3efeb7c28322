import {useSetAtom} from 'jotai';

import type {Suggestion} from '@/api/generated/model';
import {
  addRecentSearch,
  recentSearchesAtom,
} from '@/features/search/recentSearches';
import type {MapTarget} from '@/navigation/types';
import {useAppNavigation} from '@/navigation/useAppNavigation';

/** Returns `openSuggestion`, which shows a suggestion on the map and remembers it. */
export function useOpenSuggestion(): (suggestion: Suggestion) => void {
  const navigation = useAppNavigation();
  const setRecentSearches = useSetAtom(recentSearchesAtom);
  return suggestion => {
    const {placeId, lat, lng} = suggestion;
    const target: MapTarget =
      placeId === null
        ? {type: 'address', coordinate: {lat, lng}}
        : {type: 'place', placeId};
    setRecentSearches(searches => addRecentSearch(searches, suggestion));
    navigation.popTo('Map', {target});
  };
}
