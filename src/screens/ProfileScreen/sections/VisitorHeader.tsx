import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {Heading} from '@/components/Heading';
import {Logo} from '@/components/Logo';
import {Text} from '@/components/Text';
import {useAppNavigation} from '@/navigation/useAppNavigation';

export function VisitorHeader() {
  const {t} = useTranslation(['profile', 'common']);
  const navigation = useAppNavigation();
  return (
    <View className="gap-4 px-gutter pb-5 pt-1">
      <View className="flex-row items-center gap-3.5">
        <Logo size={64} />
        <View className="flex-1">
          <Heading size="heading">{t('visitor.title')}</Heading>
          <Text size="label" color="text-secondary">
            {t('visitor.message')}
          </Text>
        </View>
      </View>
      <Button
        title={t('common:signIn')}
        onPress={() => navigation.navigate('SignIn')}
      />
    </View>
  );
}
