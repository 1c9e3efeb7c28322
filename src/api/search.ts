import {
  type UseQueryResult,
  keepPreviousData,
  skipToken,
  useQuery,
} from '@tanstack/react-query';

import {useIsOnline} from '@/hooks/useIsOnline';
import type {Coordinate} from '@/utils/geometry';

import {useAnonymousApi} from './ApiProvider';
import type {Suggestion} from './generated/model';
import {formatProximity} from './locationParams';

const PROXIMITY_DECIMAL_COUNT = 2;

/**
 * Sends nothing while `text` is null or the phone is offline.
 * Each text has its own key, so a late response never replaces a newer one.
 */
export function useSuggestionsQuery(
  text: string | null,
  center: Coordinate,
): UseQueryResult<Suggestion[]> {
  const api = useAnonymousApi();
  const proximity = formatProximity(center, PROXIMITY_DECIMAL_COUNT);
  return useQuery({
    queryKey: ['suggestions', text, proximity],
    enabled: useIsOnline(),
    placeholderData: text === null ? undefined : keepPreviousData,
    queryFn:
      text === null
        ? skipToken
        : async ({signal}) => {
            const params = {q: text, proximity};
            const response = await api.searchSuggestions(params, {signal});
            return response.data.suggestions;
          },
  });
}
