import History from 'lucide-react-native/icons/history';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {useTranslation} from 'react-i18next';

import {Notice} from '@/components/Notice';
import type {QueuedReview} from '@/features/reviewQueue/schemas';
import {useQueueStatus} from '@/features/reviewQueue/useQueueStatus';

const NOTICE_CLASS = 'mx-gutter mb-3';

interface NoticesSectionProps {
  entry: QueuedReview | undefined;
  isDraftRestored: boolean;
  isListed: boolean;
}

export function NoticesSection({
  entry,
  isDraftRestored,
  isListed,
}: NoticesSectionProps) {
  const {t} = useTranslation(['review', 'place']);
  const getQueueStatus = useQueueStatus();
  return (
    <>
      {entry && (
        <Notice
          isAnnounced
          className={NOTICE_CLASS}
          {...getQueueStatus(entry)}
        />
      )}
      {isDraftRestored && (
        <Notice
          tone="primary"
          icon={History}
          message={t('draftRestored')}
          className={NOTICE_CLASS}
        />
      )}
      {!isListed && (
        <Notice
          tone="neutral"
          icon={MapPinOff}
          message={t('place:mayHaveClosed')}
          className={NOTICE_CLASS}
        />
      )}
    </>
  );
}
