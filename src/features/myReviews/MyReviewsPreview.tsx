import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {Heading} from '@/components/Heading';
import {Notice} from '@/components/Notice';
import {SkeletonRows} from '@/components/Skeleton';
import {Text} from '@/components/Text';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import {LoadFailedNotice} from './LoadFailedNotice';
import {MyReviewRow} from './MyReviewRow';
import {useMyReviewItems} from './useMyReviewItems';

const PREVIEW_ROW_COUNT = 3;

/** The Profile's section, for a member. It brings its own gutter. */
export function MyReviewsPreview() {
  const {t} = useTranslation('myReviews');
  const navigation = useAppNavigation();
  const {items, totalCount, query} = useMyReviewItems();
  const hasItems = items.length > 0;
  return (
    <View className="py-2">
      <View className="min-h-target flex-row flex-wrap content-center items-center justify-between pl-gutter pr-2">
        <Heading className="shrink">
          {t('title')}{' '}
          {hasItems && (
            <Text size="subheading" color="text-secondary">
              {totalCount}
            </Text>
          )}
        </Heading>
        {hasItems && (
          <Button
            isCompact
            variant="text"
            title={t('seeAll')}
            label={t('seeAllLabel')}
            className="ml-auto"
            onPress={() => navigation.navigate('MyReviews')}
          />
        )}
      </View>
      {items.slice(0, PREVIEW_ROW_COUNT).map(item => (
        <MyReviewRow key={item.place.id} item={item} className="px-gutter" />
      ))}
      {query.isPending && !hasItems && <SkeletonRows rowCount={2} />}
      {query.isLoadingError && (
        <LoadFailedNotice onRetry={() => query.refetch()} />
      )}
      {query.data && !hasItems && (
        <Notice
          tone="neutral"
          icon={MessageSquarePlus}
          title={t('empty.title')}
          message={t('empty.message')}
          className="mx-gutter mb-2"
        />
      )}
    </View>
  );
}
