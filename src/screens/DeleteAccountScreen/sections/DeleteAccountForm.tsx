import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {ErrorNotice} from '@/components/ErrorNotice';
import {ScreenScrollView} from '@/components/ScreenScrollView';
import {TextField} from '@/components/form/TextField';
import {
  DELETE_CONFIRMATION_WORD,
  isDeleteConfirmation,
} from '@/features/account/deleteConfirmation';
import {useErrorMessage} from '@/hooks/useErrorMessage';

import {Consequences} from '../components/Consequences';

interface DeleteAccountFormProps {
  isDeleting: boolean;
  error: Error | null;
  onConfirm: () => void;
}

export function DeleteAccountForm({
  isDeleting,
  error,
  onConfirm,
}: DeleteAccountFormProps) {
  const {t} = useTranslation('profile');
  const getErrorMessage = useErrorMessage();
  const word = DELETE_CONFIRMATION_WORD;
  const {control, handleSubmit} = useForm({defaultValues: {confirmation: ''}});
  const {field, fieldState} = useController({
    control,
    name: 'confirmation',
    rules: {
      validate: text =>
        isDeleteConfirmation(text) || t('deleteAccount.mismatch', {word}),
    },
  });
  return (
    <ScreenScrollView
      actions={
        <>
          {error && <ErrorNotice message={getErrorMessage(error)} />}
          <Button
            variant="destructive"
            title={t('deleteAccount.confirm')}
            isLoading={isDeleting}
            onPress={() => handleSubmit(onConfirm)()}
          />
        </>
      }>
      <View className="gap-6 px-gutter pt-2">
        <Consequences />
        <TextField
          ref={field.ref}
          label={t('deleteAccount.field', {word})}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          value={field.value}
          error={fieldState.error?.message}
          onChangeText={field.onChange}
        />
      </View>
    </ScreenScrollView>
  );
}
