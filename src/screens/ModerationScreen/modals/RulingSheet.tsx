import {useTranslation} from 'react-i18next';

import {parseRequestFailure} from '@/api/errors';
import {type Ruling, useRulingMutation} from '@/api/moderation';
import {ConfirmationSheet} from '@/components/ConfirmationSheet';
import {useErrorMessage} from '@/hooks/useErrorMessage';
import {useToast} from '@/hooks/useToast';

interface RulingSheetProps {
  ruling: Ruling;
  onClose: () => void;
}

export function RulingSheet({ruling, onClose}: RulingSheetProps) {
  const {t} = useTranslation('moderation');
  const getErrorMessage = useErrorMessage();
  const showToast = useToast();
  const mutation = useRulingMutation();
  const {action} = ruling;

  const sendRuling = () =>
    mutation.mutate(ruling, {
      onSuccess: () => {
        showToast(t(`${action}.done`));
        onClose();
      },
    });

  const describeError = (error: Error) => {
    const {code} = parseRequestFailure(error);
    return code === 'report_resolved' || code === 'not_found'
      ? t('alreadyResolved')
      : getErrorMessage(error);
  };

  return (
    <ConfirmationSheet
      isDestructive={action === 'remove'}
      title={t(`${action}.title`)}
      message={t(`${action}.message`)}
      confirmTitle={t(`${action}.confirm`)}
      isLoading={mutation.isPending}
      error={mutation.error ? describeError(mutation.error) : undefined}
      onConfirm={sendRuling}
      onCancel={onClose}
    />
  );
}
