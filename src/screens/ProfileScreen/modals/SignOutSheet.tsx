import {useTranslation} from 'react-i18next';

import {ConfirmationSheet} from '@/components/ConfirmationSheet';
import {useSignOut} from '@/features/account/useSignOut';
import {useQueuedReviews} from '@/features/reviewQueue/queue';

export function SignOutSheet({onCancel}: {onCancel: () => void}) {
  const {t} = useTranslation('profile');
  const signOut = useSignOut();
  // An entry with refused photos is only a notice: its review is posted.
  const count = useQueuedReviews().filter(
    ({state}) => state.type !== 'photosRefused',
  ).length;
  const hasQueuedReviews = count > 0;
  return (
    <ConfirmationSheet
      isDestructive={hasQueuedReviews}
      title={t('signOut.title')}
      message={
        hasQueuedReviews ? t('signOut.queued', {count}) : t('signOut.message')
      }
      confirmTitle={t(hasQueuedReviews ? 'signOut.discard' : 'signOut.action')}
      onConfirm={signOut}
      onCancel={onCancel}
    />
  );
}
