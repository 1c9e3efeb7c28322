import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {LogoHeader} from '@/components/LogoHeader';
import {useAppNavigation} from '@/navigation/useAppNavigation';

export function VisitorHeader() {
  const {t} = useTranslation(['profile', 'common']);
  const navigation = useAppNavigation();
  return (
    <View className="gap-4 px-gutter pb-5 pt-1">
      <LogoHeader title={t('visitor.title')} message={t('visitor.message')} />
      <Button
        title={t('common:signIn')}
        onPress={() => navigation.navigate('SignIn')}
      />
    </View>
  );
}
