import {useAtomValue} from 'jotai';
import Pencil from 'lucide-react-native/icons/pencil';
import {useTranslation} from 'react-i18next';

import {memberIdAtom} from '@/atoms/session';
import {Screen} from '@/components/Screen';
import {ScreenScrollView} from '@/components/ScreenScrollView';
import {SignInPrompt} from '@/components/SignInPrompt';

import {PlacesToReviewList} from './sections/PlacesToReviewList';

export function PlacesToReviewScreen() {
  const {t} = useTranslation('saved', {keyPrefix: 'toReview'});
  const memberId = useAtomValue(memberIdAtom);
  return (
    <Screen title={t('title')}>
      {memberId === null ? (
        <ScreenScrollView>
          <SignInPrompt icon={Pencil} message={t('signedOut')} />
        </ScreenScrollView>
      ) : (
        <PlacesToReviewList />
      )}
    </Screen>
  );
}
