import Search from 'lucide-react-native/icons/search';
import User from 'lucide-react-native/icons/user';
import {useTranslation} from 'react-i18next';
import {View, useWindowDimensions} from 'react-native';

import {Icon} from '@/components/Icon';
import {IconButton} from '@/components/IconButton';
import {Text} from '@/components/Text';
import {TouchTarget} from '@/components/TouchTarget';
import {useAppNavigation} from '@/navigation/useAppNavigation';
import {SHADOWS} from '@/theme/tokens';

import {useFocusRef} from '../hooks/useFocusRef';

/** A narrower window would cut the placeholder off. */
const MIN_WIDTH_FOR_BODY_TEXT = 360;

export function SearchBar({shouldTakeFocus}: {shouldTakeFocus: boolean}) {
  const {t} = useTranslation(['map', 'search']);
  const navigation = useAppNavigation();
  const {width} = useWindowDimensions();
  const buttonRef = useFocusRef(shouldTakeFocus);
  return (
    <View className="flex-row items-center gap-2 px-4 pb-2 pt-2">
      <TouchTarget
        ref={buttonRef}
        label={t('search:placeholder')}
        onPress={() => navigation.navigate('Search')}
        className="flex-1 flex-row items-center gap-2 rounded-field bg-surface py-3.5 pl-3.5 pr-2"
        style={SHADOWS.floating}>
        <Icon glyph={Search} size={20} color="text-secondary" />
        <Text
          size={width < MIN_WIDTH_FOR_BODY_TEXT ? 'label' : 'body'}
          color="text-secondary"
          numberOfLines={1}
          className="flex-1">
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
