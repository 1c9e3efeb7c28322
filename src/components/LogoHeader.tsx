import {View} from 'react-native';

import {Heading} from './Heading';
import {Logo} from './Logo';
import {Text} from './Text';

interface LogoHeaderProps {
  title: string;
  message: string;
}

export function LogoHeader({title, message}: LogoHeaderProps) {
  return (
    <View className="flex-row items-center gap-3.5">
      <Logo size={64} />
      <View className="flex-1">
        <Heading size="heading">{title}</Heading>
        <Text size="label" color="text-secondary">
          {message}
        </Text>
      </View>
    </View>
  );
}
