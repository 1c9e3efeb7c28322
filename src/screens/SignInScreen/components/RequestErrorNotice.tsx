import {useTranslation} from 'react-i18next';

import {parseRequestFailure} from '@/api/errors';
import {ErrorNotice} from '@/components/ErrorNotice';
import {useErrorMessage} from '@/hooks/useErrorMessage';

/** Renders nothing for a 422, which the field itself shows. */
export function RequestErrorNotice({error}: {error: Error | null}) {
  const {t} = useTranslation('signIn');
  const getErrorMessage = useErrorMessage();
  const {status, code} = parseRequestFailure(error);
  if (error === null || status === 422) {
    return null;
  }
  return (
    <ErrorNotice
      message={
        code === 'mail_unavailable'
          ? t('email.mailUnavailable')
          : getErrorMessage(error)
      }
    />
  );
}
