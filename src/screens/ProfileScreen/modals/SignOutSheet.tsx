import {useTranslation} from 'react-i18next';

import {ConfirmationSheet} from '@/components/ConfirmationSheet';
import {useSignOut} from '@/features/account/useSignOut';
import {useQueuedReviews} from '@/features/reviewQueue/queue';

export function SignOutSheet({onCancel}: {onCancel: () => void}) {
  const {t} = useTranslation('profile');
  const signOut = useSignOut();
  // An entry with refused photos is only a notice: its review is posted.
  const entries = useQueuedReviews().filter(
    ({state}) => state.type !== 'photosRefused',
  );
  const editCount = entries.filter(({isPosted}) => isPosted).length;
  const newReviewCount = entries.length - editCount;
  const hasQueuedReviews = entries.length > 0;
  const warning = [
    newReviewCount > 0 && t('signOut.queued', {count: newReviewCount}),
    editCount > 0 && t('signOut.queuedEdits', {count: editCount}),
  ]
    .filter(Boolean)
    .join(' ');
  return (
    <ConfirmationSheet
      isDestructive={hasQueuedReviews}
      title={t('signOut.title')}
      message={hasQueuedReviews ? warning : t('signOut.message')}
      confirmTitle={t(hasQueuedReviews ? 'signOut.discard' : 'signOut.action')}
      onConfirm={signOut}
      onCancel={onCancel}
    />
  );
}
