import {useAtomValue} from 'jotai';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';

import {memberIdAtom} from '@/atoms/session';
import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {Screen} from '@/components/Screen';
import {ScreenScrollView} from '@/components/ScreenScrollView';
import {SignInPrompt} from '@/components/SignInPrompt';
import {useDeleteAccount} from '@/features/account/useDeleteAccount';
import type {ScreenProps} from '@/navigation/types';

import {DeleteAccountForm} from './sections/DeleteAccountForm';

export function DeleteAccountScreen({
  navigation,
}: ScreenProps<'DeleteAccount'>) {
  const {t} = useTranslation('profile');
  const memberId = useAtomValue(memberIdAtom);
  const deletion = useDeleteAccount();

  if (memberId !== null || deletion.isPending) {
    return (
      <Screen title={t('deleteAccount.title')}>
        <DeleteAccountForm
          isDeleting={deletion.isPending}
          error={deletion.error}
          onConfirm={() => deletion.mutate()}
        />
      </Screen>
    );
  }
  return (
    <Screen title={t('deleteAccount.title')}>
      {deletion.isSuccess ? (
        <ScreenScrollView>
          <EmptyState
            icon={CircleCheck}
            title={t('deleteAccount.doneTitle')}
            message={t('deleteAccount.doneMessage')}>
            <Button
              title={t('deleteAccount.doneAction')}
              onPress={() => navigation.popToTop()}
            />
          </EmptyState>
        </ScreenScrollView>
      ) : (
        <SignInPrompt icon={Trash} message={t('deleteAccount.signedOut')} />
      )}
    </Screen>
  );
}
