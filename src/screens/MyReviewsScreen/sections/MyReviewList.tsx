import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {EmptyState} from '@/components/EmptyState';
import {IconButton} from '@/components/IconButton';
import {PagedList} from '@/components/PagedList';
import {LoadFailedNotice} from '@/features/myReviews/LoadFailedNotice';
import {MyReviewRow} from '@/features/myReviews/MyReviewRow';
import {
  type MyReviewItem,
  useMyReviewItems,
} from '@/features/myReviews/useMyReviewItems';
import {usePlaceText} from '@/features/places/usePlaceText';
import {ExploreMapButton} from '@/features/storedPlaces/ExploreMapButton';
import {useAppNavigation} from '@/navigation/useAppNavigation';

export function MyReviewList() {
  const {t} = useTranslation('myReviews');
  const {items, query} = useMyReviewItems();
  return (
    <>
      {/* Queued reviews fill the list, so it shows no error state of its own. */}
      {query.isLoadingError && items.length > 0 && (
        <LoadFailedNotice onRetry={() => query.refetch()} />
      )}
      <PagedList
        query={query}
        items={items.map(review => ({id: review.place.id, review}))}
        renderItem={({item}) => <ListRow item={item.review} />}
        errorTitle={t('loadFailed')}
        emptyState={
          <EmptyState
            icon={MessageSquarePlus}
            title={t('empty.title')}
            message={t('empty.message')}>
            <ExploreMapButton />
          </EmptyState>
        }
      />
    </>
  );
}

function ListRow({item}: {item: MyReviewItem}) {
  const {t} = useTranslation('myReviews');
  const {getPlaceName} = usePlaceText();
  const navigation = useAppNavigation();
  const placeId = item.place.id;
  return (
    <View className="flex-row items-start pl-gutter">
      <IconButton
        icon={MapPin}
        color="primary"
        label={t('showPlace', {name: getPlaceName(item.place)})}
        onPress={() =>
          navigation.popTo('Map', {target: {type: 'place', placeId}})
        }
        className="mt-2.5 bg-primary-soft"
      />
      <MyReviewRow hasExcerpt item={item} className="flex-1 pl-3 pr-gutter" />
    </View>
  );
}
