import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {uploadProgressAtom} from '@/features/reviewQueue/queue';

interface SubmitButtonProps {
  isEdit: boolean;
  isSending: boolean;
  onPress: () => void;
}

export function SubmitButton({isEdit, isSending, onPress}: SubmitButtonProps) {
  const {t} = useTranslation('review');
  const upload = useAtomValue(uploadProgressAtom);
  const title =
    isSending && upload
      ? t('photos.progress', {percent: Math.round(upload.fraction * 100)})
      : t(isEdit ? 'saveChanges' : 'post');
  return <Button title={title} isLoading={isSending} onPress={onPress} />;
}
