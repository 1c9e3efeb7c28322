import {useAtomValue} from 'jotai';
import UserRound from 'lucide-react-native/icons/user-round';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {memberAtom} from '@/atoms/session';
import {Screen} from '@/components/Screen';
import {SignInPrompt} from '@/components/SignInPrompt';
import {Text} from '@/components/Text';
import {LeaveSheet} from '@/features/leaveGuard/LeaveSheet';
import {useLeaveGuard} from '@/features/leaveGuard/useLeaveGuard';
import {DisplayNameForm} from '@/features/signIn/DisplayNameForm';
import {useToast} from '@/hooks/useToast';

export function DisplayNameScreen() {
  const {t} = useTranslation('signIn');
  const showToast = useToast();
  const member = useAtomValue(memberAtom);
  // The form stays mounted after a 401, so that the typed name is there after Sign-in.
  const [author, setAuthor] = useState(member);
  if (member && member.id !== author?.id) {
    setAuthor(member);
  }
  const [isChanged, setIsChanged] = useState(false);
  const {isAsking, leave, stay} = useLeaveGuard(isChanged && member !== null);

  const finishEditing = () => {
    showToast(t('name.saved'));
    leave();
  };

  return (
    <Screen title={t('name.screenTitle')}>
      {!member && (
        <SignInPrompt icon={UserRound} message={t('name.signedOut')} />
      )}
      {author && (
        <View className={member ? 'flex-1' : 'hidden'}>
          <DisplayNameForm
            key={author.id}
            currentName={author.displayName}
            onChange={name =>
              setIsChanged(name.trim() !== (author.displayName ?? ''))
            }
            onSave={finishEditing}>
            <Text color="text-secondary">{t('name.message')}</Text>
          </DisplayNameForm>
        </View>
      )}
      {isAsking && <LeaveSheet onConfirm={leave} onCancel={stay} />}
    </Screen>
  );
}
