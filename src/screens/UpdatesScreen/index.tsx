import {useAtomValue} from 'jotai';
import Inbox from 'lucide-react-native/icons/inbox';
import {useTranslation} from 'react-i18next';

import {memberIdAtom} from '@/atoms/session';
import {Screen} from '@/components/Screen';
import {ScreenScrollView} from '@/components/ScreenScrollView';
import {SignInPrompt} from '@/components/SignInPrompt';

import {UpdateList} from './sections/UpdateList';

export function UpdatesScreen() {
  const {t} = useTranslation('notifications');
  const memberId = useAtomValue(memberIdAtom);
  return (
    <Screen title={t('updates.title')}>
      {memberId === null ? (
        <ScreenScrollView>
          <SignInPrompt icon={Inbox} message={t('updates.signedOut')} />
        </ScreenScrollView>
      ) : (
        <UpdateList />
      )}
    </Screen>
  );
}
