import Undo2 from 'lucide-react-native/icons/undo-2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {DiscardSheet} from '@/features/reviewQueue/DiscardSheet';

interface DiscardButtonProps {
  isEdit: boolean;
  onDiscard: () => void;
}

/** Discards a queue entry. After an edit, the posted review stays. */
export function DiscardButton({isEdit, onDiscard}: DiscardButtonProps) {
  const {t} = useTranslation('review');
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="destructiveText"
        icon={Undo2}
        title={t(isEdit ? 'discard.editAction' : 'discard.action')}
        className="mx-gutter"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DiscardSheet
          isEdit={isEdit}
          onConfirm={onDiscard}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
