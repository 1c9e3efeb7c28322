import Trash2 from 'lucide-react-native/icons/trash-2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {DiscardSheet} from '@/features/reviewQueue/DiscardSheet';

/** For a queued review that the server does not have. */
export function DiscardButton({onDiscard}: {onDiscard: () => void}) {
  const {t} = useTranslation('review');
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="destructiveText"
        icon={Trash2}
        title={t('discard.action')}
        className="mx-gutter"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DiscardSheet
          onConfirm={onDiscard}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
