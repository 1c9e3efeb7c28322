import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useAdapters} from '@/atoms/adapters';

interface ExternalActions {
  openUrl: (url: string) => Promise<void>;
  shareText: (title: string, message: string) => Promise<void>;
  /** Why the last action failed. */
  error: string | undefined;
}

/** Hands something to another app. */
export function useExternalActions(): ExternalActions {
  const {t} = useTranslation('card');
  const {linking, shareSheet} = useAdapters();
  const [error, setError] = useState<string>();
  const runAction = (action: Promise<void>, failureMessage: string) => {
    setError(undefined);
    return action.catch(() => setError(failureMessage));
  };
  return {
    openUrl: url => runAction(linking.openUrl(url), t('openFailed')),
    shareText: (title, message) =>
      runAction(shareSheet.shareText({title, message}), t('share.failed')),
    error,
  };
}
