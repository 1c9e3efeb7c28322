import clsx from 'clsx';
import {View} from 'react-native';

import {Text} from './Text';

interface AvatarProps {
  name: string;
  isLarge?: boolean;
}

export function Avatar({name, isLarge = false}: AvatarProps) {
  const [initial = ''] = name;
  return (
    <View
      aria-hidden
      className={clsx(
        'items-center justify-center rounded-full bg-primary-soft',
        isLarge ? 'min-h-16 min-w-16' : 'min-h-11 min-w-11',
      )}>
      <Text size={isLarge ? 'title' : 'body'} weight="bold" color="primary">
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}
