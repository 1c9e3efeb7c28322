import type {PropsWithChildren} from 'react';
import {View} from 'react-native';

import {useAnnouncement} from '@/hooks/useAnnouncement';

import {Heading} from './Heading';
import type {IconGlyph} from './Icon';
import {Illustration} from './Illustration';
import {Text} from './Text';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconGlyph;
  title: string;
  message: string;
}

/** `children` are the next actions. */
export function EmptyState({icon, title, message, children}: EmptyStateProps) {
  useAnnouncement(title);
  return (
    <View className="items-center gap-4 px-gutter py-8">
      <Illustration glyph={icon} />
      <View className="max-w-80 gap-1">
        <Heading className="text-center">{title}</Heading>
        <Text color="text-secondary" className="text-center">
          {message}
        </Text>
      </View>
      {children && (
        <View className="min-w-48 max-w-full gap-2">{children}</View>
      )}
    </View>
  );
}
