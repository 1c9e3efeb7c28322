import clsx from 'clsx';
import Award from 'lucide-react-native/icons/award';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Notification, NotificationType} from '@/api/generated/model';
import {Icon, type IconGlyph} from '@/components/Icon';
import {Tag} from '@/components/Tag';
import {Text} from '@/components/Text';
import {TouchTarget} from '@/components/TouchTarget';
import {buildLocalNotification} from '@/features/notifications/content';
import {useFormatters} from '@/hooks/useFormatters';
import {useAppNavigation} from '@/navigation/useAppNavigation';
import {TONES, type Tone} from '@/theme/tones';

const APPEARANCES: Record<NotificationType, {icon: IconGlyph; tone: Tone}> = {
  placeUpdate: {icon: MessageSquareText, tone: 'primary'},
  badgeAwarded: {icon: Award, tone: 'badge'},
  reminder: {icon: CalendarClock, tone: 'positive'},
};

interface UpdateRowProps {
  notification: Notification;
  isNew: boolean;
}

export function UpdateRow({notification, isNew}: UpdateRowProps) {
  const {t} = useTranslation('notifications');
  const {formatDate} = useFormatters();
  const navigation = useAppNavigation();
  const {title, body} = buildLocalNotification(t, notification);
  const {icon, tone} = APPEARANCES[notification.type];
  const date = formatDate(notification.sentAt);

  const openSubject = () => {
    const {placeId} = notification;
    if (placeId === null) {
      navigation.navigate('PlacesToReview');
    } else {
      navigation.popTo('Map', {target: {type: 'place', placeId}});
    }
  };

  return (
    <TouchTarget
      label={[title, body, date, isNew && t('updates.new')]
        .filter(Boolean)
        .join(', ')}
      onPress={openSubject}
      className="flex-row items-start gap-3 px-gutter py-4 active:bg-surface-muted">
      <View
        className={clsx(
          'h-11 w-11 items-center justify-center rounded-full',
          TONES[tone].background,
        )}>
        <Icon glyph={icon} color={TONES[tone].foreground} />
      </View>
      <View className="flex-1 gap-0.5">
        <Text weight="semibold">{title}</Text>
        <Text size="label" color="text-secondary">
          {body}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-2 pt-1">
          <Text size="caption" color="text-secondary">
            {date}
          </Text>
          {isNew && <Tag tone="primary" text={t('updates.new')} />}
        </View>
      </View>
    </TouchTarget>
  );
}
