import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useTranslation} from 'react-i18next';

import {ErrorNotice} from '@/components/ErrorNotice';
import {Notice} from '@/components/Notice';
import {useIsOnline} from '@/hooks/useIsOnline';

const NOTICE_CLASS = 'mx-gutter mb-2';

/** Says why the posted reviews are missing. Offline it has no Retry, since reconnecting reloads them. */
export function LoadFailedNotice({onRetry}: {onRetry: () => void}) {
  const {t} = useTranslation('myReviews');
  return useIsOnline() ? (
    <ErrorNotice
      message={t('loadFailed')}
      onRetry={onRetry}
      className={NOTICE_CLASS}
    />
  ) : (
    <Notice
      tone="warning"
      icon={CloudOff}
      message={t('offline')}
      className={NOTICE_CLASS}
    />
  );
}
