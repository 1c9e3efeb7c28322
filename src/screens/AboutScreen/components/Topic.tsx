import {View} from 'react-native';

import {Icon, type IconGlyph} from '@/components/Icon';
import {Text} from '@/components/Text';

interface TopicProps {
  icon: IconGlyph;
  title: string;
  text: string;
}

export function Topic({icon, title, text}: TopicProps) {
  return (
    <View className="flex-row items-start gap-3.5">
      <Icon glyph={icon} color="primary" />
      <View className="flex-1 gap-0.5">
        <Text weight="semibold">{title}</Text>
        <Text selectable size="label" color="text-secondary">
          {text}
        </Text>
      </View>
    </View>
  );
}
