import clsx from 'clsx';
import {View} from 'react-native';

import {TONES, type Tone} from '@/theme/tones';

import {Icon, type IconGlyph} from './Icon';
import {Text} from './Text';

export interface TagProps {
  text: string;
  tone: Tone;
  icon?: IconGlyph;
  className?: string;
}

/** A status that cannot be pressed. */
export function Tag({text, tone, icon, className}: TagProps) {
  const {background, foreground} = TONES[tone];
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center gap-1.5 rounded-tag px-2.5 py-1',
        background,
        className,
      )}>
      {icon && <Icon glyph={icon} size={15} color={foreground} />}
      <Text size="label" weight="medium" color={foreground} className="shrink">
        {text}
      </Text>
    </View>
  );
}
