import Bell from 'lucide-react-native/icons/bell';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRound from 'lucide-react-native/icons/user-round';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Heading} from '@/components/Heading';
import {Icon} from '@/components/Icon';
import {Notice} from '@/components/Notice';
import {Text} from '@/components/Text';

const DELETED_ITEMS = [
  {name: 'reviews', icon: MessageSquareText},
  {name: 'profile', icon: UserRound},
  {name: 'notifications', icon: Bell},
] as const;

export function Consequences() {
  const {t} = useTranslation('profile');
  return (
    <View className="gap-4">
      <View className="gap-1">
        <Heading size="title">{t('deleteAccount.heading')}</Heading>
        <Text color="text-secondary">{t('deleteAccount.introduction')}</Text>
      </View>
      {DELETED_ITEMS.map(({name, icon}) => (
        <View key={name} className="flex-row items-center gap-3">
          <View className="h-10 w-10 items-center justify-center rounded-full bg-negative-soft">
            <Icon glyph={icon} size={20} color="negative" />
          </View>
          <Text className="flex-1">{t(`deleteAccount.items.${name}`)}</Text>
        </View>
      ))}
      <Notice
        tone="neutral"
        icon={Smartphone}
        message={t('deleteAccount.kept')}
      />
    </View>
  );
}
