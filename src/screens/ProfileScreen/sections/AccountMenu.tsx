import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {MenuRow} from '@/components/MenuRow';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import {SignOutSheet} from '../modals/SignOutSheet';

export function AccountMenu() {
  const {t} = useTranslation('profile');
  const navigation = useAppNavigation();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  return (
    <View className="py-1">
      <MenuRow
        icon={LogOut}
        title={t('signOut.action')}
        onPress={() => setIsConfirmingSignOut(true)}
      />
      <MenuRow
        isDestructive
        icon={Trash}
        title={t('deleteAccount.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
      {isConfirmingSignOut && (
        <SignOutSheet onCancel={() => setIsConfirmingSignOut(false)} />
      )}
    </View>
  );
}
