import {useTranslation} from 'react-i18next';

import {ConfirmationSheet} from '@/components/ConfirmationSheet';

interface DiscardSheetProps {
  onConfirm: () => void;
  onCancel: () => void;
}

export function DiscardSheet(props: DiscardSheetProps) {
  const {t} = useTranslation('review');
  return (
    <ConfirmationSheet
      isDestructive
      title={t('discard.title')}
      message={t('discard.message')}
      confirmTitle={t('discard.confirm')}
      {...props}
    />
  );
}
