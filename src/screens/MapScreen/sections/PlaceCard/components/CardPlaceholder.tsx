import type {UseQueryResult} from '@tanstack/react-query';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {Place} from '@/api/generated/model';
import {mayHaveClosed} from '@/api/places';
import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {ErrorState} from '@/components/ErrorState';
import {Skeleton, SkeletonBlock} from '@/components/Skeleton';
import {useAppNavigation} from '@/navigation/useAppNavigation';

/** The card of a place that nothing is known about yet, as after a link or a search. */
export function CardPlaceholder({query}: {query: UseQueryResult<Place>}) {
  const insets = useSafeAreaInsets();
  return (
    <View style={{paddingBottom: insets.bottom}}>
      <PlaceholderContent query={query} />
    </View>
  );
}

function PlaceholderContent({query}: {query: UseQueryResult<Place>}) {
  const {t} = useTranslation('card');
  const navigation = useAppNavigation();
  if (!query.isError) {
    return (
      <Skeleton className="gap-3 px-gutter pb-3">
        <SkeletonBlock className="h-6 w-3/5 rounded-tag" />
        <SkeletonBlock className="h-4 w-4/5 rounded-tag" />
        <SkeletonBlock className="h-16 rounded-card" />
        <SkeletonBlock className="h-7 w-11/12 rounded-tag" />
        <SkeletonBlock className="h-7 w-2/3 rounded-tag" />
        <SkeletonBlock className="h-12 rounded-button" />
      </Skeleton>
    );
  }
  if (mayHaveClosed(query)) {
    return (
      <EmptyState
        icon={MapPinOff}
        title={t('notFound.title')}
        message={t('notFound.message')}>
        <Button
          variant="secondary"
          title={t('notFound.action')}
          onPress={() => navigation.navigate('Search')}
        />
      </EmptyState>
    );
  }
  return <ErrorState title={t('loadFailed')} onRetry={() => query.refetch()} />;
}
