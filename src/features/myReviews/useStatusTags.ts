import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {useTranslation} from 'react-i18next';

import type {TagProps} from '@/components/Tag';
import {useQueueStatus} from '@/features/reviewQueue/useQueueStatus';

import type {MyReviewItem} from './useMyReviewItems';

/** Returns no tag for a visible review of a listed place. */
export function useStatusTags(item: MyReviewItem): TagProps[] {
  const {t} = useTranslation(['myReviews', 'place']);
  const getQueueStatus = useQueueStatus();
  if ('state' in item) {
    const {tone, icon, title} = getQueueStatus(item);
    return [{tone, icon, text: title}];
  }
  const tags: TagProps[] = [];
  if (item.status === 'reported') {
    tags.push({tone: 'warning', icon: Flag, text: t('status.reported')});
  }
  if (item.status === 'removed') {
    tags.push({tone: 'negative', icon: Ban, text: t('status.removed')});
  }
  if (!item.place.isListed) {
    tags.push({
      tone: 'neutral',
      icon: MapPinOff,
      text: t('place:mayHaveClosed'),
    });
  }
  return tags;
}
