import {useAtomValue} from 'jotai';
import UserRound from 'lucide-react-native/icons/user-round';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {memberAtom} from '@/atoms/session';
import {Screen} from '@/components/Screen';
import {SignInPrompt} from '@/components/SignInPrompt';
import {Text} from '@/components/Text';
import {DisplayNameForm} from '@/features/signIn/DisplayNameForm';
import {useToast} from '@/hooks/useToast';
import type {ScreenProps} from '@/navigation/types';

export function DisplayNameScreen({navigation}: ScreenProps<'DisplayName'>) {
  const {t} = useTranslation('signIn');
  const showToast = useToast();
  const member = useAtomValue(memberAtom);
  // The form stays mounted after a 401, so that the typed name is there after Sign-in.
  const [author, setAuthor] = useState(member);
  if (member && member.id !== author?.id) {
    setAuthor(member);
  }

  const finishEditing = () => {
    showToast(t('name.saved'));
    navigation.goBack();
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
            onSave={finishEditing}>
            <Text color="text-secondary">{t('name.message')}</Text>
          </DisplayNameForm>
        </View>
      )}
    </Screen>
  );
}
