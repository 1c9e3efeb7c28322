import {useExpiredSessionCleanup} from '@/features/account/useExpiredSessionCleanup';
import {useMemberRefresh} from '@/features/account/useMemberRefresh';
import {useTokenRevocation} from '@/features/account/useTokenRevocation';
import {useNavigationAppSync} from '@/features/directions/useNavigationAppSync';
import {useLivePlaceUpdates} from '@/features/liveUpdates/useLivePlaceUpdates';
import {useLocationTracking} from '@/features/location/useLocationTracking';
import {useNotificationSync} from '@/features/notifications/useNotificationSync';
import {useReviewQueueSync} from '@/features/reviewQueue/useReviewQueueSync';

/** Work that continues on every screen. It renders nothing, so its updates re-render nothing else. */
export function BackgroundTasks() {
  useLocationTracking();
  useMemberRefresh();
  useTokenRevocation();
  useExpiredSessionCleanup();
  useReviewQueueSync();
  useNotificationSync();
  useLivePlaceUpdates();
  useNavigationAppSync();
  return null;
}
