import {useTranslation} from 'react-i18next';

import {ConfirmationSheet} from '@/components/ConfirmationSheet';

interface DiscardSheetProps {
  isEdit: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DiscardSheet({isEdit, ...props}: DiscardSheetProps) {
  const {t} = useTranslation('review');
  return (
    <ConfirmationSheet
      isDestructive
      title={t('discard.title')}
      message={t(isEdit ? 'discard.editMessage' : 'discard.message')}
      confirmTitle={t('discard.confirm')}
      {...props}
    />
  );
}
