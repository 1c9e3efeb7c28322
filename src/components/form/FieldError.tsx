import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {View} from 'react-native';

import {useAnnouncement} from '@/hooks/useAnnouncement';

import {Icon} from '../Icon';
import {Text} from '../Text';

export function FieldError({message}: {message: string | undefined}) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View className="flex-row items-center gap-2">
      <Icon glyph={CircleAlert} size={18} color="negative" />
      <Text size="label" color="negative" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
