import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {ConfirmationSheet} from '@/components/ConfirmationSheet';

export function ClearNeedsButton({onClear}: {onClear: () => void}) {
  const {t} = useTranslation('needs');
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="destructiveText"
        title={t('clear.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          isDestructive
          title={t('clear.title')}
          message={t('clear.message')}
          confirmTitle={t('clear.confirm')}
          onConfirm={onClear}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
