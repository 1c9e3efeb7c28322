import {useAtom} from 'jotai';
import Accessibility from 'lucide-react-native/icons/accessibility';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Icon} from '@/components/Icon';
import {IconButton} from '@/components/IconButton';
import {Text} from '@/components/Text';
import {TouchTarget} from '@/components/TouchTarget';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import {isNeedsInvitationDismissedAtom} from './needsProfile';

export function NeedsInvitation() {
  const {t} = useTranslation('needs');
  const navigation = useAppNavigation();
  const [isDismissed, setIsDismissed] = useAtom(isNeedsInvitationDismissedAtom);
  if (isDismissed) {
    return null;
  }
  return (
    <View className="flex-row items-center rounded-card border border-divider">
      <TouchTarget
        label={`${t('invitation.title')} ${t('invitation.action')}`}
        onPress={() => navigation.navigate('MyNeeds')}
        className="flex-1 flex-row items-center gap-2.5 py-2 pl-3">
        <Icon glyph={Accessibility} size={24} color="primary" />
        <View className="flex-1">
          <Text weight="semibold">{t('invitation.title')}</Text>
          <Text size="label" weight="medium" color="primary">
            {t('invitation.action')}
          </Text>
        </View>
      </TouchTarget>
      <IconButton
        icon={X}
        color="text-secondary"
        label={t('invitation.dismiss')}
        onPress={() => setIsDismissed(true)}
      />
    </View>
  );
}
