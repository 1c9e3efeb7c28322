import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Member} from '@/atoms/session';
import {Avatar} from '@/components/Avatar';
import {Chip} from '@/components/Chip';
import {Heading} from '@/components/Heading';
import {Text} from '@/components/Text';
import {useAppNavigation} from '@/navigation/useAppNavigation';

export function MemberHeader({member}: {member: Member}) {
  const {t} = useTranslation('profile');
  const navigation = useAppNavigation();
  return (
    <View className="flex-row items-center gap-3.5 px-gutter pb-5 pt-1">
      <Avatar isLarge name={member.displayName ?? member.email} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <View className="shrink">
          <Heading size="heading">{member.displayName ?? t('noName')}</Heading>
          <Text size="label" color="text-secondary">
            {member.email}
          </Text>
        </View>
        <Chip
          title={t('edit')}
          label={t('editLabel')}
          onPress={() => navigation.navigate('DisplayName')}
        />
      </View>
    </View>
  );
}
