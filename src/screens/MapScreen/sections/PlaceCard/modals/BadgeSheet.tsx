import Accessibility from 'lucide-react-native/icons/accessibility';
import Award from 'lucide-react-native/icons/award';
import Star from 'lucide-react-native/icons/star';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {Icon} from '@/components/Icon';
import {ModalSheet} from '@/components/ModalSheet';
import {Text} from '@/components/Text';
import {useFormatters} from '@/hooks/useFormatters';

const RULES = [
  {key: 'gain', icon: Star},
  {key: 'loss', icon: TrendingDown},
  {key: 'caution', icon: Accessibility},
] as const;

interface BadgeSheetProps {
  badgeSince: string | null;
  onClose: () => void;
}

export function BadgeSheet({badgeSince, onClose}: BadgeSheetProps) {
  const {t} = useTranslation(['card', 'place', 'common']);
  const {formatDate} = useFormatters();
  return (
    <ModalSheet
      title={t('place:badge')}
      onClose={onClose}
      actions={
        <Button variant="neutral" title={t('common:done')} onPress={onClose} />
      }>
      <View className="gap-4 px-gutter pt-1">
        <View className="flex-row items-center gap-4 pb-1">
          <View className="h-16 w-16 items-center justify-center rounded-full bg-badge">
            <Icon glyph={Award} size={34} color="on-badge" />
          </View>
          <View className="flex-1">
            <Text weight="semibold">{t('badge.summary')}</Text>
            {badgeSince && (
              <Text size="label" color="text-secondary">
                {t('badge.since', {date: formatDate(badgeSince)})}
              </Text>
            )}
          </View>
        </View>
        {RULES.map(({key, icon}) => (
          <View key={key} className="flex-row gap-3">
            <Icon glyph={icon} color="text-secondary" />
            <Text color="text-secondary" className="flex-1">
              {t(`badge.${key}`)}
            </Text>
          </View>
        ))}
      </View>
    </ModalSheet>
  );
}
