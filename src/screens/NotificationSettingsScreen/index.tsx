import {useAtomValue} from 'jotai';
import Bell from 'lucide-react-native/icons/bell';
import {useTranslation} from 'react-i18next';

import {memberIdAtom} from '@/atoms/session';
import {Screen} from '@/components/Screen';
import {ScreenScrollView} from '@/components/ScreenScrollView';
import {SignInPrompt} from '@/components/SignInPrompt';

import {PreferencesSection} from './sections/PreferencesSection';

export function NotificationSettingsScreen() {
  const {t} = useTranslation('notifications');
  const memberId = useAtomValue(memberIdAtom);
  return (
    <Screen title={t('settings.title')}>
      <ScreenScrollView>
        {memberId === null ? (
          <SignInPrompt icon={Bell} message={t('settings.signedOut')} />
        ) : (
          <PreferencesSection />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
