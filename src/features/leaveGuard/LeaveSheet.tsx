import {useTranslation} from 'react-i18next';

import {ConfirmationSheet} from '@/components/ConfirmationSheet';

interface LeaveSheetProps {
  onConfirm: () => void;
  onCancel: () => void;
}

export function LeaveSheet({onConfirm, onCancel}: LeaveSheetProps) {
  const {t} = useTranslation('review', {keyPrefix: 'leave'});
  return (
    <ConfirmationSheet
      isDestructive
      title={t('title')}
      message={t('message')}
      confirmTitle={t('confirm')}
      cancelTitle={t('cancel')}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
