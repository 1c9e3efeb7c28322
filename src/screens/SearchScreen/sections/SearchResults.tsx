import {useAtomValue} from 'jotai';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import {useTranslation} from 'react-i18next';

import {useSuggestionsQuery} from '@/api/search';
import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {ErrorState} from '@/components/ErrorState';
import {SkeletonRows} from '@/components/Skeleton';
import {cameraAtom} from '@/features/map/viewport';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import {SuggestionList} from '../components/SuggestionList';

interface SearchResultsProps {
  text: string;
  /** The last text that the user paused on, or null when it was too short to search for. */
  debouncedText: string | null;
  onClear: () => void;
}

export function SearchResults({
  text,
  debouncedText,
  onClear,
}: SearchResultsProps) {
  const {t} = useTranslation('search');
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const {center} = useAtomValue(cameraAtom);
  const query = useSuggestionsQuery(debouncedText, center);
  const suggestions = query.data ?? [];
  const isCurrent = text === debouncedText && !query.isFetching;
  const hasCurrentResults = isOnline && isCurrent && suggestions.length > 0;
  useAnnouncement(
    hasCurrentResults
      ? t('resultCount', {count: suggestions.length})
      : undefined,
  );

  if (!isOnline) {
    return (
      <EmptyState
        icon={CloudOff}
        title={t('offline.title')}
        message={t('offline.message')}>
        <Button
          variant="secondary"
          title={t('offline.action')}
          onPress={() => navigation.navigate('SavedPlaces')}
        />
      </EmptyState>
    );
  }
  if (suggestions.length > 0) {
    return <SuggestionList suggestions={suggestions} query={text} />;
  }
  if (!isCurrent) {
    return <SkeletonRows />;
  }
  if (query.isError) {
    return <ErrorState title={t('failed')} onRetry={() => query.refetch()} />;
  }
  return (
    <EmptyState
      icon={SearchX}
      title={t('noResults.title')}
      message={t('noResults.message')}>
      <Button
        variant="secondary"
        title={t('noResults.action')}
        onPress={onClear}
      />
    </EmptyState>
  );
}
