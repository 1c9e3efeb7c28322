import {useTranslation} from 'react-i18next';

import {parseRequestFailure} from '@/api/errors';
import {useFormatters} from '@/hooks/useFormatters';
import {useIsOnline} from '@/hooks/useIsOnline';

/** Returns `getErrorMessage`, for failures that a screen has no specific text for. */
export function useErrorMessage(): (error: unknown) => string {
  const {t} = useTranslation();
  const {formatMoment} = useFormatters();
  const isOnline = useIsOnline();
  return error => {
    const {status, code, retryAfterSeconds} = parseRequestFailure(error);
    if (status === undefined) {
      return t(isOnline ? 'errors.unreachable' : 'errors.offline');
    }
    if (code === 'account_suspended') {
      return t('errors.suspended');
    }
    if (status === 429 && retryAfterSeconds !== undefined) {
      const moment = formatMoment(Date.now() + retryAfterSeconds * 1000);
      return t('errors.rateLimited', {moment});
    }
    return t(status === 401 ? 'errors.signedOut' : 'errors.unexpected');
  };
}
