import {View} from 'react-native';

import {Icon, type IconGlyph} from '@/components/Icon';
import {Text} from '@/components/Text';
import {TouchTarget} from '@/components/TouchTarget';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {type ColorName, SHADOWS} from '@/theme/tokens';

export interface MapBannerProps {
  icon: IconGlyph;
  iconColor?: ColorName;
  message: string;
  /** An inline action ends the sentence, and the whole banner triggers it. */
  action?: {title: string; onPress: () => void; isInline?: boolean};
}

const BANNER_CLASSES =
  'min-h-target flex-row items-center gap-2.5 rounded-card bg-surface pl-3';

export function MapBanner({icon, iconColor, message, action}: MapBannerProps) {
  useAnnouncement(message);
  const glyph = <Icon glyph={icon} size={18} color={iconColor} />;
  const actionText = (
    <Text size="label" weight="semibold" color="primary">
      {action?.title}
    </Text>
  );
  if (action?.isInline) {
    return (
      <TouchTarget
        label={`${message} — ${action.title}`}
        onPress={() => action.onPress()}
        className={BANNER_CLASSES}
        style={SHADOWS.floating}>
        {glyph}
        <Text size="label" weight="medium" className="flex-1 py-2 pr-3">
          {message} — {actionText}
        </Text>
      </TouchTarget>
    );
  }
  return (
    <View className={BANNER_CLASSES} style={SHADOWS.floating}>
      {glyph}
      <Text size="label" weight="medium" className="flex-1 py-2 pr-1">
        {message}
      </Text>
      {action && (
        <TouchTarget
          label={action.title}
          onPress={() => action.onPress()}
          className="-ml-3 max-w-[40%] justify-center self-stretch px-3">
          {actionText}
        </TouchTarget>
      )}
    </View>
  );
}
