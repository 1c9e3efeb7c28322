import clsx from 'clsx';
import type {PropsWithChildren} from 'react';
import {View} from 'react-native';

import {useAnnouncement} from '@/hooks/useAnnouncement';
import {TONES, type Tone} from '@/theme/tones';

import {Icon, type IconGlyph} from './Icon';
import {Text} from './Text';

interface NoticeProps extends PropsWithChildren {
  tone: Tone;
  icon: IconGlyph;
  title?: string;
  message: string;
  /** For errors and results that appear after the screen has opened. */
  isAnnounced?: boolean;
  className?: string;
}

/** A tinted panel. `children` are its actions, drawn under the message. */
export function Notice({
  tone,
  icon,
  title,
  message,
  isAnnounced = false,
  className,
  children,
}: NoticeProps) {
  const {background, foreground} = TONES[tone];
  const spokenText = title ? `${title}. ${message}` : message;
  useAnnouncement(isAnnounced ? spokenText : undefined);
  return (
    <View className={clsx('rounded-card px-3', background, className)}>
      <View className="flex-row items-center gap-2.5 py-2.5">
        <Icon glyph={icon} size={title ? 24 : 18} color={foreground} />
        <View className="flex-1">
          {title && (
            <Text
              weight="semibold"
              color={tone === 'neutral' ? 'text' : foreground}>
              {title}
            </Text>
          )}
          <Text size="label" color={foreground}>
            {message}
          </Text>
        </View>
      </View>
      {children && (
        <View className="-mr-2 -mt-2 flex-row flex-wrap justify-end">
          {children}
        </View>
      )}
    </View>
  );
}
