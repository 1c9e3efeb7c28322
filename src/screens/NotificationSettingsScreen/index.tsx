import Bell from 'lucide-react-native/icons/bell';
import {useTranslation} from 'react-i18next';

import {MemberScreen} from '@/components/MemberScreen';

import {PreferencesSection} from './sections/PreferencesSection';

export function NotificationSettingsScreen() {
  const {t} = useTranslation('notifications');
  return (
    <MemberScreen
      title={t('settings.title')}
      signedOutIcon={Bell}
      signedOutMessage={t('settings.signedOut')}>
      <PreferencesSection />
    </MemberScreen>
  );
}
