import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from './Button';
import {ErrorNotice} from './ErrorNotice';
import {ModalSheet} from './ModalSheet';
import {Text} from './Text';

interface ConfirmationSheetProps extends PropsWithChildren {
  title: string;
  /** The consequence, in one sentence. */
  message: string;
  /** A verb, such as "Delete review". */
  confirmTitle: string;
  cancelTitle?: string;
  onConfirm: () => void;
  onCancel: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: string;
}

export function ConfirmationSheet({
  title,
  message,
  confirmTitle,
  cancelTitle,
  onConfirm,
  onCancel,
  isDestructive = false,
  isLoading = false,
  error,
  children,
}: ConfirmationSheetProps) {
  const {t} = useTranslation();
  return (
    <ModalSheet
      title={title}
      onClose={onCancel}
      actions={
        <>
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            title={confirmTitle}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button
            variant="neutral"
            title={cancelTitle ?? t('cancel')}
            onPress={onCancel}
          />
        </>
      }>
      <View className="gap-4 px-gutter">
        <Text color="text-secondary">{message}</Text>
        {children}
        {error && <ErrorNotice message={error} />}
      </View>
    </ModalSheet>
  );
}
