import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Review} from '@/api/generated/model';
import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {ScreenScrollView} from '@/components/ScreenScrollView';
import {useLeaveGuard} from '@/features/leaveGuard/useLeaveGuard';
import {ReviewContent} from '@/features/reviews/ReviewContent';

import {DeleteButton} from '../components/DeleteButton';

/** A reported review can only be deleted, and a removed one only read. */
export function LockedReview({review}: {review: Review}) {
  const {t} = useTranslation(['review', 'common']);
  const {leave} = useLeaveGuard(false);
  const isReported = review.status === 'reported';
  const status = isReported ? 'reported' : 'removed';
  return (
    <ScreenScrollView>
      <View className="gap-5 px-gutter pb-5 pt-1">
        <Notice
          tone={isReported ? 'warning' : 'negative'}
          icon={isReported ? Flag : Ban}
          title={t(`locked.${status}.title`)}
          message={t(`locked.${status}.message`)}
        />
        <ReviewContent review={review} />
      </View>
      {isReported ? (
        <DeleteButton review={review} onDelete={leave} />
      ) : (
        <Button
          variant="secondary"
          title={t('common:done')}
          className="mx-gutter"
          onPress={leave}
        />
      )}
    </ScreenScrollView>
  );
}
