import Trash2 from 'lucide-react-native/icons/trash-2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {parseRequestFailure} from '@/api/errors';
import type {Review} from '@/api/generated/model';
import {useDeleteReviewMutation} from '@/api/reviews';
import {Button} from '@/components/Button';
import {ConfirmationSheet} from '@/components/ConfirmationSheet';
import {useErrorMessage} from '@/hooks/useErrorMessage';
import {useToast} from '@/hooks/useToast';

interface DeleteButtonProps {
  review: Pick<Review, 'id' | 'placeId'>;
  onDelete: () => void;
}

export function DeleteButton({review, onDelete}: DeleteButtonProps) {
  const {t} = useTranslation('review');
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const {mutateAsync, reset, error, isPending} =
    useDeleteReviewMutation(review);
  const [isConfirming, setIsConfirming] = useState(false);

  // `mutate`'s callbacks would not run: the deletion can unmount this button.
  const deleteReview = async () => {
    try {
      await mutateAsync();
    } catch {
      // The sheet shows `error`.
      return;
    }
    setIsConfirming(false);
    showToast(t('delete.done'));
    onDelete();
  };

  const errorMessage =
    parseRequestFailure(error).code === 'review_removed'
      ? t('locked.removed.message')
      : getErrorMessage(error);

  return (
    <>
      <Button
        variant="destructiveText"
        icon={Trash2}
        title={t('delete.action')}
        className="mx-gutter"
        onPress={() => {
          reset();
          setIsConfirming(true);
        }}
      />
      {isConfirming && (
        <ConfirmationSheet
          isDestructive
          title={t('delete.title')}
          message={t('delete.message')}
          confirmTitle={t('delete.confirm')}
          isLoading={isPending}
          error={error ? errorMessage : undefined}
          onConfirm={deleteReview}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
