import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {View} from 'react-native';

import {Icon, type IconGlyph} from './Icon';
import {Tag} from './Tag';
import {Text} from './Text';
import {TouchTarget} from './TouchTarget';

interface MenuRowProps {
  icon: IconGlyph;
  title: string;
  /** The current setting, such as "Power wheelchair". */
  value?: string;
  /** Something that needs attention, such as "2 new". */
  highlight?: string;
  isDestructive?: boolean;
  onPress: () => void;
}

export function MenuRow({
  icon,
  title,
  value,
  highlight,
  isDestructive = false,
  onPress,
}: MenuRowProps) {
  const color = isDestructive ? 'negative' : 'text';
  return (
    <TouchTarget
      label={[title, value, highlight].filter(Boolean).join(', ')}
      onPress={onPress}
      className="flex-row items-center gap-3.5 px-gutter py-4 active:bg-surface-muted">
      <Icon glyph={icon} color={color} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text weight="medium" color={color} className="shrink">
          {title}
        </Text>
        {value && (
          <Text size="label" color="text-secondary" className="shrink">
            {value}
          </Text>
        )}
        {highlight && <Tag tone="primary" text={highlight} />}
      </View>
      <Icon glyph={ChevronRight} size={20} color="text-secondary" />
    </TouchTarget>
  );
}
