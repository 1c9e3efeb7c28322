import {useAtomValue} from 'jotai';
import Bell from 'lucide-react-native/icons/bell';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Info from 'lucide-react-native/icons/info';
import Navigation from 'lucide-react-native/icons/navigation';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {MenuRow} from '@/components/MenuRow';
import {NavigationAppSheet} from '@/features/directions/NavigationAppSheet';
import {usePreferredNavigationApp} from '@/features/directions/preferredApp';
import {hiddenAuthorsAtom} from '@/features/hiddenAuthors/hiddenAuthors';
import {useAppNavigation} from '@/navigation/useAppNavigation';

export function SettingsMenu({isMember}: {isMember: boolean}) {
  const {t} = useTranslation(['profile', 'notifications', 'card']);
  const navigation = useAppNavigation();
  const preferredApp = usePreferredNavigationApp();
  const hiddenAuthors = useAtomValue(hiddenAuthorsAtom);
  const [isChoosingApp, setIsChoosingApp] = useState(false);
  return (
    <View className="py-1">
      {isMember && (
        <MenuRow
          icon={Bell}
          title={t('notifications:settings.title')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      )}
      <MenuRow
        icon={Navigation}
        title={t('navigationApp')}
        value={preferredApp?.name ?? t('navigationAppNotSet')}
        onPress={() => setIsChoosingApp(true)}
      />
      {hiddenAuthors.length > 0 && (
        <MenuRow
          icon={EyeOff}
          title={t('card:hiddenAuthors.title')}
          value={String(hiddenAuthors.length)}
          onPress={() => navigation.navigate('HiddenAuthors')}
        />
      )}
      <MenuRow
        icon={Info}
        title={t('about.title')}
        onPress={() => navigation.navigate('About')}
      />
      {isChoosingApp && (
        <NavigationAppSheet onClose={() => setIsChoosingApp(false)} />
      )}
    </View>
  );
}
