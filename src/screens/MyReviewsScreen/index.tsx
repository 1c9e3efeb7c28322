import {useAtomValue} from 'jotai';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import {useTranslation} from 'react-i18next';

import {memberIdAtom} from '@/atoms/session';
import {Screen} from '@/components/Screen';
import {SignInPrompt} from '@/components/SignInPrompt';

import {MyReviewList} from './sections/MyReviewList';

export function MyReviewsScreen() {
  const {t} = useTranslation('myReviews');
  const isSignedIn = useAtomValue(memberIdAtom) !== null;
  return (
    <Screen title={t('title')}>
      {isSignedIn ? (
        <MyReviewList />
      ) : (
        <SignInPrompt icon={MessageSquareText} message={t('signedOut')} />
      )}
    </Screen>
  );
}
