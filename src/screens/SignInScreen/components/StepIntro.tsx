import {View} from 'react-native';

import {Heading} from '@/components/Heading';
import {Icon, type IconGlyph} from '@/components/Icon';
import {Text} from '@/components/Text';
import {useAnnouncement} from '@/hooks/useAnnouncement';

interface StepIntroProps {
  icon: IconGlyph;
  title: string;
  message: string;
  /** Completes `message` on a line of its own. */
  emphasis?: string;
}

export function StepIntro({icon, title, message, emphasis}: StepIntroProps) {
  // The steps share one screen, so the system announces no change.
  useAnnouncement(title);
  return (
    <View className="gap-2">
      <View className="mb-3 h-16 w-16 items-center justify-center rounded-sheet bg-primary-soft">
        <Icon glyph={icon} size={30} color="primary" />
      </View>
      <Heading size="title">{title}</Heading>
      <View>
        <Text color="text-secondary">{message}</Text>
        {emphasis && <Text weight="semibold">{emphasis}</Text>}
      </View>
    </View>
  );
}
