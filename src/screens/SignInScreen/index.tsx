import {useIsFocused} from '@react-navigation/native';
import {useAtomValue, useSetAtom} from 'jotai';
import UserRound from 'lucide-react-native/icons/user-round';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {memberAtom} from '@/atoms/session';
import {Screen} from '@/components/Screen';
import {DisplayNameForm} from '@/features/signIn/DisplayNameForm';
import {
  pendingSignInAtom,
  resumeSignInAtom,
} from '@/features/signIn/pendingSignIn';
import type {ScreenProps} from '@/navigation/types';

import {StepIntro} from './components/StepIntro';
import {CodeStep} from './sections/CodeStep';
import {EmailStep} from './sections/EmailStep';

export function SignInScreen({navigation, route}: ScreenProps<'SignIn'>) {
  const {reviewPlaceId, isSessionExpired = false} = route.params ?? {};
  const {t} = useTranslation('signIn');
  const member = useAtomValue(memberAtom);
  const pending = useAtomValue(pendingSignInAtom);
  const setPending = useSetAtom(pendingSignInAtom);
  const resumeSignIn = useSetAtom(resumeSignInAtom);
  const [previousEmail, setPreviousEmail] = useState('');
  const isFocused = useIsFocused();
  const isComplete = Boolean(member?.displayName);

  useEffect(() => {
    resumeSignIn();
  }, [resumeSignIn]);

  useEffect(() => {
    if (!isComplete || !isFocused) {
      return;
    }
    if (reviewPlaceId) {
      navigation.replace('ReviewForm', {placeId: reviewPlaceId});
    } else {
      navigation.goBack();
    }
  }, [navigation, isComplete, isFocused, reviewPlaceId]);

  const startCodeStep = (email: string) =>
    setPending({email, requestedAt: Date.now(), reviewPlaceId});

  if (isComplete) {
    return <Screen />;
  }
  if (member) {
    return (
      <Screen>
        <DisplayNameForm currentName={null}>
          <StepIntro
            icon={UserRound}
            title={t('name.title')}
            message={t('name.message')}
          />
        </DisplayNameForm>
      </Screen>
    );
  }
  if (pending) {
    const changeEmail = () => {
      setPreviousEmail(pending.email);
      setPending(null);
    };
    return (
      <Screen onBack={changeEmail}>
        <CodeStep
          email={pending.email}
          onResend={() => startCodeStep(pending.email)}
          onBack={changeEmail}
        />
      </Screen>
    );
  }
  const optionalPurpose = reviewPlaceId ? 'review' : 'general';
  return (
    <Screen>
      <EmailStep
        purpose={isSessionExpired ? 'expired' : optionalPurpose}
        initialEmail={previousEmail}
        onCodeSent={startCodeStep}
      />
    </Screen>
  );
}
