import Search from 'lucide-react-native/icons/search';
import User from 'lucide-react-native/icons/user';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Icon} from '@/components/Icon';
import {IconButton} from '@/components/IconButton';
import {Text} from '@/components/Text';
import {TouchTarget} from '@/components/TouchTarget';
import {useAppNavigation} from '@/navigation/useAppNavigation';
import {SHADOWS} from '@/theme/tokens';

export function SearchBar() {
  const {t} = useTranslation(['map', 'search']);
  const navigation = useAppNavigation();
  return (
    <View className="flex-row items-center gap-2 px-4 pb-2 pt-2">
      <TouchTarget
        label={t('search:placeholder')}
        onPress={() => navigation.navigate('Search')}
        className="flex-1 flex-row items-center gap-2.5 rounded-field bg-surface px-3.5 py-3.5"
        style={SHADOWS.floating}>
        <Icon glyph={Search} size={20} color="text-secondary" />
        <Text color="text-secondary" numberOfLines={1} className="flex-1">
          {t('search:placeholder')}
        </Text>
      </TouchTarget>
      <IconButton
        variant="floating"
        icon={User}
        label={t('profile')}
        onPress={() => navigation.navigate('Profile')}
      />
    </View>
  );
}
